import {limits} from '@brakeline/contract';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import useLatestCallback from 'use-latest-callback';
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

interface StepButtonProps {
  name: string;
  by: 1 | -1;
  disabled: boolean;
  onStep(by: number): void;
}

const StepButton = memo(({name, by, disabled, onStep}: StepButtonProps) => {
  const {t} = useTranslation();
  return (
    <IconButton
      icon={by > 0 ? 'plus' : 'minus'}
      label={t(by > 0 ? 'common.stepper.more' : 'common.stepper.fewer', {name})}
      className="bg-card"
      disabled={disabled}
      onPress={() => onStep(by)}
    />
  );
});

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

  const step = useLatestCallback((by: number) => change(value + by));

  function read(typed: string) {
    const digits = typed.replace(/[\s,]/g, '');
    if (!digits) setCleared(true);
    else if (/^\d+$/.test(digits)) change(Number(digits));
  }

  return (
    <View className="flex-row">
      <View className="flex-row items-center rounded-lg bg-accent-tint p-[3px]">
        <StepButton name={name} by={-1} disabled={value <= min} onStep={step} />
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
        <StepButton name={name} by={1} disabled={value >= max} onStep={step} />
      </View>
    </View>
  );
}
