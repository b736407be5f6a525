import {formatPackCode} from '@brakeline/contract';
import type {NestFastifyApplication} from '@nestjs/platform-fastify';
import {and, eq, isNotNull, isNull, type SQL} from 'drizzle-orm';
import type {FastifyInstance} from 'fastify';
import QRCode from 'qrcode';
import {Database} from '../../server/src/database/database.ts';
import {qrBatches, qrCodes} from '../../server/src/database/schema/index.ts';
import {forgedCode} from '../demo/scans.ts';
import {sendPage} from './page.ts';

async function drawLabel({code}: {code: string}): Promise<string> {
  const picture = await QRCode.toString(code, {type: 'svg', errorCorrectionLevel: 'Q', width: 200});
  return `<figure style="display: inline-block; margin: 0 2rem 1rem 0; text-align: center">
    ${picture}<figcaption><code style="user-select: all">${formatPackCode(code)}</code></figure>`;
}

const drawSection = async ([title, labels]: [string, {code: string}[]]) =>
  `<h2>${title}</h2>${(await Promise.all(labels.map(drawLabel))).join('') || '<p>None at present.'}`;

export function serveLabels(server: NestFastifyApplication): void {
  const find = (count: number, ...conditions: SQL[]) =>
    server
      .get(Database)
      .owner.select({code: qrCodes.code})
      .from(qrCodes)
      .innerJoin(qrBatches, eq(qrBatches.id, qrCodes.batchId))
      .where(and(...conditions))
      .orderBy(qrCodes.serial, qrBatches.number)
      .limit(count);
  const onSale = eq(qrBatches.status, 'active');

  const fastify: FastifyInstance = server.getHttpAdapter().getInstance();
  fastify.get('/dev/labels', async (_request, reply) => {
    const sections = Object.entries({
      Fresh: await find(3, onSale, isNull(qrCodes.scannedBy)),
      'Already scanned': await find(1, onSale, isNotNull(qrCodes.scannedBy)),
      Recalled: await find(1, eq(qrBatches.status, 'recalled')),
      Unknown: [{code: forgedCode()}],
    });
    return sendPage(
      reply,
      'Labels',
      `<p>Sign in as the mechanic, then scan a label or type its code. Reload for fresh ones.
      ${(await Promise.all(sections.map(drawSection))).join('')}`,
    );
  });
}
