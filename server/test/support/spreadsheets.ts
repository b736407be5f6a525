import {strToU8, zipSync} from 'fflate';
import Papa from 'papaparse';
import {readSheet} from 'read-excel-file/node';

const MAIN = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATED = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

export const CATALOGUE = [
  'Part number',
  'Name',
  'Category',
  'Vehicle fit',
  'Region',
  'Unit price',
  'MRP',
];
export const BILLS = ['Retailer', 'Bill number', 'Bill date', 'Due date', 'Amount', 'Order number'];
export const DUES = ['Date', 'Ref. No.', "Party's Name", 'Pending Amount', 'Due on'];

export const csv = (rows, options) => Buffer.from(Papa.unparse(rows, options));

const escaped = text =>
  text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('"', '&quot;');
const each = (items, toXml) => Array.from(items, (item, index) => toXml(item, index + 1)).join('');
const placeIn = (places, item) => places.get(item) ?? places.set(item, places.size).get(item);

/**
 * A workbook laid out as Excel saves one, from `{sheetName: rows}`. A cell is text, a number,
 * `{value, format}` or `{error}`. A sheet given as text is the XML of its rows.
 */
export function workbook(sheets) {
  const strings = new Map();
  const formats = new Map([['General', 0]]);
  const content = cell => {
    if (typeof cell === 'string') return `t="s"><v>${placeIn(strings, cell)}`;
    if (cell.error) return `t="e"><v>${cell.error}`;
    return `s="${placeIn(formats, cell.format ?? 'General')}"><v>${cell.value ?? cell}`;
  };
  const cellXml = row => (cell, column) =>
    cell === '' ? '' : `<c r="${String.fromCharCode(64 + column)}${row}" ${content(cell)}</v></c>`;
  const rowXml = (cells, row) => `<row r="${row}">${each(cells, cellXml(row))}</row>`;

  const names = Object.keys(sheets);
  const parts = Object.values(sheets).map((rows, index) => [
    `xl/worksheets/sheet${index + 1}.xml`,
    `<worksheet xmlns="${MAIN}"><sheetData>${rows.map ? each(rows, rowXml) : rows}</sheetData></worksheet>`,
  ]);
  const rest = {
    'xl/workbook.xml': `<workbook xmlns="${MAIN}" xmlns:r="${RELATED}"><sheets>
      ${each(names, (name, n) => `<sheet name="${name}" sheetId="${n}" r:id="rId${n}"/>`)}
      </sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>
      ${each(names, (_, n) => `<Relationship Id="rId${n}" Type="${RELATED}/worksheet" Target="worksheets/sheet${n}.xml"/>`)}
      </Relationships>`,
    'xl/sharedStrings.xml': `<sst>${each(strings.keys(), text => `<si><t>${escaped(text)}</t></si>`)}</sst>`,
    'xl/styles.xml': `<styleSheet>
      <numFmts>${each(formats.keys(), (code, n) => `<numFmt numFmtId="${163 + n}" formatCode="${escaped(code)}"/>`)}</numFmts>
      <cellXfs>${each(formats, (_, n) => `<xf numFmtId="${163 + n}"/>`)}</cellXfs></styleSheet>`,
  };
  const files = [...parts, ...Object.entries(rest)].map(([path, xml]) => [path, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(files), {level: 1}));
}

export const xlsx = rows => workbook({Sheet1: rows});

export const importFile = (admin, kind, content) => admin.upload(`/imports/${kind}`, content);

/** The `[row, code]` of each fault of a file that must be refused. */
export async function faultsOf(importing) {
  const outcome = await importing.catch(refusal => refusal);
  if (outcome.code !== 'import_faulty') throw new Error(`No faults: ${JSON.stringify(outcome)}`);
  return outcome.details.map(({row, code}) => [row, code]);
}

export async function download(admin, path) {
  const response = await admin.fetch(path);
  if (!response.ok) throw new Error(`${path}: ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

/** The rows of a workbook, each by its headings. */
export async function recordsOf(content) {
  const [headings, ...rows] = await readSheet(content);
  return rows.map(row => Object.fromEntries(headings.map((heading, at) => [heading, row[at]])));
}
