/** Every refusal has a code, which maps to one HTTP status. Clients act on the code alone. */
import { ACCOUNT_ERRORS } from './errors/accounts.ts';
import { ADMIN_ERRORS } from './errors/admin.ts';
import { CALL_ERRORS } from './errors/calls.ts';
import { FILE_ERRORS } from './errors/files.ts';
import { MESSAGE_ERRORS } from './errors/messages.ts';

export const ERROR_STATUS = {
  invalid_request: 400,
  unsupported_version: 400,
  /** No token, or one that has been voided. The app returns to Sign-in. */
  unauthenticated: 401,
  /** The same answer for a thing that is out of reach and a thing that does not exist. */
  forbidden: 403,
  /** Signs the member out and keeps the device's keys. */
  account_suspended: 403,
  /** The device wipes itself. */
  account_removed: 403,
  /** The device wipes itself. */
  device_revoked: 403,
  not_found: 404,
  too_large: 413,
  /** `details.retryAfterMs` says when to try again. */
  rate_limited: 429,
  internal: 500,
  /** Nothing was stored. The same request may succeed later. */
  unavailable: 503,
  storage_full: 507,
  ...ACCOUNT_ERRORS,
  ...MESSAGE_ERRORS,
  ...ADMIN_ERRORS,
  ...CALL_ERRORS,
  ...FILE_ERRORS,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** The body of a refusing HTTP reply, and the fields of a `refusal` frame. */
export interface RefusalBody {
  code: ErrorCode;
  message: string;
  details?: Record<string, unknown>;
}

/** Thrown by the server to refuse, and by the client when it was refused. Holds no secrets. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly details: Record<string, unknown> | undefined;

  constructor(code: ErrorCode, message: string = code, details?: Record<string, unknown>) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.details = details;
  }
}

export const isRefusal = (error: unknown, ...codes: ErrorCode[]): error is Refusal =>
  error instanceof Refusal && (codes.length === 0 || codes.includes(error.code));
