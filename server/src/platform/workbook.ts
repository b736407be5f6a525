import {Readable} from 'node:stream';
import {toDecimal} from '@brakeline/contract';
import {StreamableFile} from '@nestjs/common';
import {Zip, ZipDeflate} from 'fflate';
import {
  type CellFormat,
  packageParts,
  SHEET_END,
  sheetPath,
  sheetStart,
  styleOf,
} from './workbook-parts.ts';

/** Excel's limit. A longer table goes on in another sheet. */
export const ROWS_PER_SHEET = 1_048_576;
export const EXCEL_DAY_ZERO = Date.UTC(1899, 11, 30);
export const DAY_MS = 86_400_000;

type Value = string | number | null | undefined;

/** `money` is in paise, and a `day` is `YYYY-MM-DD`. */
export type SheetColumn<Row> = [heading: string, format: CellFormat, value?: (row: Row) => Value];

// XML cannot hold most control characters, so the format spells them `_x0007_`.
const escapeText = (text: string) =>
  text
    .replace(/[&<>]/g, sign => `&#${sign.charCodeAt(0)};`)
    .replace(
      /_(?=x[\dA-Fa-f]{4}_)|(?![\t\n])[\p{Cc}\ufffe\uffff]/gu,
      sign => `_x${sign.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
    );

// A cell is a formula only if it has an <f> element, so text that starts with `=` stays text.
function textContent(text: string): string {
  const spacing = /^\s|\s$|\n/.test(text) ? ' xml:space="preserve"' : '';
  return ` t="inlineStr"><is><t${spacing}>${escapeText(text)}</t></is>`;
}

function contentOf(format: CellFormat, value: string | number): string {
  if (format === 'day') return `><v>${(Date.parse(String(value)) - EXCEL_DAY_ZERO) / DAY_MS}</v>`;
  if (typeof value === 'string') return textContent(value);
  return `><v>${format === 'money' ? toDecimal(value) : value}</v>`;
}

/** For up to 26 columns. */
function rowXml(number: number, cells: [CellFormat, Value][]): string {
  const filled = cells.map(([format, value], index) => {
    if (value === null || value === undefined || value === '') return '';
    const address = String.fromCharCode(65 + index) + number;
    return `<c r="${address}" s="${styleOf(format)}"${contentOf(format, value)}</c>`;
  });
  return `<row r="${number}">${filled.join('')}</row>`;
}

/** An XLSX file, made as it is sent: no more than one batch of rows is in memory. */
export async function* writeWorkbook<Row>(
  title: string,
  columns: SheetColumn<Row>[],
  batches: AsyncIterable<Row[]> | Iterable<Row[]>,
  rowsPerSheet = ROWS_PER_SHEET,
): AsyncGenerator<Uint8Array> {
  const packed: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    packed.push(bytes);
  });
  const addPart = (path: string) => {
    const part = new ZipDeflate(path, {level: 1});
    zip.add(part);
    return part;
  };

  let sheetCount = 0;
  let rowNumber = 1;
  const addSheet = () => {
    const part = addPart(`xl/${sheetPath(++sheetCount)}`);
    const headings = columns.map(([heading]): [CellFormat, Value] => ['heading', heading]);
    rowNumber = 1;
    part.push(Buffer.from(sheetStart(columns.map(([, format]) => format)) + rowXml(1, headings)));
    return part;
  };

  let sheet = addSheet();
  for await (const rows of batches) {
    let xml = '';
    for (const row of rows) {
      if (rowNumber === rowsPerSheet) {
        sheet.push(Buffer.from(xml + SHEET_END), true);
        sheet = addSheet();
        xml = '';
      }
      xml += rowXml(
        ++rowNumber,
        columns.map(([, format, value]) => [format, value?.(row)]),
      );
    }
    sheet.push(Buffer.from(xml));
    yield* packed.splice(0);
  }
  sheet.push(Buffer.from(SHEET_END), true);

  for (const [path, xml] of Object.entries(packageParts(title, sheetCount)))
    addPart(path).push(Buffer.from(xml), true);
  zip.end();
  yield* packed;
}

export const workbookFile = (name: string, content: AsyncIterable<Uint8Array>) =>
  new StreamableFile(Readable.from(content, {objectMode: false}), {
    type: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    disposition: `attachment; filename="${name}.xlsx"`,
  });
