import {execFileSync} from 'node:child_process';
import {dayFromToday} from './company.ts';

/** The dates of a bill that is so many days late, on 30 days' credit. */
export const lateBy = days => ({billDate: dayFromToday(-days - 30), dueDate: dayFromToday(-days)});

/** A PDF's text as Poppler reads it, with each table row on one line. */
export const textOfPdf = content =>
  execFileSync('pdftotext', ['-layout', '-', '-'], {input: Buffer.from(content)})
    .toString()
    .replace(/ +/g, ' ');
