import {errors, type ErrorCode, type Problem} from '@brakeline/contract';
import {isFailure} from '../utils/failure';
import {i18n} from './i18n';

const isErrorCode = (code: string): code is ErrorCode => code in errors;

/** Says in the user's language why a call failed. */
export function failureText(error: unknown): string {
  if (!isFailure(error)) return i18n.t('common.failures.unexpected');
  const {code, message, details} = error;
  if (isErrorCode(code)) return i18n.t(`errors.${code}`, {replace: details});
  if (code === 'offline' || code === 'timeout' || code === 'not_saved') {
    return i18n.t(`common.failures.${code}`);
  }
  // A newer server may refuse for a reason that this version has no words for.
  return message;
}

export const problemText = ({code, params}: Problem): string =>
  i18n.t(`problems.${code}`, {replace: params});
