import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDevice} from '../../context/device.context';
import {formatDay} from '../../utils/dates';
import {Chip, FilterChips, type Option} from '../chips';
import {PickerSheet} from '../picker';
import type {ChoiceField, ControlProps, DateField, PickerField} from './field';
import {asList, toggled} from './read-values';
import {SelectBox} from './select-box';

export function DateControl({field, value, invalid, onChange}: ControlProps<DateField, string>) {
  const {DatePicker} = useDevice();
  return (
    <DatePicker value={value || undefined} min={field.min} max={field.max} onChange={onChange}>
      {open => (
        <SelectBox
          label={field.label}
          text={value ? formatDay(value) : undefined}
          icon="calendar-outline"
          invalid={invalid}
          onPress={open}
          onClear={field.optional ? () => onChange(null) : undefined}
        />
      )}
    </DatePicker>
  );
}

export function ChoiceControl({
  field,
  value,
  onChange,
}: ControlProps<ChoiceField, string | string[]>) {
  const {label, options, multiple} = field;
  const chosen = asList(value);
  if (!multiple)
    return (
      <FilterChips
        wrap
        label={label}
        options={options}
        value={chosen[0] ?? ''}
        onChange={onChange}
      />
    );
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {options.map(option => {
        const selected = chosen.includes(option.value);
        return (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            icon={selected ? 'check' : 'plus'}
            selected={selected}
            onPress={() => onChange(toggled(chosen, option.value))}
          />
        );
      })}
    </View>
  );
}

const MOST_NAMED = 3;

export function PickerControl({
  field,
  value,
  invalid,
  onChange,
}: ControlProps<PickerField, string | string[]>) {
  const {label, placeholder, useOptions, multiple, optional, known = []} = field;
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const [picked, setPicked] = useState<Option[]>([]);
  const chosen = asList(value);
  const names = chosen.map(id => [...picked, ...known].find(option => option.value === id)?.label);
  const nameable = names.length <= MOST_NAMED && names.every(Boolean);
  const close = () => setOpen(false);

  function pick(option: Option) {
    setPicked([option, ...picked]);
    onChange(multiple ? toggled(chosen, option.value) : option.value);
  }

  return (
    <>
      <SelectBox
        label={label}
        text={nameable ? names.join(', ') : t('common.form.chosen', {count: chosen.length})}
        placeholder={placeholder}
        icon="chevron-down"
        invalid={invalid}
        onPress={() => setOpen(true)}
        onClear={optional || multiple ? () => onChange(multiple ? [] : null) : undefined}
      />
      {open && (
        <PickerSheet
          title={label}
          useOptions={useOptions}
          chosen={chosen}
          multiple={multiple}
          action={multiple ? {label: t('common.done'), onPress: close} : undefined}
          onPick={pick}
          onClose={close}
        />
      )}
    </>
  );
}
