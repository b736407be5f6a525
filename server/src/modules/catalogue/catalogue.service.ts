import type {Buyer, CatalogueFilters} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {found} from '../../platform/refusal.ts';
import {retailerFor} from '../trade/retailer.ts';
import {listCatalogue} from './catalogue.queries.ts';
import {findRegion} from './regions.queries.ts';

@Injectable()
export class CatalogueService {
  async list(actor: Actor, {retailerId, category, ...search}: CatalogueFilters) {
    const regionId = await this.regionOf(actor, retailerId);
    return listCatalogue(actor.tx, {regionId, category: category || undefined, ...search});
  }

  async version(actor: Actor, {retailerId}: Buyer) {
    const region = found(await findRegion(actor.tx, await this.regionOf(actor, retailerId)));
    return {regionId: region.id, version: String(region.catalogueVersion)};
  }

  private async regionOf(actor: Actor, retailerId: string | undefined): Promise<string> {
    const ownRegion = actor.role === 'retailer' && !retailerId ? actor.regionId : null;
    return ownRegion ?? (await retailerFor(actor, retailerId)).regionId;
  }
}
