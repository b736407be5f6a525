import {View} from 'react-native';
import {useTheme, type Tone} from '../theme';
import type {Action} from './button';
import {Icon, type IconName} from './icon';
import {Text} from './text';
import {Touchable} from './touchable';

const icons: Partial<Record<Tone, IconName>> = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Notice({message, title, tone = 'info', icon, action}: NoticeProps) {
  const {colors} = useTheme();
  const urgent = tone === 'danger';
  return (
    <View
      className="flex-row items-center gap-3 rounded-md p-3"
      style={{backgroundColor: colors[`${tone}-tint`]}}>
      <Icon name={icon ?? icons[tone] ?? 'information-outline'} tone={tone} />
      <View
        accessible
        role={urgent ? 'alert' : undefined}
        aria-live={urgent ? 'assertive' : undefined}
        className="flex-1">
        {!!title && (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        )}
        <Text variant="caption" tone={tone}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          className="-my-2 min-h-11 min-w-11 max-w-[35%] justify-center">
          <Text variant="caption" weight="extrabold" tone={tone} className="text-center underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
