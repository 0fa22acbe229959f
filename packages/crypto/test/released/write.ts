/**
 * Prints a new set of known answers: `node packages/crypto/test/released/write.ts > FILE`. A set
 * that has been released never changes. A new format gets a new set beside it.
 */
import { pack } from '@bulkhead/protocol/framing';
import { messageAssociatedData } from '@bulkhead/protocol/payloads';
import * as bulkhead from '../../src/index.ts';
import { nodePrimitives as primitives } from '../../src/adapters/node.ts';
import { answerHandshake } from '../../src/session/handshake.ts';
import { decodeMessage } from '../../src/session/message.ts';
import { CONTEXT, strangers } from '../support/party.ts';

const newId = () => bulkhead.randomId(primitives);
const workspaceId = newId();

async function identities() {
  const people = await Promise.all(
    [newId(), newId()].map(async (userId) => {
      const device = { ...(await bulkhead.generateDeviceKeys(primitives)), userId };
      const { entry, state } = await bulkhead.createChain(
        primitives,
        { workspaceId, userId },
        device,
      );
      return { device, userId, identityKey: state.identityKey, entry, state };
    }),
  );
  return [people[0]!, people[1]!] as const;
}
const [ann, ben] = await identities();

async function deviceChain() {
  const tablet = await bulkhead.generateDeviceKeys(primitives);
  const add = { kind: 'add', device: tablet } as const;
  const added = await bulkhead.appendToChain(primitives, ann.state, ann.device, add);
  const revoke = { kind: 'revoke', deviceId: tablet.id } as const;
  const revoked = await bulkhead.appendToChain(primitives, added.state, ann.device, revoke);
  return {
    tablet: { id: tablet.id, ...bulkhead.publicKeysOf(tablet) },
    linkCode: await bulkhead.linkCode(primitives, ann.identityKey, tablet),
    entries: [ann.entry, added.entry, revoked.entry],
    head: bulkhead.chainHead(revoked.state).hash,
  };
}

async function roster() {
  const chat = { workspaceId, chatId: `g.${newId()}` };
  const members = [ann, ben].map((person) => ({ ...person, manager: person === ann }));
  const created = await bulkhead.signRoster(primitives, chat, members, ann.device);
  const left = await bulkhead.removeFromRoster(
    primitives,
    created,
    [ann.userId],
    'left',
    () => true,
  );
  return { chatId: chat.chatId, created: created.bytes, annLeft: left.bytes, hash: left.hash };
}

async function firstMessage(senderHead: Uint8Array) {
  const prekey = await bulkhead.generatePrekey(primitives, ben.device, 'one_time');
  const header = {
    chatId: `d.${[ann.userId, ben.userId].sort().join('.')}`,
    messageId: newId(),
    attempt: 0,
    kind: 'message',
    rosterHash: null,
    senderHead,
    retentionSeconds: 86_400,
  } as const;
  const origin = { workspaceId, userId: ann.userId, deviceId: ann.device.id };
  const associatedData = messageAssociatedData(origin, header);
  const plaintext = pack({ type: 'text', text: 'Hello, Ben' });
  const parties = { local: ann.device, peer: ben.device, prekey: prekey.bytes };
  const record = await bulkhead.startSession(primitives, null, parties);
  const { ciphertext } = await bulkhead.encrypt(
    primitives,
    record,
    bulkhead.pad(plaintext),
    associatedData,
  );
  const { handshake } = decodeMessage(ciphertext).header;
  const rootKey = await answerHandshake(
    primitives,
    ben.device,
    ann.device,
    prekey.secret,
    handshake!,
  );
  return {
    prekey: { ...prekey.secret, bytes: prekey.bytes },
    header,
    associatedData,
    rootKey,
    ciphertext,
    plaintext,
  };
}

/** Ben's record holds a skipped key, a key to forget, a past chain and a fallback handshake. */
async function storedSessions() {
  const [sender, reader] = await strangers();
  await sender.start(await reader.publish('fallback'));
  const first = await sender.send();
  await reader.receive(first);
  await reader.tell();
  const late = await sender.send('late');
  await sender.tell();
  await reader.tell();
  const dropped = await sender.send('dropped');
  await reader.forget(dropped);
  const next = await sender.send('next');
  await sender.start(await reader.publish('fallback'));
  const [senderState, readerState] = [sender, reader].map(({ device, record, prekeys }) => ({
    device,
    record,
    prekeys: [...prekeys.values()],
  }));
  return {
    sender: senderState,
    reader: readerState,
    associatedData: CONTEXT,
    first,
    late,
    dropped,
    next,
  };
}

async function atRest() {
  const [key, salt] = [primitives.randomBytes(32), primitives.randomBytes(16)];
  const [value, place] = [bulkhead.utf8('a value'), bulkhead.utf8('k/example/row')];
  const encryptor = await bulkhead.createFileEncryptor(primitives, key);
  const file = bulkhead.concatBytes([...(await encryptor.update(value)), await encryptor.finish()]);
  const passcode = 'ﬁve ①';
  return {
    key,
    value,
    place,
    sealed: await bulkhead.seal(primitives, key, value, place),
    file,
    passcode: { text: passcode, salt, key: await primitives.derivePasscodeKey(passcode, salt) },
  };
}

const challenge = primitives.randomBytes(32);
const chain = await deviceChain();
const answers = {
  workspaceId,
  ann: { ...ann.device, identityKey: ann.identityKey },
  ben: { ...ben.device, identityKey: ben.identityKey },
  signIn: { challenge, signature: await bulkhead.signChallenge(primitives, ann.device, challenge) },
  chain,
  safetyNumber: await bulkhead.safetyNumber(primitives, ann, ben),
  roster: await roster(),
  firstMessage: await firstMessage(chain.head),
  atRest: await atRest(),
  storedSessions: await storedSessions(),
};

function bytesAsHex(this: Record<string, unknown>, name: string, value: unknown) {
  const original = this[name];
  return original instanceof Uint8Array ? `0x${Buffer.from(original).toString('hex')}` : value;
}
process.stdout.write(`${JSON.stringify(answers, bytesAsHex, 2)}\n`);
