import {createRequire} from 'node:module';
import {buffer} from 'node:stream/consumers';
import {setImmediate as letOthersRun} from 'node:timers/promises';
import {openSync} from 'fontkit';
import PDFDocument from 'pdfkit';
import {dayText, type Statement, type StatementRow, statementRows} from './statement.ts';

type Pdf = PDFKit.PDFDocument;

// A PDF's built-in fonts have neither ₹ nor Devanagari.
function mukta(weight: string) {
  const file = `@expo-google-fonts/mukta/${weight}/Mukta_${weight}.ttf`;
  // Parsing is half the cost of a statement. pdfkit takes a parsed font, though its types do not.
  return openSync(createRequire(import.meta.url).resolve(file)) as unknown as Uint8Array;
}
const fonts = {regular: mukta('400Regular'), bold: mukta('700Bold')};

const colors = {
  ink: '#0f172a',
  muted: '#475569',
  brand: '#4f46e5',
  tint: '#eef2ff',
  rule: '#e2e8f0',
};
const styles = {
  brand: {font: 'bold', size: 22, color: colors.brand},
  heading: {font: 'bold', size: 14, color: colors.ink},
  strong: {font: 'bold', size: 9.5, color: colors.ink},
  body: {font: 'regular', size: 9.5, color: colors.ink},
  note: {font: 'regular', size: 8.5, color: colors.muted},
};
type Style = keyof typeof styles;

const MARGIN = 40;
const WIDTH = 515;
const PADDING = 3;
const leftHalf = {x: MARGIN, width: 320, align: 'left'} as const;
const rightHalf = {x: 370, width: 185, align: 'right'} as const;
const columns = {
  date: {x: 46, width: 60, align: 'left'},
  particulars: {x: 108, width: 179, align: 'left'},
  debit: {x: 287, width: 82, align: 'right'},
  credit: {x: 369, width: 82, align: 'right'},
  balance: {x: 451, width: 98, align: 'right'},
} as const;
const headings = {
  date: 'Date',
  particulars: 'Particulars',
  debit: 'Debit',
  credit: 'Credit',
  balance: 'Balance',
};

interface Column {
  x: number;
  width: number;
  align: 'left' | 'right';
}
type Paragraphs = [style: Style, text: string | null | undefined][];

function styled(pdf: Pdf, style: Style) {
  const {font, size, color} = styles[style];
  return pdf.font(font, size).fillColor(color);
}

/** Typed line breaks could make one row taller than a page. */
const oneLine = (text: string) => text.replace(/\s+/g, ' ');

const heightOf = (pdf: Pdf, {width}: Column, paragraphs: Paragraphs) =>
  paragraphs.reduce(
    (sum, [style, text]) =>
      sum + (text ? styled(pdf, style).heightOfString(oneLine(text), {width}) : 0),
    0,
  );

/** Writes paragraphs down a column, and gives where they end. */
function write(pdf: Pdf, {x, ...options}: Column, top: number, paragraphs: Paragraphs): number {
  pdf.y = top;
  for (const [style, text] of paragraphs)
    if (text)
      styled(pdf, style).text(oneLine(text), x, pdf.y, {...options, height: pdf.page.height});
  return pdf.y;
}

function drawRow(pdf: Pdf, row: StatementRow, style: 'body' | 'strong'): void {
  const particulars: Paragraphs = [
    [style, row.particulars],
    ['note', row.note],
  ];
  const height = heightOf(pdf, columns.particulars, particulars) + 2 * PADDING;
  if (pdf.y + height > pdf.page.maxY()) drawRow(pdf.addPage(), headings, 'strong');

  const top = pdf.y;
  if (style === 'strong') pdf.rect(MARGIN, top, WIDTH, height).fill(colors.tint);
  pdf.rect(MARGIN, top + height - 0.5, WIDTH, 0.5).fill(colors.rule);
  write(pdf, columns.date, top + PADDING, [[style, row.date]]);
  write(pdf, columns.particulars, top + PADDING, particulars);
  for (const figure of ['debit', 'credit', 'balance'] as const)
    write(pdf, columns[figure], top + PADDING, [[style, row[figure]]]);
  pdf.y = top + height;
}

function drawHeading(pdf: Pdf, {shopName, address, taxId, from, to}: Statement, closing: string) {
  write(pdf, leftHalf, MARGIN, [['brand', 'Brakeline']]);
  const top =
    14 +
    write(pdf, rightHalf, MARGIN, [
      ['heading', 'Statement of account'],
      ['body', `${dayText(from)} to ${dayText(to)}`],
    ]);
  const shopEnd = write(pdf, leftHalf, top, [
    ['note', 'Account of'],
    ['heading', shopName],
    ['body', address],
    ['body', taxId && `GSTIN ${taxId}`],
  ]);
  write(pdf, rightHalf, top, [
    ['note', 'Closing balance'],
    ['heading', closing],
  ]);
  pdf.y = shopEnd + 14;
}

function drawFooters(pdf: Pdf, {madeOn}: Statement): void {
  const {count} = pdf.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    const top = pdf.page.maxY() + 8;
    write(pdf, leftHalf, top, [
      ['note', 'Dr is owed to us, Cr is in your favour. A payment appears once it is verified.'],
    ]);
    write(pdf, rightHalf, top, [
      ['note', `Made on ${dayText(madeOn)} · Page ${page + 1} of ${count}`],
    ]);
  }
}

export async function statementPdf(statement: Statement): Promise<Buffer> {
  const {opening, entries, closing} = statementRows(statement);
  const pdf = new PDFDocument({
    size: 'A4',
    margins: {top: MARGIN, left: MARGIN, right: MARGIN, bottom: MARGIN + 12},
    bufferPages: true,
    info: {Title: `Statement of account: ${statement.shopName}`},
  });
  for (const [name, font] of Object.entries(fonts)) pdf.registerFont(name, font);

  drawHeading(pdf, statement, closing.balance);
  drawRow(pdf, headings, 'strong');
  drawRow(pdf, opening, 'body');
  for (const row of entries) {
    drawRow(pdf, row, 'body');
    await letOthersRun();
  }
  drawRow(pdf, closing, 'strong');
  drawFooters(pdf, statement);
  pdf.end();
  return buffer(pdf);
}
