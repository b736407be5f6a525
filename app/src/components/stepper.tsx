import {limits} from '@brakeline/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {useTheme} from '../theme';
import {IconButton} from './button';

interface StepperProps {
  /** What is being counted, for screen readers: a part number, say. */
  name: string;
  value: number;
  onChange(value: number): void;
  min?: 0 | 1;
  max?: number;
}

const DIGIT_WIDTH = 11;

/** The number shown is always the value: a button pressed with the keyboard open gets it too. */
export function Stepper({name, value, onChange, min = 0, max = limits.lineQuantity}: StepperProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  // Clearing the box to type another number must not drop the line from a cart.
  const [cleared, setCleared] = useState(false);

  function change(next: number) {
    setCleared(false);
    onChange(Math.min(Math.max(next, min), max));
  }

  function read(typed: string) {
    const digits = typed.replace(/[\s,]/g, '');
    if (!digits) setCleared(true);
    else if (/^\d+$/.test(digits)) change(Number(digits));
  }

  return (
    <View className="flex-row">
      <View className="flex-row items-center rounded-lg bg-accent-tint p-[3px]">
        <IconButton
          icon="minus"
          label={t('common.stepper.fewer', {name})}
          className="bg-card"
          disabled={value <= min}
          onPress={() => change(value - 1)}
        />
        <TextInput
          aria-label={t('common.stepper.quantity', {name})}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          maxFontSizeMultiplier={1.2}
          value={cleared ? '' : String(value)}
          placeholder={String(value)}
          placeholderTextColor={colors['field-line']}
          onChangeText={read}
          onBlur={() => setCleared(false)}
          className="h-11 rounded-sm p-0 text-center font-extrabold text-[16px] text-accent"
          style={{width: Math.max(4, String(value).length) * DIGIT_WIDTH}}
        />
        <IconButton
          icon="plus"
          label={t('common.stepper.more', {name})}
          className="bg-card"
          disabled={value >= max}
          onPress={() => change(value + 1)}
        />
      </View>
    </View>
  );
}
