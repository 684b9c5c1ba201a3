import { RefusalError } from '@baton/core/errors';
import { i18n } from './i18n';

/** The user-facing message for a failed request. */
export function getErrorMessage(error: unknown): string {
  return error instanceof RefusalError ? error.message : i18n.t('common.connectionError');
}
