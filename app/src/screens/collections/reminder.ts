import {formatRupees, type OpenItem, type Paise} from '@brakeline/contract';
import type {TFunction} from 'i18next';
import {entryName} from '../../components/ledger/entry-name';
import {formatDay} from '../../utils/dates';

interface Parties {
  shopName: string;
  salesmanName: string;
}

interface Dues {
  owed: Paise;
  overdue: Paise;
}

const totalOf = (items: OpenItem[]) => items.reduce((sum, {open}) => sum + open, 0);

function ending(t: TFunction, {owed, overdue}: Dues, salesmanName: string) {
  const total = t('collections.reminder.total', {amount: formatRupees(owed)});
  return [
    overdue > 0 ? `${total} (${t('ledger.overdue', {amount: formatRupees(overdue)})})` : total,
    t('collections.reminder.closing'),
    salesmanName,
  ];
}

function lineOf(t: TFunction, item: OpenItem) {
  const line = t('collections.reminder.line', {
    name: entryName(t, item),
    amount: formatRupees(item.open),
    due: formatDay(item.dueDate),
  });
  return item.daysLate > 0 ? `${line} (${t('ledger.daysLate', {count: item.daysLate})})` : line;
}

/** The message that asks a retailer to pay, with every open bill written out. */
export function billsReminder(
  t: TFunction,
  {shopName, salesmanName, items}: Parties & {items: OpenItem[]},
) {
  const late = items.filter(({daysLate}) => daysLate > 0);
  return [
    t('collections.reminder.opening', {shopName}),
    items.map(item => lineOf(t, item)).join('\n'),
    ...ending(t, {owed: totalOf(items), overdue: totalOf(late)}, salesmanName),
  ].join('\n\n');
}

/** Without signal the device knows a shop's totals, but not its bills. */
export const totalReminder = (t: TFunction, {shopName, salesmanName, ...dues}: Parties & Dues) =>
  [t('collections.reminder.lastSeen', {shopName}), ...ending(t, dues, salesmanName)].join('\n\n');
