/** WebAuthn's JSON forms, as far as the server reads them. Other fields are dropped. */
import { z } from 'zod';
import { MAX_PASSKEY_ID_CHARACTERS, MAX_PASSKEY_PART_CHARACTERS } from './limits/accounts.ts';

const base64Url = z.string().max(MAX_PASSKEY_PART_CHARACTERS);

const credential = {
  id: z.string().max(MAX_PASSKEY_ID_CHARACTERS),
  rawId: z.string().max(MAX_PASSKEY_ID_CHARACTERS),
  type: z.literal('public-key').default('public-key'),
};

export const passkeyRegistration = z.object({
  ...credential,
  response: z.object({ clientDataJSON: base64Url, attestationObject: base64Url }),
});
export type PasskeyRegistration = z.output<typeof passkeyRegistration>;

export const passkeyAssertion = z.object({
  ...credential,
  response: z.object({
    clientDataJSON: base64Url,
    authenticatorData: base64Url,
    signature: base64Url,
  }),
});
export type PasskeyAssertion = z.output<typeof passkeyAssertion>;

/** `PublicKeyCredentialCreationOptionsJSON` or `…RequestOptionsJSON`, for the platform to use as is. */
export const passkeyOptions = z.record(z.string(), z.unknown());
export type PasskeyOptions = z.output<typeof passkeyOptions>;
