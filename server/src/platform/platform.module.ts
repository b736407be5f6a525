import {type DynamicModule, Module} from '@nestjs/common';
import {APP_FILTER, APP_INTERCEPTOR} from '@nestjs/core';
import {Database} from '../database/database.ts';
import {Clock} from './clock.ts';
import {ErrorFilter} from './http/error.filter.ts';
import {Guard} from './http/guard.ts';
import {RouteInterceptor} from './http/route.interceptor.ts';
import {Jobs} from './jobs.ts';
import {MediaStore} from './media-store.ts';
import {Senders} from './senders.ts';
import {SETTINGS, type Settings} from './settings.ts';
import {Signer} from './signer.ts';

/** What an entry point hands the server. */
export interface Surroundings {
  settings: Settings;
  senders: Senders;
  clock?: Clock;
}

@Module({})
export class PlatformModule {
  static with({settings, senders, clock}: Surroundings): DynamicModule {
    const shared = [
      {provide: SETTINGS, useValue: settings},
      {provide: Senders, useValue: senders},
      {provide: Clock, useValue: clock ?? new Clock(settings.TIME_ZONE)},
      {provide: Database, useValue: new Database(settings.DATABASE_URL)},
      {provide: MediaStore, useValue: new MediaStore(settings.MEDIA_DIR)},
      {provide: Signer, useValue: new Signer(settings.AUTH_SECRET)},
      Jobs,
    ];
    return {
      module: PlatformModule,
      global: true,
      providers: [
        ...shared,
        Guard,
        {provide: APP_INTERCEPTOR, useClass: RouteInterceptor},
        {provide: APP_FILTER, useClass: ErrorFilter},
      ],
      exports: shared,
    };
  }
}
