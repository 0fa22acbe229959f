import { inviteLink } from '@bulkhead/protocol/accountValues';
import { readInviteLink } from '../src/utils/inviteLink';

test('reads the link that the server writes', () => {
  const origin = 'https://chat.example.com:8443';
  expect(readInviteLink(` ${inviteLink(origin, 'acme', 'AB123-CD456')}\n`)).toEqual({
    origin,
    workspace: 'acme',
    invite: 'AB123-CD456',
  });
});

test('a link in the app’s own scheme names no server', () => {
  expect(readInviteLink('bulkhead://join#invite=AB123&workspace=Acme')).toEqual({
    origin: null,
    workspace: 'acme',
    invite: 'AB123',
  });
});

test.each([
  'acme',
  'https://chat.example.com/join',
  'https://chat.example.com/join#workspace=acme',
  'https://chat.example.com/join?workspace=acme&invite=AB123',
  'https://chat.example.com/other#workspace=acme&invite=AB123',
])('%s is not an invite', (text) => {
  expect(readInviteLink(text)).toBeNull();
});
