import {randomUUID} from 'node:crypto';
import {limits} from '@brakeline/contract';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import type {LoggerService} from '@nestjs/common';
import {FastifyAdapter} from '@nestjs/platform-fastify';
import {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  LogController,
} from 'fastify';
import {withoutQuery} from '../../database/errors.ts';
import type {Settings} from '../settings.ts';
import {sendError} from './error.filter.ts';

/** Fastify with its limits, security headers, compression and request log. */
export async function createHttpServer(settings: Settings): Promise<FastifyAdapter> {
  const adapter = new FastifyAdapter({
    bodyLimit: limits.jsonBytes,
    trustProxy: settings.TRUST_PROXY,
    logger: {level: settings.LOG_LEVEL},
    // Fastify's own lines hold the whole address, with its search text and link tokens.
    logController: new LogController({disableRequestLogging: true}),
    genReqId: () => randomUUID(),
    frameworkErrors: (error: Error, _request: unknown, reply: FastifyReply) =>
      sendError(error, reply),
  });
  const fastify = adapter.getInstance<FastifyInstance>();

  await fastify.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {defaultSrc: ["'none'"], frameAncestors: ["'none'"]},
    },
  });
  await fastify.register(compress, {encodings: ['br', 'gzip'], globalDecompression: false});
  await fastify.register(multipart);

  fastify.addHook('onRequest', (request, reply, done) => {
    reply.headers({'x-request-id': request.id, 'cache-control': 'no-store'});
    done();
  });
  fastify.addHook('onResponse', ({log, method, routeOptions}, {statusCode, elapsedTime}, done) => {
    log.info({method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime)});
    done();
  });
  return adapter;
}

/** Sends Nest's warnings and errors to the request log. */
export const nestLogger = (log: FastifyBaseLogger): LoggerService => ({
  log: (message: unknown) => log.debug(message),
  warn: (message: unknown) => log.warn(message),
  error: (message: unknown) => log.error(withoutQuery(message)),
});
