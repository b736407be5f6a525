import {fileURLToPath} from 'node:url';
import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';

export const DESK_FOLDER = fileURLToPath(new URL('../../../../app/dist/desk', import.meta.url));

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  // react-native-web writes its style sheet at run time.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "font-src 'self'",
  // Picked and queued photos are read back from their own URLs.
  "connect-src 'self' blob: data:",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** Serves a browser build of the app. Every address but an asset's is one of its screens. */
export async function serveBrowserApp(
  fastify: FastifyInstance,
  prefix: string,
  folder: string,
): Promise<void> {
  await fastify.register(
    async scope => {
      await scope.register(fastifyStatic, {root: folder, serve: false, suppressWarning: true});
      scope.get<{Params: {name: string}}>('/assets/:name', ({params}, reply) =>
        // An asset's name holds a hash of its content.
        reply.sendFile(`assets/${params.name}`, {maxAge: '1y', immutable: true}),
      );
      scope.get('/*', (_request, reply) =>
        reply.header('content-security-policy', CONTENT_SECURITY_POLICY).sendFile('index.html'),
      );
      scope.get('', {prefixTrailingSlash: 'no-slash'}, (_request, reply) =>
        reply.redirect(`${prefix}/`),
      );
    },
    {prefix},
  );
}
