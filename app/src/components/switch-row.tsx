import {View} from 'react-native';
import {Text} from './text';
import {Touchable} from './touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole line is the switch, so that it is one large, named control. */
export function SwitchRow({label, hint, value, onChange, disabled}: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="min-h-11 flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {!!hint && <Text variant="caption">{hint}</Text>}
      </View>
      <View
        className={`w-[52px] rounded-full p-1 ${value ? 'items-end bg-accent' : 'items-start bg-field-line'}`}>
        <View className="h-6 w-6 rounded-full bg-card" />
      </View>
    </Touchable>
  );
}
