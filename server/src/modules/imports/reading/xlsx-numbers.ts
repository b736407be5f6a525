import {DAY_MS, EXCEL_DAY_ZERO} from '../../../platform/workbook.ts';

const EXCEL_DIGITS = 15;
const DAYS_TO_1904 = 1462;
const LAST_DAY = 2_958_465;

export const fromExcelDay = (days: number) =>
  new Date(EXCEL_DAY_ZERO + Math.floor(days) * DAY_MS).toISOString().slice(0, 10);

// Digits past those that Excel keeps are noise in a fraction, and lost in a whole number.
function plain(value: number): string {
  const text = String(value);
  if (text.length <= EXCEL_DIGITS) return text;
  return value < 10 ** EXCEL_DIGITS
    ? String(Number(value.toPrecision(EXCEL_DIGITS)))
    : value.toExponential();
}

/** Turns a number into text, with whatever its format adds to its meaning: a date, zeros, or Tally's Cr. */
export function numberReader(format: string, from1904: boolean): (value: number) => string {
  const codes = format.replace(/"[^"]*"|\[[^[\]]*]|[\\_*]./g, '');
  if (/[dy]/i.test(codes)) {
    const shift = from1904 ? DAYS_TO_1904 : 0;
    return value => (value >= 0 && value <= LAST_DAY ? fromExcelDay(value + shift) : '####');
  }
  if (/^0{2,}$/.test(format)) return value => plain(value).padStart(format.length, '0');

  const sections = format.replaceAll('\\', '').split(';');
  const [positive, negative] = sections.map(section => /\b[CD]r\b/i.exec(section)?.[0]);
  return value => {
    const side = value < 0 ? negative : positive;
    return side ? `${plain(Math.abs(value))} ${side}` : plain(value);
  };
}
