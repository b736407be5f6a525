import {View} from 'react-native';
import {Photo} from './photo';
import {Text} from './text';

/** A line under Details whose value is a photo, which opens full screen. */
export function PhotoDetail({label, source}: {label: string; source: string}) {
  return (
    <View className="flex-row items-center justify-between gap-4">
      <Text variant="caption">{label}</Text>
      <Photo source={source} size={64} label={label} />
    </View>
  );
}
