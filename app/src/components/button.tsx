import {ActivityIndicator} from 'react-native';
import {useTheme, type ColorName} from '../theme';
import {Icon, type IconName} from './icon';
import {Text} from './text';
import {Touchable} from './touchable';

const variants = {
  primary: {box: 'bg-brand', tone: 'on-brand'},
  outline: {box: 'border border-accent', tone: 'accent'},
  tint: {box: 'bg-accent-tint', tone: 'accent'},
  plain: {box: '', tone: 'accent'},
  danger: {box: 'bg-alarm', tone: 'on-brand'},
  'danger-outline': {box: 'border border-danger', tone: 'danger'},
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof variants;
  icon?: IconName;
  /** Shows a spinner and takes no presses. */
  busy?: boolean;
  disabled?: boolean;
  className?: string;
  /** A fuller name, where several buttons share a label. */
  'aria-label'?: string;
}

export type Action = Pick<ButtonProps, 'label' | 'onPress' | 'icon'>;

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  className = '',
  'aria-label': name = label,
}: ButtonProps) {
  const {colors} = useTheme();
  const {box, tone} = variants[variant];
  return (
    <Touchable
      aria-label={name}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-md px-4 py-1 ${box} ${className}`}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Text variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<
  ButtonProps,
  'label' | 'onPress' | 'disabled' | 'className'
> {
  icon: IconName;
  tone?: ColorName;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'accent',
  disabled,
  className = '',
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-md ${className}`}>
      <Icon name={icon} tone={tone} size={24} />
    </Touchable>
  );
}
