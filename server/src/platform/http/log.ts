import type {LoggerService} from '@nestjs/common';
import {
  type FastifyBaseLogger,
  type FastifyRequest,
  type FastifyServerOptions,
  LogController,
} from 'fastify';
import {destination} from 'pino';
import {postgresError, withoutQuery} from '../../database/errors.ts';
import type {Settings} from '../settings.ts';

/** The one class of PostgreSQL's errors whose message quotes a value. */
const DATA_EXCEPTION = '22';

/** The stack alone: an error's other fields can hold a query, or the values of a row. */
function stackOf(error: unknown): string {
  const fault = withoutQuery(error);
  if (!(fault instanceof Error && fault.stack)) return String(fault);
  const code = postgresError(fault)?.code;
  return code?.startsWith(DATA_EXCEPTION)
    ? fault.stack.replace(fault.message, `data exception ${code}`)
    : fault.stack;
}

/** Leaves out Fastify's own lines, which hold the whole address with its search text and link. */
class RequestLog extends LogController {
  constructor() {
    super({disableRequestLogging: true});
  }

  override streamError(err: NodeJS.ErrnoException, {log, routeOptions}: FastifyRequest): void {
    const callerLeft = err.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!callerLeft) log.error({err, route: routeOptions.url}, 'download_failed');
  }
}

// A write for each line would cost a twentieth of a request. What is held is flushed at exit too.
const stream = destination({sync: false, minLength: 8192, periodicFlush: 200});

export const logOptions = (level: Settings['LOG_LEVEL']) =>
  ({
    logController: new RequestLog(),
    logger: {
      level,
      stream,
      hooks: {
        // Plugins log errors too, so every error is cut down here and not where it is caught.
        logMethod(parts, write) {
          const [first, message = 'failed'] = parts;
          const {err, ...fields} = first instanceof Error ? {err: first} : Object(first);
          write.apply(this, err ? [{...fields, stack: stackOf(err)}, message] : parts);
        },
      },
    },
  }) satisfies FastifyServerOptions;

/** Sends Nest's warnings and errors to the same log. */
export const nestLogger = (log: FastifyBaseLogger): LoggerService => ({
  log: (message: unknown) => log.debug(message),
  warn: (message: unknown) => log.warn(message),
  error: (message: unknown) => log.error(message),
});
