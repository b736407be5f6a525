import {
  type AuditChange,
  type AuditField,
  auditFields,
  formatRupees,
  money,
} from '@brakeline/contract';
import type {TFunction} from 'i18next';
import type {Detail} from '../../../components';
import {formatDay, formatMonth} from '../../../utils/dates';
import {formatCount} from '../../../utils/numbers';

function inWords(t: TFunction, field: AuditField, value: string): string | undefined {
  switch (auditFields[field]) {
    case 'money':
      return formatRupees(money.parse(value));
    case 'number':
    case 'hundredths':
      return formatCount(Number(value));
    case 'day':
      return formatDay(value);
    case 'month':
      return formatMonth(value);
    case 'word': {
      const words: Record<string, string> = {
        ...t('audit.words', {returnObjects: true}),
        ...t('common.roles', {returnObjects: true}),
      };
      return words[value];
    }
    default:
      return value;
  }
}

/** A line for each value, and one that names the fields whose values are not kept. */
export function describeChanges(t: TFunction, changes: AuditChange[]): Detail[] {
  const labelOf = ({field}: AuditChange) => t(`audit.fields.${field}`);
  function valueOf({field, values}: AuditChange) {
    if (values?.length === 0) return t(field === 'regionIds' ? 'common.all' : 'audit.none');
    return values?.map(value => inWords(t, field, value)).join(', ');
  }
  const unshown = changes.filter(({values}) => values === null);
  return [
    ...changes.map(change => ({label: labelOf(change), value: valueOf(change)})),
    {label: t('audit.unshown'), value: unshown.map(labelOf).join(', ')},
  ];
}
