import {formatRupees, type OpenItem} from '@brakeline/contract';
import type {TFunction} from 'i18next';
import {entryName} from '../../components/entry-name';
import {formatDay} from '../../utils/dates';

interface Reminder {
  shopName: string;
  salesmanName: string;
  items: OpenItem[];
}

const totalOf = (items: OpenItem[]) => formatRupees(items.reduce((sum, {open}) => sum + open, 0));

/** The message that asks a retailer to pay, with every open bill written out. */
export function reminderText(t: TFunction, {shopName, salesmanName, items}: Reminder): string {
  const late = items.filter(({daysLate}) => daysLate > 0);
  const lineOf = (item: OpenItem) => {
    const line = t('collections.reminder.line', {
      name: entryName(t, item),
      amount: formatRupees(item.open),
      due: formatDay(item.dueDate),
    });
    return item.daysLate > 0 ? `${line} (${t('ledger.daysLate', {count: item.daysLate})})` : line;
  };
  const total = t('collections.reminder.total', {amount: totalOf(items)});
  return [
    t('collections.reminder.opening', {shopName}),
    items.map(lineOf).join('\n'),
    late.length > 0 ? `${total} (${t('ledger.overdue', {amount: totalOf(late)})})` : total,
    t('collections.reminder.closing'),
    salesmanName,
  ].join('\n\n');
}
