import {check, hasJsonBody, type Route} from '@brakeline/contract';
import type {FastifyRequest} from 'fastify';
import {invalidInput, Refusal} from '../refusal.ts';

export const tooLarge = (limitBytes: number) =>
  new Refusal('too_large', {megabytes: limitBytes / 1024 / 1024});

export function readInput(request: FastifyRequest, route: Route): unknown {
  const fields = (hasJsonBody(route) ? request.body : request.query) ?? {};
  if (typeof fields !== 'object' || Array.isArray(fields)) throw new Refusal('unreadable_request');
  const {value, problems} = check(route.input, Object.assign({}, fields, request.params));
  if (problems) throw invalidInput(problems);
  return value;
}

const MULTIPART_FRAMING_BYTES = 16 * 1024;

export async function readUpload(request: FastifyRequest, maxBytes: number): Promise<Buffer> {
  if (Number(request.headers['content-length']) > maxBytes + MULTIPART_FRAMING_BYTES)
    throw tooLarge(maxBytes);
  try {
    const part = await request.file({
      limits: {fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024},
    });
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError)
      throw tooLarge(maxBytes);
  }
  throw invalidInput([{field: 'file', code: 'required'}]);
}
