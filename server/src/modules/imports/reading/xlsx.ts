// Read as a stream: a library that opens a whole sheet takes over 400 MB at the row limit, holds up
// every other request meanwhile, and hides the formats and failed formulas that change a cell's sense.
import {Refusal} from '../../../platform/refusal.ts';
import {ROWS_PER_SHEET} from '../../../platform/workbook.ts';
import {unusableFile} from '../faults.ts';
import {remembering} from './remembering.ts';
import {type Line, MOST_CELLS, MOST_LINES, type Sheet, sheetTooBig, tooManyRows} from './sheet.ts';
import {numberReader} from './xlsx-numbers.ts';
import {asTyped, type Outline, readOutline} from './xlsx-outline.ts';
import {type Attributes, readZippedXml, type XmlListener} from './zipped-xml.ts';

const NO_RESULT = '#N/A';

export const isZip = (content: Buffer) => content.toString('latin1', 0, 4) === 'PK\x03\x04';

interface Cell {
  tag: Attributes;
  content: string;
  isFormula?: boolean;
}

/** `AB12` → 28 */
function columnOf(address: string): number {
  let column = 0;
  for (let place = 0; address.charAt(place) >= 'A'; place += 1)
    column = column * 26 + address.charCodeAt(place) - 64;
  return column;
}

function cellReader({sharedTexts, formats, from1904}: Outline) {
  const readText = remembering(asTyped);
  const unstyled = numberReader('', from1904);
  const byStyle = formats.map(remembering(format => numberReader(format, from1904)));
  return ({tag: {t: type = 'n', s: style = '0'}, content, isFormula}: Cell): string => {
    if (type === 'e' || (type === 'n' && isFormula && !content)) return NO_RESULT;
    if (!content) return '';
    if (type === 'n') return (byStyle[Number(style)] ?? unstyled)(Number(content));
    if (type === 's') return sharedTexts[Number(content)] ?? NO_RESULT;
    if (type === 'b') return content === '1' ? 'TRUE' : 'FALSE';
    return type === 'd' ? content.slice(0, 10) : readText(content);
  };
}

function sheetListener(
  readCell: (cell: Cell) => string,
  onLine: (line: Line) => void,
): XmlListener {
  let row = 0;
  let column = 0;
  let cells: string[] = [];
  let cell: Cell = {tag: {}, content: ''};

  function keep(text: string) {
    if (!text) return;
    if (Math.max(row, 1) * column > MOST_CELLS) throw sheetTooBig();
    while (cells.length < column) cells.push('');
    cells[column - 1] = text;
  }

  return {
    open(name, attributes) {
      if (name === 'c') {
        cell = {tag: attributes(), content: ''};
        column = columnOf(cell.tag.r ?? '') || column + 1;
      } else if (name === 'row') {
        row = Number(attributes().r) || row + 1;
        column = 0;
        cells = [];
        if (row > ROWS_PER_SHEET) throw sheetTooBig();
      }
    },
    close(name, text) {
      if (name === 'v' || name === 't') cell.content += text;
      else if (name === 'f') cell.isFormula = true;
      else if (name === 'c') keep(readCell(cell));
      else if (name === 'row' && cells.length > 0) onLine({row, cells});
    },
  };
}

async function readSheets(content: Buffer): Promise<Sheet[]> {
  const outline = await readOutline(content);
  if (outline.sheetNames.size === 0) throw unusableFile('workbook_damaged');
  const readCell = cellReader(outline);
  const sheets: Sheet[] = [];
  let cellCount = 0;
  await readZippedXml(content, path => {
    const name = outline.sheetNames.get(path);
    if (name === undefined) return undefined;
    const lines: Line[] = [];
    sheets.push({name, lines});
    return sheetListener(readCell, line => {
      cellCount += line.cells.length;
      if (cellCount > MOST_CELLS) throw sheetTooBig();
      // An array that has grown has room to spare, which a copy of it does not.
      if (lines.push({row: line.row, cells: line.cells.slice()}) > MOST_LINES) throw tooManyRows();
    });
  });
  return sheets;
}

export const readXlsx = (content: Buffer) =>
  readSheets(content).catch((error: unknown) => {
    throw error instanceof Refusal ? error : unusableFile('workbook_damaged');
  });
