import {
  type ActiveFilters,
  type ById,
  type NewProduct,
  type ProductChanges,
  productRoutes,
} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Allow, CurrentActor, Input, Serves} from '../../platform/http/decorators.ts';
import {ProductsService} from './products.service.ts';

@Controller()
export class ProductsController {
  constructor(private readonly products: ProductsService) {}

  @Serves(productRoutes.list)
  @Allow('admin')
  list(@CurrentActor() actor: Actor, @Input() filters: ActiveFilters) {
    return this.products.list(actor, filters);
  }

  @Serves(productRoutes.get)
  @Allow('admin')
  get(@CurrentActor() actor: Actor, @Input() {id}: ById) {
    return this.products.get(actor, id);
  }

  @Serves(productRoutes.create)
  @Allow('admin')
  create(@CurrentActor() actor: Actor, @Input() product: NewProduct) {
    return this.products.create(actor, product);
  }

  @Serves(productRoutes.update)
  @Allow('admin')
  update(@CurrentActor() actor: Actor, @Input() changes: ProductChanges) {
    return this.products.update(actor, changes);
  }
}
