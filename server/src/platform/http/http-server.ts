import {randomUUID} from 'node:crypto';
import {limits} from '@brakeline/contract';
import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import {FastifyAdapter} from '@nestjs/platform-fastify';
import type {FastifyInstance, FastifyReply} from 'fastify';
import helmet from 'helmet';
import type {Settings} from '../settings.ts';
import {drain} from './drain.ts';
import {sendError} from './error.filter.ts';
import {logOptions} from './log.ts';

// Fastify's plugin for Helmet would build this anew for each request.
const addSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {defaultSrc: ["'none'"], frameAncestors: ["'none'"]},
  },
});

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
    reply.headers({'x-request-id': request.id, 'cache-control': 'no-store'});
    addSecurityHeaders(request.raw, reply.raw, () => done());
  });
  fastify.addHook('onResponse', ({log, method, routeOptions}, {statusCode, elapsedTime}, done) => {
    log.info({method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime)});
    done();
  });
  fastify.addHook('preClose', async () => drain(fastify.server));
  return adapter;
}
