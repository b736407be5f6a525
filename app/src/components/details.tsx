import {View} from 'react-native';
import type {Tone} from '../theme';
import {Text} from './text';

export interface Detail {
  label: string;
  /** A detail without a value is left out. */
  value: string | null | undefined | false;
  tone?: Tone;
}

const filled = (items: readonly Detail[]) => items.filter(item => item.value);

/** Labels with their values, one to a line. */
export function Details({items}: {items: readonly Detail[]}) {
  return (
    <View className="gap-2">
      {filled(items).map(({label, value, tone}) => (
        <View key={label} accessible className="flex-row items-baseline gap-4">
          <Text variant="caption" className="max-w-[50%]">
            {label}
          </Text>
          <Text variant="strong" tone={tone} selectable className="flex-1 text-right">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Figures side by side, each under its label. More than three keep to columns. */
export function Figures({items}: {items: readonly Detail[]}) {
  const width = filled(items).length > 3 ? 'min-w-[88px]' : 'grow';
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-1">
      {filled(items).map(({label, value, tone}) => (
        <View key={label} accessible className={`max-w-full ${width}`}>
          <Text variant="small" weight="medium">
            {label}
          </Text>
          <Text variant="caption" weight="extrabold" tone={tone ?? 'ink'}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
