import 'reflect-metadata';
import {NestFactory} from '@nestjs/core';
import type {NestFastifyApplication} from '@nestjs/platform-fastify';
import type {FastifyInstance} from 'fastify';
import {AppModule} from './app.module.ts';
import {DESK_FOLDER, serveBrowserApp} from './platform/http/desk.ts';
import {createHttpServer} from './platform/http/http-server.ts';
import {nestLogger} from './platform/http/log.ts';
import {PlatformModule, type Surroundings} from './platform/platform.module.ts';

/** The whole server, ready to listen. */
export async function createServer(surroundings: Surroundings): Promise<NestFastifyApplication> {
  const adapter = await createHttpServer(surroundings.settings);
  const fastify = adapter.getInstance<FastifyInstance>();
  await serveBrowserApp(fastify, '/desk', DESK_FOLDER);
  return NestFactory.create<NestFastifyApplication>(
    {module: AppModule, imports: [PlatformModule.with(surroundings)]},
    adapter,
    // Fastify reads JSON itself; Nest's parsers would add form bodies, which no route takes.
    {logger: nestLogger(fastify.log), bodyParser: false, abortOnError: false},
  );
}
