import {Module} from '@nestjs/common';
import {AuditModule} from './modules/audit/audit.module.ts';
import {AuthModule} from './modules/auth/auth.module.ts';
import {CatalogueModule} from './modules/catalogue/catalogue.module.ts';
import {ClaimsModule} from './modules/claims/claims.module.ts';
import {CollectionsModule} from './modules/collections/collections.module.ts';
import {CommissionModule} from './modules/commission/commission.module.ts';
import {DashboardModule} from './modules/dashboard/dashboard.module.ts';
import {DeletionsModule} from './modules/deletions/deletions.module.ts';
import {ExportsModule} from './modules/exports/exports.module.ts';
import {ImportsModule} from './modules/imports/imports.module.ts';
import {LedgerModule} from './modules/ledger/ledger.module.ts';
import {MediaModule} from './modules/media/media.module.ts';
import {NewsModule} from './modules/news/news.module.ts';
import {NotificationsModule} from './modules/notifications/notifications.module.ts';
import {OrdersModule} from './modules/orders/orders.module.ts';
import {PointsModule} from './modules/points/points.module.ts';
import {ScansModule} from './modules/scans/scans.module.ts';
import {SystemModule} from './modules/system/system.module.ts';
import {UsersModule} from './modules/users/users.module.ts';

@Module({
  imports: [
    AuditModule,
    AuthModule,
    CatalogueModule,
    ClaimsModule,
    CollectionsModule,
    CommissionModule,
    DashboardModule,
    DeletionsModule,
    ExportsModule,
    ImportsModule,
    LedgerModule,
    MediaModule,
    NewsModule,
    NotificationsModule,
    OrdersModule,
    PointsModule,
    ScansModule,
    SystemModule,
    UsersModule,
  ],
})
export class AppModule {}
