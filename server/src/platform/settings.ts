import {IANAZone} from 'luxon';
import * as z from 'zod';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

const address = (protocol: RegExp, example: string) =>
  z.url({protocol, abort: true, error: `must be an address such as ${example}`});

const holding = (slot: string) => z.includes(slot, `must hold ${slot}`);

const databaseUrl = z
  .string('is not set')
  .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user@host/brakeline')
  // They would replace the pool's own, which make each connection start without any grant.
  .refine(url => !/[?&]options=/.test(url), 'must not hold `options`');

const environment = z
  .object({
    DATABASE_URL: databaseUrl,
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
    PUBLIC_URL: address(/^https?$/, 'https://brakeline.example.com')
      .refine(
        url => url.startsWith('https:') || LOOPBACK_HOSTS.includes(new URL(url).hostname),
        'must be https, unless it is a loopback address',
      )
      .transform(url => url.replace(/\/$/, '')),
    TRUST_PROXY: z
      .string()
      .transform(list => list.split(',').map(proxy => proxy.trim()))
      .pipe(
        z.array(
          z.union(
            [
              z.ipv4(),
              z.ipv6(),
              z.cidrv4(),
              z.cidrv6(),
              z.enum(['loopback', 'linklocal', 'uniquelocal']),
            ],
            'must list addresses, ranges or "loopback"',
          ),
        ),
      )
      .optional(),
    AUTH_SECRET: z.string('is not set').min(32, 'must have at least 32 characters'),
    MEDIA_DIR: z.string('is not set'),
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
    MAIL_FROM: z.string().optional(),
    SMS_GATEWAY_URL: address(/^https?$/, 'https://sms.example.com/send?to={to}&text={text}')
      .check(holding('{to}'), holding('{text}'))
      .optional(),
    SMS_TEMPLATE: z.string().check(holding('{code}')).optional(),
    TIME_ZONE: z
      .string()
      .refine(zone => IANAZone.isValidZone(zone), 'must be a zone such as Asia/Kolkata')
      .default('Asia/Kolkata'),
    LOG_LEVEL: z
      .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
      .default('info'),
  })
  .refine(env => !env.SMTP_URL || env.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'is needed with SMTP_URL',
  });

export type Settings = z.output<typeof environment>;
export const SETTINGS = Symbol('Settings');

type Environment = Record<string, string | undefined>;

/** A mistake that the operator can mend, shown without a stack trace. */
export class SetupError extends Error {}

function read<Schema extends z.ZodType>(schema: Schema, env: Environment): z.output<Schema> {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  throw new SetupError(
    result.error.issues.map(({path, message}) => `${String(path[0])} ${message}.`).join('\n'),
  );
}

export const readSettings = (env: Environment) => read(environment, env);

export const readDatabaseUrl = (env: Environment) =>
  read(z.object({DATABASE_URL: databaseUrl}), env).DATABASE_URL;
