import type {ActiveFilters, NewProduct, Product, ProductChanges} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {changedFields} from '../../platform/changed-fields.ts';
import {once} from '../../platform/idempotency.ts';
import {found} from '../../platform/refusal.ts';
import {AuditService} from '../audit/audit.service.ts';
import {MediaService} from '../media/media.service.ts';
import {lockCatalogue} from './catalogue-lock.ts';
import {
  findProduct,
  insertProduct,
  listProducts,
  type ProductText,
  updateProduct,
  upsertProducts,
} from './products.queries.ts';
import {raiseCatalogueVersion} from './regions.queries.ts';

@Injectable()
export class ProductsService {
  constructor(
    private readonly audit: AuditService,
    private readonly media: MediaService,
  ) {}

  list({tx}: Actor, filters: ActiveFilters) {
    return listProducts(tx, filters);
  }

  async get({tx}: Actor, id: string): Promise<Product> {
    return found(await findProduct(tx, id));
  }

  async create(actor: Actor, product: NewProduct): Promise<Product> {
    const productId = await once(actor, 'product', product, async id => {
      await this.media.attach(actor, [product.imageUrl]);
      await insertProduct(actor.tx, {...product, id});
      await this.audit.record(actor, 'create', 'product', id, product);
    });
    return this.get(actor, productId);
  }

  async update(actor: Actor, {id, ...asked}: ProductChanges): Promise<Product> {
    await lockCatalogue(actor.tx);
    const changes = changedFields(await this.get(actor, id), asked);
    await this.media.attach(actor, [changes.imageUrl]);
    await updateProduct(actor.tx, {...changes, id});
    await raiseCatalogueVersion(actor.tx);
    await this.audit.record(actor, 'update', 'product', id, changes);
    return this.get(actor, id);
  }

  /** Creates or rewords many products at once, by id. The caller writes the audit row. */
  async saveMany({tx}: Actor, products: ProductText[]): Promise<void> {
    if (products.length === 0) return;
    await lockCatalogue(tx);
    await upsertProducts(tx, products);
    await raiseCatalogueVersion(tx);
  }
}
