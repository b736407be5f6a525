import type {FastifyReply} from 'fastify';

export const escapeHtml = (text: string) =>
  text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);

const STYLE = `
  body {font: 16px/1.5 system-ui; max-width: 46rem; margin: auto; padding: 1rem; background: #f8fafc; color: #0f172a}
  nav {display: flex; gap: 1.25rem}
  a {color: #4f46e5; font-weight: 600}
  table {width: 100%; border-collapse: collapse; background: white}
  td, th {padding: .5rem .75rem; border: 1px solid #dbeafe; text-align: left}`;

/** Sends one of the pages under /dev/. `body` is HTML. */
export function sendPage(reply: FastifyReply, title: string, body: string): FastifyReply {
  return reply.type('text/html; charset=utf-8').removeHeader('content-security-policy')
    .send(`<!doctype html>
    <html lang="en">
    <meta name="viewport" content="width=device-width">
    <title>${title} · Brakeline development</title>
    <style>${STYLE}</style>
    <nav>
      <a href="/app/" target="_blank">Open the app</a>
      <a href="/dev/">Inbox</a>
      <a href="/dev/labels">Labels</a>
      <a href="/dev/push">Push</a>
    </nav>
    <h1>${title}</h1>
    ${body}`);
}

export const table = (headings: string[], rows: string[][]) =>
  `<table><tr>${headings.map(heading => `<th>${heading}`).join('')}
  ${rows.map(cells => `<tr>${cells.map(cell => `<td>${escapeHtml(cell)}`).join('')}`).join('')}</table>`;
