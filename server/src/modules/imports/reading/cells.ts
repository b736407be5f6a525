import {amount, check, day, type Paise, phone} from '@brakeline/contract';
import {Info} from 'luxon';
import type * as z from 'zod';
import type {CellFormat} from '../../../platform/workbook-parts.ts';
import type {Fault} from '../faults.ts';
import {fromExcelDay} from './xlsx-numbers.ts';

export type Reading<Value> = {value: Value} | Pick<Fault, 'code' | 'params'>;

/** How a column's cells are read, and how its template formats them. No cell given is blank. */
export interface CellType<Value> {
  format: CellFormat;
  read(text: string, nextCell?: string): Reading<Value>;
}

function checked<Value>(rule: z.ZodType<Value>, text: string): Reading<Value> {
  const result = check(rule, text);
  return result.problems ? {code: 'invalid', ...result.problems[0]} : result;
}

const DEVANAGARI_ZERO = 0x966;
const inLatinDigits = (text: string) =>
  text.replace(/[०-९]/g, digit => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));

export const textCell = <Value>(rule: z.ZodType<Value>): CellType<Value> => ({
  format: 'longText',
  read: text => checked(rule, text),
});

/** How a spreadsheet saves a number that was too long for its cell, having rounded it. */
const EXPONENT = /^\d([.,]\d+)?E\+\d+$/i;

/** A number that names something, whose every digit counts. */
export const codeCell = <Value>(rule: z.ZodType<Value>): CellType<Value> => ({
  format: 'text',
  read: text => (EXPONENT.test(text) ? {code: 'became_exponent'} : checked(rule, text)),
});

const phoneCode = codeCell(phone);
export const phoneCell: CellType<string> = {
  format: 'text',
  read: text => phoneCode.read(inLatinDigits(text).replace(/\.0$/, '')),
};

/** For columns in which people write a dash or “N/A” for none. */
export const orNone = <Value>({format, read}: CellType<Value>): CellType<Value | undefined> => ({
  format,
  read: text => (/^([-–—]+|n[/.]?a\.?|nil|none)$/i.test(text) ? {value: undefined} : read(text)),
});

export const amountCell: CellType<Paise> = {
  format: 'money',
  read: text =>
    EXPONENT.test(text)
      ? {code: 'became_exponent'}
      : checked(amount, inLatinDigits(text).replace(/(?<=\d) ?(₹|rs\.?|inr)$/i, '')),
};

const CREDIT = /^(.+)(?:cr\.?|(?<=\d)-)$|^(?:₹ ?)?(?:[-−]|\(-\))(.+)$|^\((.+)\)$/i;

/** What is owed. An advance is below zero: `-500`, `(500)`, `500 Cr`, or Cr in the next cell. */
export const balanceCell: CellType<Paise> = {
  format: 'money',
  read(text, nextCell = '') {
    const credit = CREDIT.exec(text)?.slice(1).join('').trim();
    const reading = amountCell.read(credit ?? text.replace(/ ?dr\.?$/i, ''));
    const isAdvance = credit || /^cr\.?$/i.test(nextCell);
    return isAdvance && 'value' in reading ? {value: -reading.value} : reading;
  },
};

const MONTHS = Info.months('long', {locale: 'en'}).map(month => month.toLowerCase());
const TIME_OF_DAY = /[ t]\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?$/;
const DAY_FORMS = [
  /^(?<date>\d\d?)(?:st|nd|rd|th)?[-/. ](?<month>\d\d?|[a-z]{3,})[-/., ]+(?<year>\d{4}|\d\d)$/,
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<date>\d\d?)$/,
  /^(?<month>[a-z]{3,})\.? (?<date>\d\d?),? (?<year>\d{4})$/,
];

function toIsoDay(text: string): string {
  if (/^\d{5}(\.\d+)?$/.test(text)) return fromExcelDay(Number(text));
  const parts = DAY_FORMS.map(form => form.exec(text)?.groups).find(Boolean);
  const {date = '', month = '', year = ''} = parts ?? {};
  const monthNumber = Number(month) || MONTHS.findIndex(name => name.startsWith(month)) + 1;
  return `${year.padStart(4, '20')}-${String(monthNumber).padStart(2, '0')}-${date.padStart(2, '0')}`;
}

/** A date with the day first or the month in words, an ISO date, or Excel's count of days. */
export const dayCell: CellType<string> = {
  format: 'day',
  read(text) {
    const value = toIsoDay(inLatinDigits(text).toLowerCase().replace(TIME_OF_DAY, ''));
    return day.safeParse(value).success ? {value} : {code: 'day_unreadable'};
  },
};
