import readExcelFile from 'read-excel-file/node';
import {Refusal} from '../../../platform/refusal.ts';
import {unusableFile} from '../faults.ts';
import {inTurns} from '../in-turns.ts';
import {type Line, type Sheet, tidy} from './sheet.ts';
import {type MarkedCell, surveyWorkbook} from './xlsx-survey.ts';

const EXCEL_DIGITS = 15;

export const isZip = (content: Buffer) => content.toString('latin1', 0, 4) === 'PK\x03\x04';

function textOf(value: unknown): string {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  if (typeof value !== 'number') return tidy(String(value ?? ''));
  // Digits past those that Excel keeps are noise in a fraction, and lost in a whole number.
  return value < 10 ** EXCEL_DIGITS
    ? String(Number(value.toPrecision(EXCEL_DIGITS)))
    : value.toExponential();
}

function asShown(value: unknown, {format}: MarkedCell): unknown {
  if (!format) return '#N/A';
  if (typeof value !== 'number') return value;
  if (/^0+$/.test(format)) return textOf(value).padStart(format.length, '0');
  const [positive = '', negative = ''] = format.split(';');
  const side = /\b[CD]r\b/.exec(value < 0 ? negative : positive);
  return side ? `${textOf(Math.abs(value))} ${side[0]}` : value;
}

async function readSheets(content: Buffer): Promise<Sheet[]> {
  const markedCells = await surveyWorkbook(content);
  const sheets: Sheet[] = [];
  for (const {sheet: name, data} of await readExcelFile(content)) {
    const rows: unknown[][] = data;
    await inTurns(markedCells[sheets.length] ?? [], cell => {
      const values = rows[cell.row - 1];
      if (values && cell.column <= values.length)
        values[cell.column - 1] = asShown(values[cell.column - 1], cell);
    });
    const lines: Line[] = [];
    await inTurns(rows.entries(), ([index, values]) => {
      const cells = values.map(textOf);
      if (cells.some(Boolean)) lines.push({row: index + 1, cells});
    });
    sheets.push({name, lines});
  }
  return sheets;
}

export const readXlsx = (content: Buffer) =>
  readSheets(content).catch((error: unknown) => {
    throw error instanceof Refusal ? error : unusableFile('workbook_damaged');
  });
