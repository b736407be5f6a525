import {Module} from '@nestjs/common';
import {CommissionService} from './commission.service.ts';

@Module({providers: [CommissionService], exports: [CommissionService]})
export class CommissionModule {}
