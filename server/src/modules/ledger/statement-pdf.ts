import {buffer} from 'node:stream/consumers';
import {setImmediate as letOthersRun} from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import {fonts} from './statement-fonts.ts';
import {dayText, type Statement, type StatementRow, statementRows} from './statement.ts';

type Pdf = PDFKit.PDFDocument;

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

const inFont = (pdf: Pdf, style: Style) => pdf.font(styles[style].font, styles[style].size);
const styled = (pdf: Pdf, style: Style) => inFont(pdf, style).fillColor(styles[style].color);

/** Typed line breaks could make one row taller than a page. */
const oneLine = (text: string) => text.replace(/\s+/g, ' ');

// Looking for places to break a text is slow, and nearly every text fits its column whole.
const fits = (pdf: Pdf, {width}: Column, line: string) => pdf.widthOfString(line) <= width;

function heightOf(pdf: Pdf, column: Column, style: Style, text = ''): number {
  if (!text) return 0;
  const line = oneLine(text);
  inFont(pdf, style);
  return fits(pdf, column, line)
    ? pdf.currentLineHeight(true)
    : pdf.heightOfString(line, {width: column.width});
}

/** Writes in the current style, and gives where the text ends. */
function put(pdf: Pdf, column: Column, top: number, text = ''): number {
  if (!text) return top;
  const {x, width, align} = column;
  const line = oneLine(text);
  if (!fits(pdf, column, line))
    return pdf.text(line, x, top, {width, align, height: pdf.page.height}).y;
  const left = align === 'left' ? x : x + width - pdf.widthOfString(line);
  return top + pdf.text(line, left, top, {lineBreak: false}).currentLineHeight(true);
}

/** Writes paragraphs down a column, and gives where they end. */
const write = (pdf: Pdf, column: Column, top: number, paragraphs: Paragraphs) =>
  paragraphs.reduce((y, [style, text]) => put(styled(pdf, style), column, y, text ?? ''), top);

function drawRow(pdf: Pdf, row: StatementRow, style: 'body' | 'strong'): void {
  const aboveNote = PADDING + heightOf(pdf, columns.particulars, style, row.particulars);
  const height = aboveNote + heightOf(pdf, columns.particulars, 'note', row.note) + PADDING;
  if (pdf.y + height > pdf.page.maxY()) drawRow(pdf.addPage(), headings, 'strong');

  const top = pdf.y;
  if (style === 'strong') pdf.rect(MARGIN, top, WIDTH, height).fill(colors.tint);
  pdf.rect(MARGIN, top + height - 0.5, WIDTH, 0.5).fill(colors.rule);
  styled(pdf, style);
  for (const cell of ['date', 'particulars', 'debit', 'credit', 'balance'] as const)
    put(pdf, columns[cell], top + PADDING, row[cell]);
  if (row.note) put(styled(pdf, 'note'), columns.particulars, top + aboveNote, row.note);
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
