import {day, failsWith} from '@brakeline/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {dateRanges, type DateRange} from '../utils/date-ranges';
import {formatDay} from '../utils/dates';
import {Chip, FilterChips} from './chips';
import {Form} from './form/form';
import {Sheet} from './sheet';

const boundedPresets = ['thisMonth', 'lastMonth', 'today', 'last7Days', 'financialYear'] as const;

const customRange = z
  .object({from: day, to: day})
  .refine(({from, to}) => to >= from, failsWith('ends_before_start', 'to'));

interface DateRangeFilterProps {
  value: DateRange;
  onChange(range: DateRange): void;
  /** Also offers "Any time". */
  clearable?: boolean;
}

/** A filter chip that offers the usual periods, or any two days. */
export function DateRangeFilter({value, onChange, clearable}: DateRangeFilterProps) {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const presets = clearable ? (['anyTime', ...boundedPresets] as const) : boundedPresets;
  const preset = presets.find(name => {
    const {from, to} = dateRanges[name]();
    return from === value.from && to === value.to;
  });
  const days = [value.from, value.to].map(end => (end ? formatDay(end) : '…')).join(' – ');

  function choose(range: DateRange) {
    setOpen(false);
    onChange(range);
  }

  return (
    <>
      <Chip
        label={preset ? t(`common.dates.${preset}`) : days}
        selected={preset !== 'anyTime'}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('common.dates.title')} icon="calendar-range" onClose={() => setOpen(false)}>
          <FilterChips
            wrap
            label={t('common.dates.title')}
            options={presets.map(name => ({value: name, label: t(`common.dates.${name}`)}))}
            value={preset}
            onChange={name => name && choose(dateRanges[name]())}
          />
          <Form
            schema={customRange}
            initial={value}
            fields={[
              {name: 'from', kind: 'date', label: t('common.dates.from')},
              {name: 'to', kind: 'date', label: t('common.dates.to')},
            ]}
            submitLabel={t('common.dates.apply')}
            onSubmit={choose}
          />
        </Sheet>
      )}
    </>
  );
}
