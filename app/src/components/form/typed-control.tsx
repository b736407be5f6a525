import {Input, type InputProps} from '../input';
import {Text} from '../text';
import type {ControlProps, Field, TypedField} from './field';

const keyboards: Record<TypedField['kind'], Partial<InputProps>> = {
  // Shop names and part numbers are not in the phone's dictionary.
  text: {autoCorrect: false},
  multiline: {
    multiline: true,
    enterKeyHint: undefined,
    submitBehavior: 'newline',
    onSubmitEditing: undefined,
  },
  phone: {inputMode: 'tel'},
  email: {inputMode: 'email', autoCapitalize: 'none', autoCorrect: false},
  amount: {inputMode: 'decimal'},
  rate: {inputMode: 'decimal'},
  whole: {inputMode: 'numeric'},
};

export const isTyped = (field: Field): field is TypedField => field.kind in keyboards;

type TypedControlProps = ControlProps<TypedField, string | number> &
  Pick<InputProps, 'ref' | 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'>;

export function TypedControl({field, value, onChange, ...input}: TypedControlProps) {
  const {kind, label, placeholder, suffix} = field;
  const isPlainNumber = (typed: string) => kind === 'whole' && /^(0|-?[1-9]\d{0,14})$/.test(typed);
  return (
    <Input
      aria-label={label}
      placeholder={placeholder}
      autoComplete="off"
      value={String(value ?? '')}
      onChangeText={typed => onChange(isPlainNumber(typed) ? Number(typed) : typed)}
      leading={
        kind === 'amount' && (
          <Text variant="strong" tone="muted">
            ₹
          </Text>
        )
      }
      trailing={
        !!suffix && (
          <Text tone="muted" className="pr-3">
            {suffix}
          </Text>
        )
      }
      {...input}
      {...keyboards[kind]}
      {...field.input}
    />
  );
}
