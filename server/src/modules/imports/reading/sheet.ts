import {limits} from '@brakeline/contract';
import {Refusal} from '../../../platform/refusal.ts';

/** A row that is not blank, numbered as a spreadsheet shows it. */
export interface Line {
  row: number;
  cells: string[];
}

export interface Sheet {
  name: string;
  lines: Line[];
}

/** How many lines may come before the headings. */
export const TITLE_LINES = 50;
/** Leaves room for titles and totals. The rows themselves are counted once those are known. */
export const MOST_LINES = limits.importRows * 1.1;
export const MOST_CELLS = 4_000_000;
export const MOST_UNPACKED_MEGABYTES = 64;

export const tooManyRows = () =>
  new Refusal('too_many_rows', {limit: limits.importRows.toLocaleString('en-IN')});

export const sheetTooBig = () =>
  new Refusal('sheet_too_big', {
    megabytes: MOST_UNPACKED_MEGABYTES,
    cells: MOST_CELLS.toLocaleString('en-IN'),
  });

/** Drops the differences that nobody can see: spacing, direction marks and how a letter is composed. */
export const tidy = (text: string) =>
  text
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2060]/g, '')
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim()
    .normalize();

/** What two spellings of one name share. */
export const keyOf = (text: string) => tidy(text).toLowerCase();
