import {randomUUID} from 'node:crypto';
import {limits} from '@brakeline/contract';
import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import {FastifyAdapter} from '@nestjs/platform-fastify';
import type {FastifyInstance, FastifyReply} from 'fastify';
import type {Settings} from '../settings.ts';
import {drain} from './drain.ts';
import {sendError} from './error.filter.ts';
import {logOptions} from './log.ts';

const STANDING_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  'cross-origin-opener-policy': 'same-origin',
  'cross-origin-resource-policy': 'same-origin',
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

/** Fastify with its limits, security headers, compression and request log. */
export async function createHttpServer(settings: Settings): Promise<FastifyAdapter> {
  const adapter = new FastifyAdapter({
    bodyLimit: limits.jsonBytes,
    trustProxy: settings.TRUST_PROXY,
    ...logOptions(settings.LOG_LEVEL),
    genReqId: () => randomUUID(),
    frameworkErrors: (error: Error, _request: unknown, reply: FastifyReply) =>
      sendError(error, reply),
  });
  const fastify = adapter.getInstance<FastifyInstance>();

  await fastify.register(compress, {encodings: ['br', 'gzip'], globalDecompression: false});
  await fastify.register(multipart);

  fastify.addHook('onRequest', (request, reply, done) => {
    reply.headers(STANDING_HEADERS).header('x-request-id', request.id);
    done();
  });
  fastify.addHook('onResponse', ({log, method, routeOptions}, {statusCode, elapsedTime}, done) => {
    log.info({method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime)});
    done();
  });
  fastify.addHook('preClose', async () => drain(fastify.server));
  return adapter;
}
