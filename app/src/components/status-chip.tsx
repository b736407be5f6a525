import {View} from 'react-native';
import {useTheme, type Tone} from '../theme';
import {Text} from './text';

export interface Status {
  label: string;
  tone: Tone;
}

export function StatusChip({label, tone}: Status) {
  const {colors} = useTheme();
  return (
    <View className="flex-row">
      <View
        className="shrink rounded-sm px-2 py-0.5"
        style={{backgroundColor: colors[`${tone}-tint`]}}>
        <Text variant="small" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}
