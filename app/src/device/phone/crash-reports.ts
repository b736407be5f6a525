import * as Sentry from '@sentry/react-native';
import type {CrashReports} from '../device';

/** What an error's message may quote from a user or a reply. */
const personalText = [
  /\{.*/gs, // a JSON body
  /\b[A-Z\d]{4}([ -]?[A-Z\d]{4}){3}\b/g, // a pack code
];
/** Phones, sign-in codes, amounts, e-mail addresses, URLs with a query, and tokens. */
const personalWord = /[\d०-९@?]|[\w-]{32}/;
const MESSAGE_LENGTH = 500;

const redact = (message: string) =>
  personalText
    .reduce((text, pattern) => text.replace(pattern, '…'), message)
    .replace(/\S+/g, word => (personalWord.test(word) ? '…' : word))
    .slice(0, MESSAGE_LENGTH);

function withoutPersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const {breadcrumbs, request, extra, user, contexts, message, exception, ...rest} = event;
  return {
    ...rest,
    user: {id: user?.id},
    // The rest of `device` may hold the name that its owner gave it.
    contexts: {app: contexts?.app, os: contexts?.os, device: {model: contexts?.device?.model}},
    message: message && redact(message),
    exception: exception && {
      values: exception.values?.map(thrown => ({...thrown, value: redact(thrown.value ?? '')})),
    },
  };
}

export function startCrashReports(dsn: string): CrashReports {
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold URLs and log lines, and a native crash would send them past `beforeSend`.
    maxBreadcrumbs: 0,
    beforeSend: withoutPersonalData,
  });
  return {
    identify(user) {
      Sentry.setUser(user && {id: user.id});
      Sentry.setTag('role', user?.role);
    },
    reportError(error) {
      Sentry.captureException(error);
    },
    reportFailedCall({method, path, status}) {
      const outcome = String(status ?? 'none');
      Sentry.captureMessage(`${method} ${path} failed`, {
        level: 'warning',
        tags: {status: outcome},
        fingerprint: [method, path, outcome],
      });
    },
  };
}
