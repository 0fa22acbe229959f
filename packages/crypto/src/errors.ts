export type CryptoErrorCode =
  /** Truncated, over-long or otherwise not an encoding that this package writes. */
  | 'malformed'
  | 'unknown_version'
  | 'too_large'
  | 'bad_signature'
  /** A public key that no honest device would have made. */
  | 'bad_key'
  | 'authentication_failed'
  // Signed lists.
  /** Signed for another workspace, person or chat. */
  | 'wrong_context'
  /** Ends before the pinned head. */
  | 'rollback'
  /** Contradicts the pinned history. */
  | 'fork'
  /** Leaves out entries between the pinned head and itself. */
  | 'gap'
  | 'identity_changed'
  /** Signed by a device that is not in the chain. */
  | 'unknown_signer'
  | 'revoked_signer'
  | 'too_many_devices'
  /** A well-formed change that its author may not make. */
  | 'not_allowed'
  // Sessions.
  | 'no_session'
  | 'unknown_prekey'
  | 'replayed_handshake'
  | 'too_many_handshakes'
  /** The message's key has been used, forgotten or aged out. */
  | 'duplicate_message'
  | 'too_far_ahead';

/** Bad input, as opposed to a fault. It carries a code and nothing else, so it is safe to log. */
export class CryptoError extends Error {
  readonly code: CryptoErrorCode;

  constructor(code: CryptoErrorCode) {
    super(code);
    this.name = 'CryptoError';
    this.code = code;
  }
}

export const isCryptoError = (error: unknown, ...codes: CryptoErrorCode[]): error is CryptoError =>
  error instanceof CryptoError && (codes.length === 0 || codes.includes(error.code));

export function ensure(condition: unknown, code: CryptoErrorCode): asserts condition {
  if (!condition) throw new CryptoError(code);
}
