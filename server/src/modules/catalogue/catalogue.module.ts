import {Module} from '@nestjs/common';
import {AuditModule} from '../audit/audit.module.ts';
import {MediaModule} from '../media/media.module.ts';
import {CatalogueController} from './catalogue.controller.ts';
import {CatalogueService} from './catalogue.service.ts';
import {PricesController} from './prices.controller.ts';
import {PricesService} from './prices.service.ts';
import {ProductsController} from './products.controller.ts';
import {ProductsService} from './products.service.ts';
import {RegionsController} from './regions.controller.ts';
import {RegionsService} from './regions.service.ts';

@Module({
  imports: [AuditModule, MediaModule],
  controllers: [CatalogueController, PricesController, ProductsController, RegionsController],
  providers: [CatalogueService, PricesService, ProductsService, RegionsService],
  exports: [PricesService, ProductsService],
})
export class CatalogueModule {}
