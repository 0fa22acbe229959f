import { isRefusal } from '@bulkhead/protocol/errors';
import { t } from '../translations';
import { errors } from '../translations/en/errors';

/** A failure that the app has already put into words. */
export class Problem extends Error {}

export const isOffline = (error: unknown): boolean => isRefusal(error, 'no_connection');

export const describeCode = (code: string): string =>
  t(`errors.${code in errors ? (code as keyof typeof errors) : 'unknown'}`);

/** Words anything that was thrown. A server's own message is never shown. */
export function describeError(error: unknown): string {
  if (error instanceof Problem) return error.message;
  if (isOffline(error)) return t('common.noConnection');
  return describeCode(isRefusal(error) ? error.code : 'unknown');
}
