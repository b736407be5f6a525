import {Module} from '@nestjs/common';
import {AuditModule} from '../audit/audit.module.ts';
import {CatalogueModule} from '../catalogue/catalogue.module.ts';
import {LedgerModule} from '../ledger/ledger.module.ts';
import {UsersModule} from '../users/users.module.ts';
import {ImportsController} from './imports.controller.ts';
import {ImportsService} from './imports.service.ts';
import {BillsImporter} from './kinds/bills.importer.ts';
import {CatalogueImporter} from './kinds/catalogue.importer.ts';
import {OpeningDuesImporter} from './kinds/opening-dues.importer.ts';
import {UsersImporter} from './kinds/users.importer.ts';

@Module({
  imports: [AuditModule, CatalogueModule, LedgerModule, UsersModule],
  controllers: [ImportsController],
  providers: [ImportsService, BillsImporter, CatalogueImporter, OpeningDuesImporter, UsersImporter],
})
export class ImportsModule {}
