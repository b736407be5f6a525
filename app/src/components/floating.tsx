import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useTheme} from '../theme';
import {Button, type Action, type ButtonProps} from './button';
import {Icon} from './icon';
import {Text} from './text';
import {Touchable} from './touchable';

/** A surface that casts a shadow on the page. */
export function Lifted({className, children}: {className: string; children: ReactNode}) {
  const {colors} = useTheme();
  return (
    <View className={className} style={{boxShadow: `0 6px 20px ${colors.shade}`}}>
      {children}
    </View>
  );
}

export function AddButton({label, onPress, icon = 'plus'}: Action) {
  return (
    <Lifted className="absolute bottom-4 right-4 rounded-xl bg-card">
      <Touchable
        aria-label={label}
        onPress={() => onPress()}
        className="h-14 w-14 items-center justify-center rounded-xl bg-brand">
        <Icon name={icon} size={28} tone="on-brand" />
      </Touchable>
    </Lifted>
  );
}

interface FloatingBarProps {
  caption: string;
  value: string;
  action: ButtonProps;
}

/** A total with the screen's main action, such as the cart's. */
export function FloatingBar({caption, value, action}: FloatingBarProps) {
  return (
    <View className="absolute bottom-3 w-full max-w-xl self-center px-4">
      <Lifted className="flex-row items-center gap-3 rounded-xl border border-accent bg-card py-2.5 pl-5 pr-2.5">
        <View className="flex-1">
          <Text variant="caption">{caption}</Text>
          <Text variant="title">{value}</Text>
        </View>
        <Button className="max-w-[55%]" {...action} />
      </Lifted>
    </View>
  );
}
