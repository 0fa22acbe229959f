/** People's devices and prekeys: what a device needs before it can encrypt to them. */
import { z } from 'zod';
import { endpoint } from './endpoint.ts';
import {
  MAX_CHAIN_ENTRIES,
  MAX_CHAIN_ENTRY_BYTES,
  MAX_NAME_CHARACTERS,
} from './limits/accounts.ts';
import {
  MAX_CHAT_MEMBERS,
  MAX_DEVICES_PER_PERSON,
  MAX_ONE_TIME_PREKEYS,
  MAX_PREKEY_BYTES,
} from './limits/messages.ts';
import { binary, id, instant, jsonBytes } from './values.ts';

export const deviceChain = z.array(binary(1, MAX_CHAIN_ENTRY_BYTES)).max(MAX_CHAIN_ENTRIES);

export const jsonChainEntry = jsonBytes(1, MAX_CHAIN_ENTRY_BYTES);
export const jsonChain = z.array(jsonChainEntry).max(MAX_CHAIN_ENTRIES);

/** A revoked device, with the length of its chain when it was revoked. */
export const revocation = z.object({ deviceId: id, chainLength: z.int() });

export const personKeys = z.object({
  userId: id,
  displayName: z.string().max(MAX_NAME_CHARACTERS),
  /** The whole chain of the person's present identity. */
  chain: jsonChain,
  /** Those of earlier identities too. */
  revoked: z.array(revocation.extend({ at: instant })),
  /** The devices that a send must cover. None while the person is suspended. */
  deviceIds: z.array(id).max(MAX_DEVICES_PER_PERSON),
});
export type PersonKeys = z.output<typeof personKeys>;

/**
 * Allowed for myself, people I reach, suspended people whom I would otherwise reach, and either end
 * of a broadcast right.
 */
export const getPersonKeys = endpoint({
  method: 'GET',
  path: '/people/:userId/devices',
  summary: "A person's name and device chain",
  params: z.object({ userId: id }),
  response: personKeys,
});

export const lookUpPeople = endpoint({
  method: 'POST',
  path: '/people/lookup',
  summary: 'Names and device chains of several people. Forbidden and unknown ids are left out.',
  body: z.object({ userIds: z.array(id).max(MAX_CHAT_MEMBERS) }),
  response: z.object({ people: z.array(personKeys) }),
});

const prekey = z.object({ id, bytes: jsonBytes(1, MAX_PREKEY_BYTES) });

/** Also open to a device that waits for approval. Repeating an upload changes nothing. */
export const uploadPrekeys = endpoint({
  method: 'PUT',
  path: '/prekeys',
  summary: "Replace this device's fallback prekey, or add one-time prekeys",
  body: z.object({
    fallback: prekey.optional(),
    oneTime: z.array(prekey).max(MAX_ONE_TIME_PREKEYS),
  }),
  response: z.object({ oneTimeCount: z.int() }),
});

/**
 * One forbidden or unknown device refuses the whole request, and no prekey is used up. My own
 * devices are allowed while they wait for approval. A device with no fallback yet is left out, and
 * does not count among a person's `deviceIds`.
 */
export const claimPrekeys = endpoint({
  method: 'POST',
  path: '/prekeys/claim',
  summary: 'A prekey for each device: a one-time prekey while any is left, then the fallback',
  body: z.object({ deviceIds: z.array(id).max(MAX_CHAT_MEMBERS) }),
  response: z.object({
    prekeys: z.array(z.object({ deviceId: id, prekey })),
  }),
});
