import { ApiError } from '../services/apiError';
import { i18n } from './index';

export function translateErrorCode(code: string, params: Record<string, string> = {}): string {
  return i18n.t(`errors.${code}`, {
    replace: params,
    defaultValue: i18n.t('common.errors.unexpected'),
  });
}

/** Returns the user's message for any thrown value. */
export function describeError(error: unknown) {
  return error instanceof ApiError
    ? translateErrorCode(error.code, error.params)
    : translateErrorCode('unexpected');
}
