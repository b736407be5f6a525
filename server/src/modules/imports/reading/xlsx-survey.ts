import {basename} from 'node:path/posix';
import {setImmediate} from 'node:timers/promises';
import {Unzip, UnzipInflate} from 'fflate';
import {
  MOST_CELLS,
  MOST_LINES,
  MOST_UNPACKED_MEGABYTES,
  sheetTooBig,
  tooManyRows,
} from './sheet.ts';

/** Deflate packs a thousandfold at most, which bounds what one step can unpack. */
const PACKED_BYTES_PER_STEP = 8 * 1024;
const LONGEST_TAG = 4096;
const MOST_PARTS = 2000;

const ROW_OR_CELL = /<(?:\w+:)?(?:row|c)\s[^<>]*?\br=["']([A-Z]*)([^"'<>]*)[^<>]*>/g;
/** Number formats that change what a cell says: `000000`, and Tally's `0.00" Cr"`. */
const TELLING_FORMAT = /^0{2,}$|\b[CD]r\b/;

/** A cell whose value alone misleads. One without a `format` is a formula that failed. */
export interface MarkedCell {
  row: number;
  column: number;
  format?: string;
}

const tagsIn = (xml: string, name: string) =>
  xml.match(new RegExp(`<(\\w+:)?${name}\\b[^<>]*>`, 'g')) ?? [];

const attribute = (tag: string, name: string) => tag.split(` ${name}="`, 2)[1]?.split('"', 1)[0];

const columnNumber = (letters: string) =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

/** Gives the chosen parts in pieces of whole tags. It counts bytes, since a zip's own sizes can lie. */
async function unpack(content: Buffer, paths: RegExp, onXml: (xml: string, path: string) => void) {
  let parts = 0;
  let bytes = 0;
  const unzip = new Unzip(part => {
    if (++parts > MOST_PARTS) throw sheetTooBig();
    if (!paths.test(part.name)) return;
    let rest = '';
    part.ondata = (error, piece) => {
      if (error) throw error;
      bytes += piece.length;
      if (bytes > MOST_UNPACKED_MEGABYTES * 1024 * 1024) throw sheetTooBig();
      const xml = rest + Buffer.from(piece).toString('latin1');
      const end = xml.lastIndexOf('>') + 1;
      rest = xml.slice(end).slice(-LONGEST_TAG);
      onXml(xml.slice(0, end), part.name);
    };
    part.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < content.length; start += PACKED_BYTES_PER_STEP) {
    const end = start + PACKED_BYTES_PER_STEP;
    unzip.push(content.subarray(start, end), end >= content.length);
    await setImmediate();
  }
}

/** The telling format of each cell style that has one. */
function tellingFormats(styles: string): Map<string | undefined, string> {
  const codes = new Map(
    tagsIn(styles, 'numFmt').map(tag => [
      attribute(tag, 'numFmtId'),
      attribute(tag, 'formatCode')?.replaceAll('&quot;', ' ').replaceAll('\\', ''),
    ]),
  );
  const cellStyles = styles.split('cellXfs')[1] ?? '';
  return new Map(
    tagsIn(cellStyles, 'xf')
      .map((tag, style) => [String(style), codes.get(attribute(tag, 'numFmtId')) ?? ''] as const)
      .filter(([, code]) => TELLING_FORMAT.test(code)),
  );
}

/** The file of each sheet, in the order of their tabs. */
function sheetFiles(workbook: string) {
  const files = new Map(
    tagsIn(workbook, 'Relationship').map(tag => [attribute(tag, 'Id'), attribute(tag, 'Target')]),
  );
  return tagsIn(workbook, 'sheet').map(tag => basename(files.get(attribute(tag, 'r:id')) ?? ''));
}

/**
 * Goes through a workbook in constant memory before read-excel-file opens it, since that unpacks
 * everything and fills each sheet out to its farthest cell. It refuses a workbook that would take
 * too much, and gives, for each sheet, the cells that the library would read amiss.
 */
export async function surveyWorkbook(content: Buffer): Promise<MarkedCell[][]> {
  let outline = '';
  await unpack(content, /^xl\/(styles|workbook|_rels\/workbook)\.xml/, xml => (outline += xml));
  const formats = tellingFormats(outline);
  const markedCells = new Map<string, MarkedCell[]>();
  const blank = {path: '', lastRow: 0, height: 0, width: 0, lines: 0};
  let sheet = {...blank};
  let marked: MarkedCell[] = [];
  let earlierCells = 0;
  const cellsSoFar = () => earlierCells + sheet.lastRow + sheet.height * sheet.width;

  await unpack(content, /\.(xml|rels)$/, (xml, path) => {
    if (path !== sheet.path) {
      earlierCells = cellsSoFar();
      sheet = {...blank, path};
      marked = [];
      markedCells.set(basename(path), marked);
    }
    for (const [tag, letters, digits] of xml.matchAll(ROW_OR_CELL)) {
      const row = Number(digits);
      sheet.lastRow = Math.max(sheet.lastRow, row);
      if (!letters || tag.endsWith('/>')) continue;
      const column = columnNumber(letters);
      if (row > sheet.height && ++sheet.lines > MOST_LINES) throw tooManyRows();
      sheet.height = Math.max(sheet.height, row);
      sheet.width = Math.max(sheet.width, column);
      const format = formats.size > 0 ? formats.get(attribute(tag, 's')) : undefined;
      if (tag.includes(' t="e"')) marked.push({row, column});
      else if (format) marked.push({row, column, format});
    }
    if (!(cellsSoFar() <= MOST_CELLS)) throw sheetTooBig();
  });
  return sheetFiles(outline).map(file => markedCells.get(file) ?? []);
}
