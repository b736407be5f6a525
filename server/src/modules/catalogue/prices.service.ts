import type {NewPrice, Price, PriceFilters, PriceKey} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {AuditService} from '../audit/audit.service.ts';
import {lockCatalogue} from './catalogue-lock.ts';
import {deletePrice, listPrices, upsertPrices} from './prices.queries.ts';
import {raiseCatalogueVersion} from './regions.queries.ts';

@Injectable()
export class PricesService {
  constructor(
    private readonly clock: Clock,
    private readonly audit: AuditService,
  ) {}

  list({tx}: Actor, filters: PriceFilters) {
    return listPrices(tx, filters);
  }

  async set(actor: Actor, price: NewPrice): Promise<Price> {
    const {updatedAt} = await this.setMany(actor, [price]);
    await this.audit.record(actor, 'update', 'price', price.productId, price);
    return {...price, updatedAt};
  }

  /** The caller writes the audit row. */
  async setMany({tx}: Actor, prices: NewPrice[]) {
    await lockCatalogue(tx);
    const updatedAt = this.clock.now();
    await upsertPrices(
      tx,
      prices.map(price => ({...price, updatedAt})),
    );
    await raiseCatalogueVersion(tx, [...new Set(prices.map(({regionId}) => regionId))]);
    return {updatedAt};
  }

  async withdraw(actor: Actor, key: PriceKey) {
    await lockCatalogue(actor.tx);
    const {rowCount} = await deletePrice(actor.tx, key);
    if (rowCount) {
      await raiseCatalogueVersion(actor.tx, [key.regionId]);
      await this.audit.record(actor, 'withdraw', 'price', key.productId, key);
    }
    return {};
  }
}
