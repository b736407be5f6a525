import {isUtf8} from 'node:buffer';
import {Readable} from 'node:stream';
import {setImmediate} from 'node:timers/promises';
import Papa from 'papaparse';
import {ROWS_PER_SHEET} from '../../../platform/workbook.ts';
import {faultyFile, unusableFile} from '../faults.ts';
import {
  type Line,
  MOST_CELLS,
  MOST_LINES,
  sheetTooBig,
  tidy,
  TITLE_LINES,
  tooManyRows,
} from './sheet.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const SLICE_LENGTH = 128 * 1024;

/** `="0446"` and `'0446` are how a CSV file keeps a spreadsheet from dropping the zero. */
const unguarded = (cell: string) => cell.replace(/^="(.*)"$|^'(?=[\d+=@-])/, '$1');

async function* slicesOf(text: string) {
  for (let start = 0; start < text.length; start += SLICE_LENGTH) {
    const slice = text.slice(start, start + SLICE_LENGTH);
    if (slice.length === SLICE_LENGTH && !slice.includes('\n')) throw sheetTooBig();
    yield slice;
    await setImmediate();
  }
}

/** Titles and lakh commas mislead a count of delimiters, so the one that shows most headings wins. */
function delimiterOf(text: string, countHeadings: (cells: string[]) => number) {
  const top = text.slice(0, SLICE_LENGTH);
  const counts = DELIMITERS.map(delimiter => {
    const {data} = Papa.parse<string[]>(top, {delimiter, preview: TITLE_LINES});
    return Math.max(0, ...data.map(countHeadings));
  });
  return DELIMITERS[counts.indexOf(Math.max(...counts))];
}

export function readCsv(content: Buffer, countHeadings: (cells: string[]) => number) {
  if (!isUtf8(content) || content.includes(0)) throw unusableFile('not_utf8');
  const text = new TextDecoder().decode(content).replace(/\r\n?/g, '\n');
  const lines: Line[] = [];
  let row = 0;
  let cellCount = 0;

  return new Promise<Line[]>((resolve, reject) =>
    Papa.parse<string[]>(Readable.from(slicesOf(text)), {
      delimiter: delimiterOf(text, countHeadings),
      newline: '\n',
      step({data, errors}) {
        row += 1;
        if (errors.length > 0) throw faultyFile([{row, code: 'quote_unclosed'}]);
        if (row > ROWS_PER_SHEET || lines.length > MOST_LINES) throw tooManyRows();
        const cells = data.map(cell => cell && unguarded(tidy(cell)));
        if (!cells.some(Boolean)) return;
        cellCount += cells.length;
        if (cellCount > MOST_CELLS) throw sheetTooBig();
        lines.push({row, cells});
      },
      complete: () => resolve(lines),
      error: reject,
    }),
  );
}
