import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
  type PublicKeyCredentialCreationOptionsJSON as CreationOptions,
  type PublicKeyCredentialRequestOptionsJSON as RequestOptions,
} from '@simplewebauthn/browser';
import { PasskeyFailure, type Passkeys } from './passkeyTypes';

function fail({ name }: Error): never {
  throw new PasskeyFailure(name === 'NotAllowedError' || name === 'AbortError');
}

export const passkeys: Passkeys = {
  supported: browserSupportsWebAuthn,
  create: (options) =>
    startRegistration({ optionsJSON: options as unknown as CreationOptions }).catch(fail),
  get: (options) =>
    startAuthentication({ optionsJSON: options as unknown as RequestOptions }).catch(fail),
};
