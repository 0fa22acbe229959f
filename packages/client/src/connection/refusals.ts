import { ERROR_STATUS, isRefusal, Refusal, type ErrorCode } from '@bulkhead/protocol/errors';
import { Unreachable } from '../errors.ts';

export const SESSION_END_CODES = [
  'unauthenticated',
  'account_suspended',
  'account_removed',
  'device_revoked',
] as const;
export type SessionEndCode = (typeof SESSION_END_CODES)[number];

export const sessionEndOf = (error: unknown): SessionEndCode | undefined =>
  SESSION_END_CODES.find((code) => isRefusal(error, code));

/** A code from a newer server still reads as a refusal. */
export function refusalFrom(body: {
  code: string;
  message: string;
  details?: Record<string, unknown>;
}): Refusal {
  const code = Object.hasOwn(ERROR_STATUS, body.code) ? (body.code as ErrorCode) : 'internal';
  return new Refusal(code, body.message, body.details);
}

/** Whether the same request is worth making again later, unchanged and unasked. */
export const isPassing = (error: unknown): boolean =>
  error instanceof Unreachable ||
  isRefusal(error, 'rate_limited', 'unavailable', 'internal', ...SESSION_END_CODES);
