import {useState, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {useTheme} from '../theme';

export interface InputProps extends TextInputProps {
  'aria-label': string;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A text box without a label. Forms and the search bar are built on it. */
export function Input({
  invalid,
  leading,
  trailing,
  onFocus,
  onBlur,
  className = '',
  ...props
}: InputProps) {
  const {colors} = useTheme();
  const [focused, setFocused] = useState(false);
  const calm = focused ? colors.accent : colors['field-line'];
  const borderColor = invalid ? colors.danger : calm;
  return (
    <View
      className="flex-row items-center rounded-md border bg-card"
      // A view that gains a shadow would otherwise be rebuilt, and its input lose the focus.
      collapsable={false}
      style={[{borderColor}, focused && {boxShadow: `0 0 0 1px ${borderColor}`}]}>
      {!!leading && <View className="-mr-1 pl-3">{leading}</View>}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={`min-w-0 flex-1 px-3 py-2 font-medium text-[16px] text-ink web:outline-none ${props.multiline ? 'min-h-24' : 'min-h-12'} ${className}`}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}
