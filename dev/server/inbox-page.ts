import type {FastifyInstance} from 'fastify';
import {testLogins} from '../demo/logins.ts';
import type {Inbox} from './inbox.ts';
import {sendPage, table} from './page.ts';

export function serveInbox(fastify: FastifyInstance, {messages}: Inbox): void {
  fastify.get('/dev/', (_request, reply) => {
    const latest = messages
      .slice(0, 8)
      .map(({at, to, text}) => [new Date(at).toLocaleTimeString(), to, text]);
    const logins = Object.entries(testLogins).map(([role, {phone, email}]) => [role, phone, email]);
    return sendPage(
      reply.header('refresh', 3),
      'Inbox',
      `${latest.length > 0 ? table(['Time', 'To', 'Message'], latest) : '<p>Sign-in codes arrive here.'}
      <h2>Test logins</h2>${table(['Role', 'Phone', 'E-mail'], logins)}`,
    );
  });

  fastify.get<{Params: {to: string}}>('/dev/inbox/:to', ({params}) =>
    messages.filter(({to}) => to === params.to),
  );
}
