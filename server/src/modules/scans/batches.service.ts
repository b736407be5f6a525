import type {
  Batch,
  BatchDetail,
  BatchFilters,
  BatchStatusChange,
  NewBatch,
} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import {together} from '../../database/together.ts';
import type {Actor} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {once} from '../../platform/idempotency.ts';
import {found, Refusal} from '../../platform/refusal.ts';
import {AuditService} from '../audit/audit.service.ts';
import {NotificationsService} from '../notifications/notifications.service.ts';
import {
  countScansOfBatch,
  findBatch,
  findMechanicsOfBatch,
  insertBatch,
  listBatches,
  lockBatch,
  updateBatch,
} from './batches.queries.ts';
import {CodeMakingService} from './code-making.service.ts';

@Injectable()
export class BatchesService {
  constructor(
    private readonly clock: Clock,
    private readonly codeMaking: CodeMakingService,
    private readonly notifications: NotificationsService,
    private readonly audit: AuditService,
  ) {}

  list({tx}: Actor, filters: BatchFilters) {
    return listBatches(tx, filters);
  }

  async get({tx}: Actor, id: string): Promise<BatchDetail> {
    const [batch, counts] = await together([findBatch(tx, {id}), countScansOfBatch(tx, {id})]);
    return {...found(batch), ...found(counts)};
  }

  async create(actor: Actor, batch: NewBatch): Promise<Batch> {
    const {productId, quantity, active = true} = batch;
    const values = {productId, quantity, status: active ? 'active' : 'inactive'} as const;
    const id = await once(actor, 'qr_batch', batch, async newId => {
      await insertBatch(actor.tx, {...values, id: newId, createdAt: this.clock.now()});
      await this.codeMaking.start(actor.tx, {id: newId});
      await this.audit.record(actor, 'create', 'qr_batch', newId, values);
    });
    return found(await findBatch(actor.tx, {id}));
  }

  async changeStatus(actor: Actor, {id, status, reason}: BatchStatusChange): Promise<Batch> {
    const before = found(await lockBatch(actor.tx, id, 'update'));
    if (before.status === 'recalled') throw new Refusal('batch_already_recalled');
    if (status !== before.status) {
      await updateBatch(actor.tx, id, {status, statusReason: reason ?? null});
      await this.audit.record(actor, 'update', 'qr_batch', id, {status, reason});
    }
    const batch = found(await findBatch(actor.tx, {id}));
    if (status === 'recalled') await this.sendRecallNotice(actor, batch);
    return batch;
  }

  /** Whatever their scan came to, any of them may have fitted the pack. */
  private async sendRecallNotice(actor: Actor, batch: Batch): Promise<void> {
    const mechanics = await findMechanicsOfBatch(actor.tx, batch.id);
    await this.notifications.notify(actor, {
      kind: 'batch_recalled',
      recordId: batch.id,
      subjectId: actor.id,
      label: batch.partNumber,
      to: mechanics.map(({id}) => id),
    });
  }
}
