import { InsecureAddress, StoreFailure, Unreachable, UntrustedKeys } from '@bulkhead/client/errors';
import { isRefusal } from '@bulkhead/protocol/errors';
import { t } from '../translations';
import { errors } from '../translations/en/errors';

/** A failure that the app has already put into words. */
export class Problem extends Error {}

export const isOffline = (error: unknown): boolean => error instanceof Unreachable;

export const describeCode = (code: string): string =>
  t(`errors.${code in errors ? (code as keyof typeof errors) : 'unknown'}`);

/** Words anything that was thrown. A server's own message is never shown. */
export function describeError(error: unknown): string {
  if (error instanceof Problem) return error.message;
  if (isOffline(error)) return t('common.noConnection');
  if (error instanceof InsecureAddress) return t('errors.insecure_address');
  if (error instanceof UntrustedKeys) return t('errors.untrusted_keys');
  if (error instanceof StoreFailure) return t('errors.store_failure');
  return describeCode(isRefusal(error) ? error.code : 'unknown');
}
