import {resolve} from 'node:path/posix';
import {MOST_CELLS, sheetTooBig, tidy} from './sheet.ts';
import {type Attributes, readZippedXml, type XmlListener} from './zipped-xml.ts';

const OUTLINE_PARTS = /^xl\/(workbook|_rels\/workbook|styles|sharedStrings)\.xml/i;
const BUILT_IN_DATE_FORMATS = ['14', '15', '16', '17', '22'];

/** What a workbook's cells refer to. */
export interface Outline {
  /** The name of each visible sheet, by its path in the zip. */
  sheetNames: Map<string, string>;
  sharedTexts: string[];
  /** The number format of each cell style. */
  formats: string[];
  /** Workbooks from older Macs count their days from 1904. */
  from1904: boolean;
}

/** Gives a text as it was typed, in a copy: a slice would keep the XML around it in memory. */
export function asTyped(stored: string): string {
  const text = stored.replace(/_x([\dA-Fa-f]{4})_/g, (_escape, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
  return Buffer.from(tidy(text)).toString();
}

export async function readOutline(content: Buffer): Promise<Outline> {
  const outline: Outline = {sheetNames: new Map(), sharedTexts: [], formats: [], from1904: false};
  const sheets: {name: string; relation?: string}[] = [];
  const paths = new Map<string | undefined, string>();
  const formatCodes = new Map(BUILT_IN_DATE_FORMATS.map(id => [id, 'd-m-y']));
  const formatIds: string[] = [];
  let inCellStyles = false;
  let runs = '';

  const openers = new Map(
    Object.entries<(tag: Attributes, decode: (text: string) => string) => void>({
      workbookPr: ({date1904}) => (outline.from1904 ||= date1904 === '1' || date1904 === 'true'),
      sheet({name = '', state = 'visible', 'r:id': relation}, decode) {
        if (state === 'visible') sheets.push({name: decode(name), relation});
      },
      Relationship: ({Id, Target = ''}) => paths.set(Id, resolve('/xl', Target).slice(1)),
      numFmt({numFmtId = '', formatCode = ''}, decode) {
        // Those after the cell styles belong to conditional formatting.
        if (formatIds.length === 0) formatCodes.set(numFmtId, decode(formatCode));
      },
      cellXfs: () => (inCellStyles = true),
      xf: ({numFmtId = ''}) => inCellStyles && formatIds.push(numFmtId),
    }),
  );
  const listener: XmlListener = {
    open: (name, attributes, decode) => openers.get(name)?.(attributes(), decode),
    close(name, text) {
      if (name === 't') runs += text;
      if (name !== 'si') return;
      if (outline.sharedTexts.push(asTyped(runs)) > MOST_CELLS) throw sheetTooBig();
      runs = '';
    },
  };
  await readZippedXml(content, path => (OUTLINE_PARTS.test(path) ? listener : undefined));

  for (const {name, relation} of sheets) outline.sheetNames.set(paths.get(relation) ?? '', name);
  return {...outline, formats: formatIds.map(id => formatCodes.get(id) ?? '')};
}
