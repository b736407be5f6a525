import {Image, type ImageProps} from 'expo-image';
import {StyleSheet} from 'react-native';
import type {LocalFile} from '../device/device';
import {useMedia} from './media.context';

/** An upload's URL, or a file that is still on this device. */
export type PictureSource = string | LocalFile;

interface PictureProps<Source> extends Pick<ImageProps, 'contentFit' | 'onError' | 'onLoad'> {
  source: Source;
  size?: 'thumbnail';
  label?: string;
}

function Uploaded({source, size, label = '', ...image}: PictureProps<string>) {
  const reachable = useMedia().useSource(source, size);
  return (
    reachable && (
      <Image
        source={reachable}
        recyclingKey={source}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
        {...image}
      />
    )
  );
}

/** Fills its parent. */
export function Picture({source, size, label = '', ...image}: PictureProps<PictureSource>) {
  if (typeof source === 'string')
    return <Uploaded source={source} size={size} label={label} {...image} />;
  return (
    <Image
      source={{uri: source.uri}}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      {...image}
    />
  );
}
