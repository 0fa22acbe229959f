import { passkeyAssertion, passkeyRegistration } from '@bulkhead/protocol/passkeys';
import { Passkey, type PasskeyCreateRequest, type PasskeyGetRequest } from 'react-native-passkey';
import { PasskeyFailure, type Passkeys } from './passkeyTypes';

function fail({ error }: { error?: string }): never {
  throw new PasskeyFailure(error === 'UserCancelled' || error === 'TimedOut');
}

export const passkeys: Passkeys = {
  supported: () => Passkey.isSupported(),
  async create(options) {
    const created = await Passkey.create(options as unknown as PasskeyCreateRequest).catch(fail);
    return passkeyRegistration.parse(created);
  },
  async get(options) {
    const signed = await Passkey.get(options as unknown as PasskeyGetRequest).catch(fail);
    return passkeyAssertion.parse({ ...signed, rawId: signed.rawId ?? signed.id });
  },
};
