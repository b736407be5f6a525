import moment, {type Moment} from 'moment';
import {i18n} from '../i18n';

// moment's own Hindi writes Devanagari digits, which the trade does not use.
moment.defineLocale('hi', {
  months: 'जनवरी फ़रवरी मार्च अप्रैल मई जून जुलाई अगस्त सितंबर अक्टूबर नवंबर दिसंबर'.split(' '),
  monthsShort: 'जन॰ फ़र॰ मार्च अप्रैल मई जून जुल॰ अग॰ सित॰ अक्टू॰ नव॰ दिस॰'.split(' '),
});
moment.locale('en');

/** A `YYYY-MM-DD` day, an ISO instant or milliseconds. */
type When = string | number;

const localized = (when: When) => moment(when).locale(i18n.language);

function formatWithYear(when: When, pattern: string) {
  const date = localized(when);
  return date.format(date.isSame(moment(), 'year') ? pattern : `${pattern} YYYY`);
}

/** `5 Jan`, with the year when it is not this one. */
export const formatDay = (when: When) => formatWithYear(when, 'D MMM');

/** `10:12` */
export const formatTime = (when: When) => localized(when).format('HH:mm');

/** `4 Jan, 10:12` */
export const formatInstant = (when: When) => `${formatDay(when)}, ${formatTime(when)}`;

/** `January`, with the year when it is not this one. */
export const formatMonth = (when: When) => formatWithYear(when, 'MMMM');

/** `Jan` */
export const formatShortMonth = (when: When) => localized(when).format('MMM');

export const toDay = (when: When | Moment) => moment(when).format('YYYY-MM-DD');

export const today = () => toDay(moment());

export const addDays = (day: string, days: number) => toDay(moment(day).add(days, 'days'));
