import moment, {type Moment} from 'moment';
import {addDays, toDay, today} from './dates';

/** Both days count. An end that is left out is open. */
export interface DateRange {
  from?: string;
  to?: string;
}

const monthOf = (date: Moment) => ({
  from: toDay(date.startOf('month')),
  to: toDay(date.endOf('month')),
});

export const dateRanges = {
  anyTime: () => ({from: undefined, to: undefined}),
  today: () => ({from: today(), to: today()}),
  last7Days: () => ({from: addDays(today(), -6), to: today()}),
  thisMonth: () => monthOf(moment()),
  lastMonth: () => monthOf(moment().subtract(1, 'month')),
  financialYear() {
    const year = moment().subtract(3, 'months').year();
    return {from: `${year}-04-01`, to: `${year + 1}-03-31`};
  },
} satisfies Record<string, () => DateRange>;
