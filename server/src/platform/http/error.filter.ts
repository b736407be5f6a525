import {type ErrorBody, type ErrorCode, errors, limits} from '@brakeline/contract';
import {type ArgumentsHost, Catch, type ExceptionFilter, HttpException} from '@nestjs/common';
import type {FastifyReply} from 'fastify';
import {DatabaseUnavailable, postgresError} from '../../database/errors.ts';
import {Refusal} from '../refusal.ts';
import {tooLarge} from './request-input.ts';

const FOREIGN_KEY_VIOLATION = '23503';
/** A lost connection, a deadlock, exhausted resources or a shutdown: all worth another try. */
const PASSING_FAULT = /^(08|40|53|57)/;

const isErrorCode = (name = ''): name is ErrorCode => Object.hasOwn(errors, name);

/** The status of an error that Nest or Fastify raised before any handler ran. */
const frameworkStatus = (error: unknown) =>
  error instanceof HttpException
    ? error.getStatus()
    : Number(Reflect.get(Object(error), 'statusCode'));

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;

  const {code = '', constraint} = postgresError(error) ?? {};
  // A constraint that users can run into is named after the refusal that it stands for.
  if (constraint && isErrorCode(constraint)) return new Refusal(constraint);
  if (code === FOREIGN_KEY_VIOLATION) return new Refusal('not_found');

  const status = frameworkStatus(error);
  if (status === 404) return new Refusal('not_found');
  if (status === 413) return tooLarge(limits.jsonBytes);
  if (status < 500) return new Refusal('unreadable_request');

  const passing = error instanceof DatabaseUnavailable || PASSING_FAULT.test(code);
  return new Refusal(passing ? 'unavailable' : 'server_error', undefined, {cause: error});
}

export function sendError(error: unknown, reply: FastifyReply): void {
  const {status, code, message, details, cause} = toRefusal(error);
  if (cause) reply.log.error({err: cause}, code);
  if (details && 'retryAfter' in details) reply.header('retry-after', details.retryAfter);
  // A download that fails before its first byte has already named its file.
  reply
    .removeHeader('content-disposition')
    .status(status)
    .headers({'content-type': 'application/json', 'cache-control': 'no-store'})
    .send({code, message, details} satisfies ErrorBody);
}

/** Gives every error the same shape, and hides the unexpected ones from the caller. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    sendError(error, host.switchToHttp().getResponse<FastifyReply>());
  }
}
