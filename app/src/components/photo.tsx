import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, type IconName} from './icon';
import {PhotoViewer} from './photo-viewer';
import {Picture, type PictureSource} from './picture';
import {Touchable} from './touchable';

interface PhotoProps {
  source: PictureSource | null | undefined;
  /** A square thumbnail of this side. Without it, the full picture fills the width. */
  size?: number;
  aspectRatio?: number;
  round?: boolean;
  /** Shown until the picture has loaded, and where there is none. */
  icon?: IconName;
  /** A photo with a label opens full screen when pressed. */
  label?: string;
}

export function Photo({
  source,
  size,
  aspectRatio = 16 / 9,
  round,
  icon = 'image-outline',
  label,
}: PhotoProps) {
  const {t} = useTranslation();
  const [viewing, setViewing] = useState(false);
  const [loaded, setLoaded] = useState<PictureSource>();
  const frame = (
    <View
      className={`items-center justify-center overflow-hidden bg-accent-tint ${round ? 'rounded-full' : 'rounded-md'}`}
      style={size ? {width: size, height: size} : {aspectRatio}}>
      {(!source || loaded !== source) && (
        <Icon name={icon} tone="accent" size={size ? size / 2 : 40} />
      )}
      {!!source && (
        <Picture
          source={source}
          size={size ? 'thumbnail' : undefined}
          label={label}
          onLoad={() => setLoaded(source)}
        />
      )}
    </View>
  );
  if (!source || !label) return frame;
  return (
    <>
      <Touchable
        aria-label={t('common.viewNamed', {name: label})}
        style={{width: size}}
        onPress={() => setViewing(true)}>
        {frame}
      </Touchable>
      {viewing && <PhotoViewer source={source} label={label} onClose={() => setViewing(false)} />}
    </>
  );
}
