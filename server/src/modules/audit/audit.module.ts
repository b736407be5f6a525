import {Module} from '@nestjs/common';
import {AuditTrailService} from './audit-trail.service.ts';
import {AuditController} from './audit.controller.ts';
import {AuditService} from './audit.service.ts';

@Module({
  controllers: [AuditController],
  providers: [AuditService, AuditTrailService],
  exports: [AuditService],
})
export class AuditModule {}
