import {Readable} from 'node:stream';
import {type BatchDownload, check, type LabelRange, labelRangeOf} from '@brakeline/contract';
import {Injectable, StreamableFile} from '@nestjs/common';
import type {Caller} from '../../platform/actor.ts';
import {found, invalidInput} from '../../platform/refusal.ts';
import {AuditService} from '../audit/audit.service.ts';
import {findBatch} from './batches.queries.ts';
import {CodeMakingService} from './code-making.service.ts';
import {codesCsv} from './codes-csv.ts';
import {findLabels, type Label} from './codes.queries.ts';
import {labelsPdf} from './labels-pdf.ts';

const LABELS_PER_READ = 2000;

const formats = {
  csv: {type: 'text/csv; charset=utf-8', write: codesCsv},
  pdf: {type: 'application/pdf', write: labelsPdf},
};

async function* readLabels(
  caller: Caller,
  batchId: string,
  range: LabelRange,
): AsyncGenerator<Label[]> {
  for (let first = range.first; first <= range.last; first += LABELS_PER_READ) {
    const last = Math.min(first + LABELS_PER_READ - 1, range.last);
    yield caller.transact(({tx}) => findLabels(tx, {batchId, first, last}));
  }
}

@Injectable()
export class BatchFilesService {
  constructor(
    private readonly codeMaking: CodeMakingService,
    private readonly audit: AuditService,
  ) {}

  async download(
    caller: Caller,
    format: keyof typeof formats,
    {id, ...wanted}: BatchDownload,
  ): Promise<StreamableFile> {
    const batch = found(await caller.transact(({tx}) => findBatch(tx, {id})));
    const {number, quantity, generated} = batch;
    const {first = 1, last = quantity} = wanted;
    const {problems} = check(labelRangeOf(batch), {first, last});
    if (problems) throw invalidInput(problems);
    if (generated < last) await this.codeMaking.finish(id);
    await caller.transact(actor =>
      this.audit.record(actor, 'download', 'qr_batch', id, {format, first, last}),
    );

    const {type, write} = formats[format];
    const content = write(batch, readLabels(caller, id, {first, last}));
    return new StreamableFile(Readable.from(content, {objectMode: false}), {
      type,
      disposition: `attachment; filename="batch-${number}-labels-${first}-${last}.${format}"`,
    });
  }
}
