import {Module} from '@nestjs/common';
import {DiscoveryModule} from '@nestjs/core';
import {OpenApiService} from './open-api.service.ts';
import {SystemController} from './system.controller.ts';
import {SystemService} from './system.service.ts';

@Module({
  imports: [DiscoveryModule],
  controllers: [SystemController],
  providers: [SystemService, OpenApiService],
})
export class SystemModule {}
