import type {
  PasskeyAssertion,
  PasskeyOptions,
  PasskeyRegistration,
} from '@bulkhead/protocol/passkeys';

/** `create` and `get` throw `PasskeyFailure`. */
export interface Passkeys {
  supported(): boolean;
  create(options: PasskeyOptions): Promise<PasskeyRegistration>;
  get(options: PasskeyOptions): Promise<PasskeyAssertion>;
}

export class PasskeyFailure extends Error {
  /** The member closed the system's prompt, or let it time out. */
  readonly cancelled: boolean;

  constructor(cancelled: boolean) {
    super(cancelled ? 'The passkey prompt was closed' : 'The passkey could not be used');
    this.name = 'PasskeyFailure';
    this.cancelled = cancelled;
  }
}
