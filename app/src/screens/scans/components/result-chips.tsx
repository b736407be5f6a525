import type {ScanFilters} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {FilterChips} from '../../../components';
import {verdicts} from '../../../components/scans/verdict';

type Result = ScanFilters['result'];

export function ResultChips({value, onChange}: {value: Result; onChange(result: Result): void}) {
  const {t} = useTranslation();
  const results = value === 'invalid' ? [value, ...verdicts] : verdicts;
  return (
    <FilterChips<Result>
      label={t('scans.fields.result')}
      options={[
        {value: undefined, label: t('common.all')},
        ...results.map(result => ({value: result, label: t(`scans.states.${result}`)})),
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
