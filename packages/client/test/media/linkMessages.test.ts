import { expect, test } from 'vitest';
import { describePeer, readEndpoint } from '../../src/calls/media/description.ts';
import { linkSignal, parseMessage } from '../../src/calls/media/linkMessages.ts';

const peer = {
  ufrag: 'abcd',
  password: 'a'.repeat(24),
  fingerprint: Array(32).fill('AB').join(':'),
};
const relayed =
  'candidate:1 1 udp 100 203.0.113.1 50000 typ relay raddr 0.0.0.0 rport 0 ufrag abcd';
const signal = { ...peer, generation: 0, candidates: [relayed], heard: false };
const parse = (change: object) =>
  parseMessage(linkSignal, JSON.stringify({ ...signal, ...change }));

test('a well-formed signal is read whole', () => {
  expect(parse({})).toEqual(signal);
});

test.each([
  ['a further line in its credentials', { ufrag: 'abcd\r\na=extmap:1 level' }],
  ['a further line in an address', { candidates: [`${relayed}\r\na=fingerprint:sha-1 AB`] }],
  [
    'an address that is not on the relay',
    { candidates: [relayed.replace('typ relay', 'typ host')] },
  ],
  [
    'a name in place of an address',
    { candidates: [relayed.replace('203.0.113.1', 'example.com')] },
  ],
  ['too many addresses', { candidates: Array(25).fill(relayed) }],
  ['a short fingerprint', { fingerprint: 'AB:CD' }],
  ['a negative generation', { generation: -1 }],
])('a signal with %s is ignored', (_fault, change) => {
  expect(parse(change)).toBeNull();
});

test.each(['', '{', 'null', '[]', 42])('the message %j is ignored', (text) => {
  expect(parseMessage(linkSignal, text)).toBeNull();
});

test('a ringing link describes no audio, and binds the signalled fingerprint', () => {
  const sdp = describePeer({ peer, setup: 'active', audio: null, version: 1 });
  expect(sdp).not.toContain('m=audio');
  expect(readEndpoint(sdp)).toEqual(peer);
});
