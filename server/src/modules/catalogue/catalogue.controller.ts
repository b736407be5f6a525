import {type Buyer, type CatalogueFilters, catalogueRoutes} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Allow, CurrentActor, Input, Serves} from '../../platform/http/decorators.ts';
import {CatalogueService} from './catalogue.service.ts';

@Controller()
export class CatalogueController {
  constructor(private readonly catalogue: CatalogueService) {}

  @Serves(catalogueRoutes.list)
  @Allow('admin', 'salesman', 'retailer')
  list(@CurrentActor() actor: Actor, @Input() filters: CatalogueFilters) {
    return this.catalogue.list(actor, filters);
  }

  @Serves(catalogueRoutes.version)
  @Allow('admin', 'salesman', 'retailer')
  version(@CurrentActor() actor: Actor, @Input() buyer: Buyer) {
    return this.catalogue.version(actor, buyer);
  }
}
