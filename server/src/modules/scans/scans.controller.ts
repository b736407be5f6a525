import {type NewScan, type ScanFilters, scanRoutes} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Allow, CurrentActor, Input, Serves} from '../../platform/http/decorators.ts';
import {ScanningService} from './scanning.service.ts';
import {ScansService} from './scans.service.ts';

@Controller()
export class ScansController {
  constructor(
    private readonly scans: ScansService,
    private readonly scanning: ScanningService,
  ) {}

  @Serves(scanRoutes.list)
  @Allow('admin', 'mechanic')
  list(@CurrentActor() actor: Actor, @Input() filters: ScanFilters) {
    return this.scans.list(actor, filters);
  }

  @Serves(scanRoutes.today)
  @Allow('mechanic')
  today(@CurrentActor() actor: Actor) {
    return this.scans.today(actor);
  }

  @Serves(scanRoutes.record)
  @Allow('mechanic')
  record(@CurrentActor() actor: Actor, @Input() scan: NewScan) {
    return this.scanning.record(actor, scan);
  }
}
