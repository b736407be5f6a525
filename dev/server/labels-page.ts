import type {NestFastifyApplication} from '@nestjs/platform-fastify';

export function serveLabels(_server: NestFastifyApplication): void {}
