import {Module} from '@nestjs/common';
import {AuditModule} from '../audit/audit.module.ts';
import {DeletionsController} from './deletions.controller.ts';
import {DeletionsService} from './deletions.service.ts';

@Module({imports: [AuditModule], controllers: [DeletionsController], providers: [DeletionsService]})
export class DeletionsModule {}
