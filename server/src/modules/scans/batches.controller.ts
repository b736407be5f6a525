import {
  type BatchDownload,
  type BatchFilters,
  batchRoutes,
  type BatchStatusChange,
  type ById,
  type NewBatch,
} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
import type {Actor, Caller} from '../../platform/actor.ts';
import {Allow, CurrentActor, CurrentCaller, Input, Serves} from '../../platform/http/decorators.ts';
import {BatchFilesService} from './batch-files.service.ts';
import {BatchesService} from './batches.service.ts';

@Controller()
export class BatchesController {
  constructor(
    private readonly batches: BatchesService,
    private readonly files: BatchFilesService,
  ) {}

  @Serves(batchRoutes.list)
  @Allow('admin')
  list(@CurrentActor() actor: Actor, @Input() filters: BatchFilters) {
    return this.batches.list(actor, filters);
  }

  @Serves(batchRoutes.get)
  @Allow('admin')
  get(@CurrentActor() actor: Actor, @Input() {id}: ById) {
    return this.batches.get(actor, id);
  }

  @Serves(batchRoutes.create)
  @Allow('admin')
  create(@CurrentActor() actor: Actor, @Input() batch: NewBatch) {
    return this.batches.create(actor, batch);
  }

  @Serves(batchRoutes.changeStatus)
  @Allow('admin')
  changeStatus(@CurrentActor() actor: Actor, @Input() change: BatchStatusChange) {
    return this.batches.changeStatus(actor, change);
  }

  @Serves(batchRoutes.codes)
  @Allow('admin')
  codes(@CurrentCaller() caller: Caller, @Input() wanted: BatchDownload) {
    return this.files.download(caller, 'csv', wanted);
  }

  @Serves(batchRoutes.labels)
  @Allow('admin')
  labels(@CurrentCaller() caller: Caller, @Input() wanted: BatchDownload) {
    return this.files.download(caller, 'pdf', wanted);
  }
}
