import { RefusalError } from '@baton/core/errors';
import { t } from 'i18next';

/** The user-facing message for a failed request. */
export function getErrorMessage(error: unknown): string {
  return error instanceof RefusalError ? error.message : t('common.connectionError');
}
