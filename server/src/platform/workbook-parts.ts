// The XML around a workbook's rows, as ECMA-376 lays it down.

const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const SPREADSHEET = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;

/** `numberFormat` is one of Excel's built-in formats: 49 is text, 4 `#,##0.00` and 15 `d-mmm-yy`. */
const formats = {
  number: {numberFormat: 0, font: 0, width: 14},
  heading: {numberFormat: 49, font: 1, width: 0},
  text: {numberFormat: 49, font: 0, width: 20},
  longText: {numberFormat: 49, font: 0, width: 34},
  money: {numberFormat: 4, font: 0, width: 17},
  day: {numberFormat: 15, font: 0, width: 12},
};
export type CellFormat = keyof typeof formats;

const formatNames = Object.keys(formats);
export const styleOf = (format: CellFormat) => formatNames.indexOf(format);

const numbered = <Item>(items: Item[], toXml: (item: Item, number: number) => string) =>
  items.map((item, index) => toXml(item, index + 1)).join('');

export const sheetPath = (number: number) => `worksheets/sheet${number}.xml`;

// A column's style also holds for what is typed there later, so a part number keeps its zeros.
const columnXml = (format: CellFormat, number: number) =>
  `<col min="${number}" max="${number}" width="${formats[format].width}" style="${styleOf(format)}" customWidth="1"/>`;

export const sheetStart = (columns: CellFormat[]) => `${DECLARATION}
<worksheet xmlns="${SPREADSHEET}">
<sheetViews><sheetView workbookViewId="0">
<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
</sheetView></sheetViews>
<cols>${numbered(columns, columnXml)}</cols><sheetData>`;

export const SHEET_END = '</sheetData></worksheet>';

const cellStyles = numbered(
  Object.values(formats),
  ({numberFormat, font}) =>
    `<xf numFmtId="${numberFormat}" fontId="${font}" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1"/>`,
);

const STYLES = `${DECLARATION}
<styleSheet xmlns="${SPREADSHEET}">
<fonts count="2">
<font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font>
</fonts>
<fills count="2">
<fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill>
</fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="${formatNames.length}">${cellStyles}</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

type Part = [type: string, path: string];

const relationshipXml = ([type, path]: Part, number: number) =>
  `<Relationship Id="rId${number}" Type="${RELATIONSHIPS}/${type}" Target="${path}"/>`;

const relationshipsTo = (parts: Part[]) => `${DECLARATION}
<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${numbered(parts, relationshipXml)}</Relationships>`;

const contentTypeXml = ([type, path]: Part) =>
  `<Override PartName="/xl/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`;

/** Every part of a workbook but its sheets, by path. */
export function packageParts(title: string, sheetCount: number): Record<string, string> {
  const sheets = Array.from({length: sheetCount}, (_, index): Part => [
    'worksheet',
    sheetPath(index + 1),
  ]);
  const parts: Part[] = [...sheets, ['styles', 'styles.xml']];
  const sheetXml = (_sheet: Part, number: number) =>
    `<sheet name="${number > 1 ? `${title} ${number}` : title}" sheetId="${number}" r:id="rId${number}"/>`;
  return {
    'xl/styles.xml': STYLES,
    'xl/workbook.xml': `${DECLARATION}
<workbook xmlns="${SPREADSHEET}" xmlns:r="${RELATIONSHIPS}">
<bookViews><workbookView/></bookViews><sheets>${numbered(sheets, sheetXml)}</sheets>
</workbook>`,
    'xl/_rels/workbook.xml.rels': relationshipsTo(parts),
    '_rels/.rels': relationshipsTo([['officeDocument', 'xl/workbook.xml']]),
    '[Content_Types].xml': `${DECLARATION}
<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
${numbered<Part>([['sheet.main', 'workbook.xml'], ...parts], contentTypeXml)}
</Types>`,
  };
}
