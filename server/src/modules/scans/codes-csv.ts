import {type Batch, formatPackCode} from '@brakeline/contract';
import Papa from 'papaparse';
import type {Label} from './codes.queries.ts';

const lines = (rows: (string | number)[][]) => `${Papa.unparse(rows, {escapeFormulae: true})}\r\n`;

/** For a label printer: `code` goes into the QR code, and `printed` beside it. */
export async function* codesCsv(batch: Batch, reads: AsyncIterable<Label[]>) {
  yield lines([['code', 'printed', 'partNumber', 'batch', 'serial']]);
  for await (const labels of reads) {
    yield lines(
      labels.map(({code, serial}) => [
        code,
        formatPackCode(code),
        batch.partNumber,
        batch.number,
        serial,
      ]),
    );
  }
}
