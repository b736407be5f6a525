import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Paged} from '../utils/paged';
import {Button, type ButtonProps} from './button';
import {Chip, type Option} from './chips';
import {Icon} from './icon';
import {ListBody} from './paged-list';
import {SearchBar, useSearch} from './search-bar';
import {Sheet} from './sheet';
import {Text} from './text';
import {Touchable} from './touchable';

/** A hook. It runs only while the picker is open, with the search once typing has paused. */
export type UseOptions = (q?: string) => Paged<Option>;

const marks = {
  radio: {on: 'radiobox-marked', off: 'radiobox-blank'},
  checkbox: {on: 'checkbox-marked', off: 'checkbox-blank-outline'},
} as const;

interface PickerSheetProps {
  title: string;
  useOptions: UseOptions;
  chosen?: readonly string[];
  multiple?: boolean;
  action?: ButtonProps;
  onPick(option: Option): void;
  onClose(): void;
}

/** Searches a long list. Unless `multiple`, a pick closes it. */
export function PickerSheet({
  title,
  useOptions,
  chosen = [],
  multiple,
  action,
  onPick,
  onClose,
}: PickerSheetProps) {
  const {t} = useTranslation();
  const [q, search] = useSearch();
  const options = useOptions(q);
  const role = multiple ? 'checkbox' : 'radio';

  function renderOption(option: Option) {
    const checked = chosen.includes(option.value);
    return (
      <Touchable
        role={role}
        aria-checked={checked}
        className="min-h-11 flex-row items-center gap-3 rounded-md px-1"
        onPress={() => {
          if (!multiple) onClose();
          onPick(option);
        }}>
        <Icon
          name={marks[role][checked ? 'on' : 'off']}
          size={24}
          tone={checked ? 'accent' : 'muted'}
        />
        <View className="flex-1">
          <Text variant="strong">{option.label}</Text>
          {!!option.detail && (
            <Text variant="caption" numberOfLines={2}>
              {option.detail}
            </Text>
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <Sheet fill title={title} onClose={onClose} footer={action && <Button {...action} />}>
      <ListBody
        list={options}
        keyOf={option => option.value}
        renderItem={renderOption}
        toolbar={<SearchBar {...search} placeholder={t('common.search')} />}
        searching={!!q}
        filterKey={q}
        empty={{icon: 'playlist-remove', title: t('common.states.nothingToChoose')}}
      />
    </Sheet>
  );
}

interface PickerFilterProps {
  title: string;
  /** What no choice means, such as "All regions". */
  allLabel: string;
  useOptions: UseOptions;
  value: Option | undefined;
  onChange(option: Option | undefined): void;
}

/** A filter chip that opens a picker. */
export function PickerFilter({title, allLabel, useOptions, value, onChange}: PickerFilterProps) {
  const [open, setOpen] = useState(false);
  function clear() {
    setOpen(false);
    onChange(undefined);
  }
  return (
    <>
      <Chip
        label={value?.label ?? allLabel}
        selected={!!value}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerSheet
          title={title}
          useOptions={useOptions}
          chosen={value && [value.value]}
          action={value && {label: allLabel, variant: 'outline', onPress: clear}}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
