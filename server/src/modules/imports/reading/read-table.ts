import {limits} from '@brakeline/contract';
import {faultyFile, unusableFile} from '../faults.ts';
import {inTurns} from '../in-turns.ts';
import {readCsv} from './csv.ts';
import {type Column, Headings} from './headings.ts';
import {type Sheet, tooManyRows} from './sheet.ts';
import {Table, type ValuesOf} from './table.ts';
import {isZip, readXlsx} from './xlsx.ts';

async function readSheets(content: Buffer, headings: Headings): Promise<Sheet[]> {
  if (isZip(content)) return readXlsx(content);
  const countHeadings = (cells: string[]) => headings.match({row: 1, cells}).places.size;
  return [{name: '', lines: await readCsv(content, countHeadings)}];
}

/** The one sheet that holds the table. Notes and other tables beside it are left alone. */
function chooseSheet(sheets: Sheet[], headings: Headings) {
  const bestFirst = sheets
    .filter(({lines}) => lines.length > 0)
    .map(sheet => ({...sheet, header: headings.findIn(sheet.lines)}))
    .sort((one, other) => other.header.places.size - one.header.places.size);
  const fitting = bestFirst.filter(({header}) => !header.faults[0] && header.places.size > 1);
  if (fitting.length > 1)
    throw unusableFile('several_tables', {sheets: fitting.map(({name}) => name).join(', ')});
  const [sheet] = bestFirst;
  if (!sheet) throw unusableFile('no_rows');
  if (sheet.header.faults.length > 0) throw faultyFile(sheet.header.faults);
  return sheet;
}

/** The one way in for every spreadsheet, CSV or XLSX. */
export async function readTable<Columns extends readonly Column[]>(
  content: Buffer,
  columns: Columns,
): Promise<Table<ValuesOf<Columns>>> {
  const headings = new Headings(columns);
  const {header, lines} = chooseSheet(await readSheets(content, headings), headings);
  const table = new Table<ValuesOf<Columns>>(columns, header);

  // In CSV, an unquoted `1,175` pushes the cells after it along, which leaves its line the wider.
  const headed = isZip(content) ? Infinity : header.cells.length;
  const narrowest = lines
    .filter(({row}) => row > header.row)
    .reduce((width, {cells}) => Math.min(width, cells.length), Infinity);
  const isShifted = (cells: string[]) =>
    cells.length > headed && (cells.length > narrowest || cells.slice(headed).some(Boolean));

  let records = 0;
  await inTurns(lines, line => {
    if (!table.isRecord(line)) return;
    if (++records > limits.importRows) throw tooManyRows();
    if (isShifted(line.cells)) table.faults.push({row: line.row, code: 'extra_cells'});
    else table.add(line);
  });
  if (records === 0) throw unusableFile('no_rows');
  return table;
}
