import {createRequire} from 'node:module';
import {setImmediate as letOthersRun} from 'node:timers/promises';
import {type Batch, formatPackCode, labelGrid} from '@brakeline/contract';
import PDFDocument from 'pdfkit';
import QRCode from 'qrcode';
import type {Label} from './codes.queries.ts';

const MUKTA = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/mukta/700Bold/Mukta_700Bold.ttf',
);

// Lengths are in millimetres, for the common sticker sheet of 24.
const POINTS_PER_MM = 72 / 25.4;
const SHEET = {left: 7.25, top: 12.9, columnPitch: 66, rowPitch: 33.9};
const QR = {left: 4.5, top: 5.95, side: 22};
const TEXT = {left: 30.7, width: 31};

function drawQrCode(pdf: PDFKit.PDFDocument, code: string): void {
  // Level Q survives a quarter of the code under grease, and still fits the coarsest grid.
  const {modules} = QRCode.create([{mode: 'alphanumeric', data: code}], {
    errorCorrectionLevel: 'Q',
  });
  const bars: string[] = [];
  for (let y = 0; y < modules.size; y++) {
    const row = modules.data.subarray(y * modules.size, (y + 1) * modules.size).join('');
    for (const dark of row.matchAll(/1+/g)) bars.push(`${dark.index} ${y} ${dark[0].length} 1 re`);
  }
  pdf.save().translate(QR.left, QR.top);
  pdf.scale(QR.side / modules.size);
  pdf.addContent(bars.join('\n')).fill().restore();
}

function drawText(pdf: PDFKit.PDFDocument, batch: Batch, {code, serial}: Label): void {
  const line = (text: string, font: string, size: number, top: number) => {
    const sizeThatFits = TEXT.width / pdf.font(font).fontSize(1).widthOfString(text);
    pdf.fontSize(Math.min(size, sizeThatFits)).text(text, TEXT.left, top, {lineBreak: false});
  };
  line(batch.partNumber, 'Mukta', 4.2, 4.2);
  line(formatPackCode(code.slice(0, 8)), 'Courier-Bold', 5.2, 11.6);
  line(formatPackCode(code.slice(8)), 'Courier-Bold', 5.2, 16.6);
  line('Scan with Brakeline', 'Helvetica-Bold', 2.4, 23);
  line(`Batch ${batch.number} / ${serial}`, 'Helvetica', 2.4, 26.2);
}

function drawLabel(pdf: PDFKit.PDFDocument, place: number, batch: Batch, label: Label): void {
  const [column, row] = [place % labelGrid.across, Math.floor(place / labelGrid.across)];
  pdf.save().scale(POINTS_PER_MM);
  pdf.translate(SHEET.left + column * SHEET.columnPitch, SHEET.top + row * SHEET.rowPitch);
  drawQrCode(pdf, label.code);
  drawText(pdf, batch, label);
  pdf.restore();
}

/** Draws a sheet only once the last has been taken, so that a slow download holds little memory. */
export async function* labelsPdf(batch: Batch, reads: AsyncIterable<Label[]>) {
  const pdf = new PDFDocument({
    size: 'A4',
    autoFirstPage: false,
    info: {Title: `Batch ${batch.number}: ${batch.partNumber}`},
  }).registerFont('Mukta', MUKTA);
  let place = 0;
  for await (const labels of reads) {
    for (const label of labels) {
      if (place === 0) yield pdf.addPage().read();
      drawLabel(pdf, place, batch, label);
      place = (place + 1) % (labelGrid.across * labelGrid.down);
      await letOthersRun();
    }
  }
  pdf.end();
  yield* pdf;
}
