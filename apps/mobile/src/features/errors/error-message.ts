import { MutationError } from '@spineout/logic';
import type { TFunction } from 'i18next';
import { ApiError } from '@/api/api-error';
import { en } from '@/i18n/en';

type ErrorCode = keyof typeof en.errors;

function isKnownErrorCode(code: string): code is ErrorCode {
  return code in en.errors;
}

/** Translates an error code of the server or of a handler into the user's words. */
export function getErrorCodeMessage(t: TFunction, code: string): string {
  return t(isKnownErrorCode(code) ? `errors.${code}` : 'errors.unexpected');
}

export function getErrorMessage(t: TFunction, error: unknown): string {
  const hasCode = error instanceof ApiError || error instanceof MutationError;
  return getErrorCodeMessage(t, hasCode ? error.code : 'unexpected');
}
