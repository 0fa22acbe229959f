/** One member's day on a phone. Each test starts where the one before it ended. */
import '@testing-library/react-native/dont-cleanup-after-each';
import {
  act,
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { AppState, Platform } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';
import Share from 'react-native-share';
import brand from '../brand/brand.json';
import { App } from '../src/App';
import { queryClient } from '../src/bootstrap/queryClient';
import { runningEngine } from '../src/services/platform/engine';
import { filesHolding } from './standIns/fileSystem';
import { phone } from './standIns/phone';
import { openOffice, type Office } from './support/office';

const PASSCODE = 'correct horse';
const EVEN_IF_HIDDEN = { includeHiddenElements: true };
const android = Platform.OS === 'android';
let office: Office;

configure({ asyncUtilTimeout: 30_000 });

const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const tray = () =>
  [...phone.tray.values()].map(({ title, body }) => (body ? `${title}: ${body}` : title));
const trayShows = (...alerts: string[]) => waitFor(() => expect(tray()).toEqual(alerts));

const inThread = (text: string) =>
  within(screen.getByTestId('thread', EVEN_IF_HIDDEN)).findByText(text, EVEN_IF_HIDDEN);

async function threadShows(text: string) {
  const bubble = await inThread(text);
  await waitFor(() => expect(bubble).toBeVisible());
}

const moveApp = (state: 'active' | 'background') =>
  act(() => {
    for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (event === 'change') listener(state);
    }
  });

const tapNotification = () =>
  act(async () => {
    const [[handler]] = jest.mocked(notifee.onBackgroundEvent).mock.calls;
    await handler({ type: EventType.PRESS, detail: { notification: [...phone.tray.values()][0] } });
  });

beforeAll(async () => {
  // The engine changes the screens whenever the network says so, outside any `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  office = await openOffice();
});

afterAll(async () => {
  await cleanup();
  queryClient.clear();
  await runningEngine.get()?.close();
  await office.close();
  phone.uninstall();
});

test('a member signs in with the workspace code that device management filled in', async () => {
  const { url, code, invite } = await office.ask('details');
  brand.lookupAddress = url;
  phone.managedConfig = { workspaceCode: code };
  await render(<App />);
  await screen.findByDisplayValue(code);
  await press('Continue');
  await type('Invite code', invite);
  await press('Continue');
  await press('Email me a passcode');
  await type('Passcode', await office.ask('passcode'));
  await press('Sign in');

  await screen.findByText('No conversations yet');
  expect(phone.backgroundService).toBe(android);
});

test('every tab draws', async () => {
  await press('Calls', 'tab');
  await screen.findByText('No calls yet');
  await press('Contacts', 'tab');
  await screen.findByText('Bob');
  await press('Settings', 'tab');
  await screen.findByText('Sign out');
  await press('Chats', 'tab');
});

test('messages go both ways, and none is readable in the phone’s files', async () => {
  await office.ask('bobSays', 'the tender closes on Friday');
  await fireEvent.press(await screen.findByTestId('chat-row'));
  await screen.findByTestId('thread', EVEN_IF_HIDDEN);
  await type('Message', 'understood, thank you');
  await press('Send');
  await office.ask('bobSees', 'understood, thank you');
  await threadShows('the tender closes on Friday');
  expect(phone.disk().includes('tender closes')).toBe(false);
  expect(tray()).toEqual([]);
});

test('acceptance 12: a 120 MB file from the system’s picker is refused unread', async () => {
  const size = 120 * 2 ** 20;
  const picked = { uri: `file://${phone.folder()}/Disclosure.zip`, name: 'Disclosure.zip', size };
  jest.mocked(pick).mockResolvedValueOnce([picked]);
  await press('Attach');
  await press(/^File/);
  await screen.findByText('File exceeds 100 MB');
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('a PDF that is being viewed and shared leaves no readable copy once it is deleted', async () => {
  const marker = 'privileged-and-confidential';
  await office.ask('setPolicy', { allowExport: true });
  const key = await office.ask('bobSendsPdf', marker);
  await press('Open Exhibit.pdf');
  await press('Share');
  await waitFor(() => expect(Share.open).toHaveBeenCalled());
  await waitFor(() => expect(filesHolding(marker)).toHaveLength(2));

  await office.ask('bobDeletes', key);
  await screen.findByText('This file is no longer here');
  await waitFor(() => expect(filesHolding(marker)).toEqual([]));
  await press('Close');
});

test('acceptance 7: the native module is told to block while a conversation is open', async () => {
  expect(phone.capture).toEqual({ block: false, hideInSwitcher: false });
  await office.ask('setPolicy', { screenshotBlock: true });
  await waitFor(() => expect(phone.capture).toEqual({ block: true, hideInSwitcher: true }));

  await act(() => phone.screenshotListeners.forEach((listener) => listener()));
  await office.ask('bobHearsOfCapture');

  await office.ask('setPolicy', { screenshotBlock: false });
  await waitFor(() => expect(phone.capture.block).toBe(false));
  await press('Back');
});

describe('a screen draws its content', () => {
  beforeAll(() => office.ask('promoteAlice'));
  afterAll(() => press('Chats', 'tab'));

  test.each([
    ['Chats', ['New chat', 'New group'], 'Bob'],
    ['Chats', ['New broadcast'], 'Litigation'],
    ['Contacts', ['Bob', 'Safety number'], 'Mark as verified'],
    ['Settings', ['Alice'], 'Add a passkey'],
    ['Settings', ['Linked devices'], /This device/],
    ['Settings', ['Notifications'], 'Show sender and text'],
    ['Settings', ['Active policies'], 'Longest timer'],
    ['Settings', ['Delete my data'], 'Request deletion'],
    ['Admin', ['Members', 'Bob'], 'Remove from the workspace'],
    ['Admin', ['Members', 'Invite'], 'Send invite'],
    ['Admin', ['Import a roster'], 'Choose a file'],
    ['Admin', ['Deletion requests'], 'No requests are waiting'],
    ['Admin', ['Groups', 'Litigation'], 'Separate from a group'],
    ['Admin', ['Groups', 'Litigation', 'Take people out'], 'Bob'],
    ['Admin', ['Broadcaster rights'], 'No broadcasters yet'],
    ['Admin', ['Check reach'], 'First person'],
    ['Admin', ['Overlaps'], 'No overlaps'],
    ['Admin', ['Audit log'], 'Workspace created'],
    ['Admin', ['Policies'], 'Block screenshots'],
    ['Admin', ['Branding'], 'Save for everyone'],
    ['Admin', ['Document system'], 'Test connection'],
  ])('%s, %j', async (tab, path, content) => {
    await press(tab, 'tab');
    for (const label of path) await press(new RegExp(`^(. ?)?${label}`));
    await screen.findByText(content);
    for (let depth = path.length; depth > 0; depth--) await press('Back');
  });
});

test('deleted text leaves the notification tray', async () => {
  await moveApp('background');
  const key = await office.ask('bobSays', '<b>offer</b> 4.2m');
  await trayShows(android ? 'Bob: &lt;b>offer&lt;/b> 4.2m' : 'Bob: <b>offer</b> 4.2m');
  await office.ask('bobDeletes', key);
  await trayShows();
});

test('expiring text is shown only where the system will withdraw it on time', async () => {
  await office.ask('bobSetsTimer', 300);
  await office.ask('bobSays', 'the vault code is 4711');
  await trayShows(android ? 'Bob: the vault code is 4711' : 'New message');
  const [{ timeoutAfter }] = [...phone.tray.values()].map((alert) => alert.android);
  expect(timeoutAfter).toBeGreaterThan(0);
  expect(timeoutAfter).toBeLessThanOrEqual(301_000);

  await tapNotification();
  await moveApp('active');
  await screen.findByLabelText('Message');
  await trayShows();
  await press('Back');
});

test('with the app lock on, a tapped notification shows nothing until biometrics match', async () => {
  await press('Settings', 'tab');
  await press(/App lock/);
  await press('Require a passcode', 'switch');
  await type('New passcode', PASSCODE);
  await type('Repeat new passcode', PASSCODE);
  await press('Save');
  await press('Immediately', 'radio');
  await press('Unlock with fingerprint or face', 'switch');
  await type('Current passcode', PASSCODE);
  await press('Continue');
  await screen.findByRole('switch', { name: 'Unlock with fingerprint or face', checked: true });
  expect(phone.keychain.has('storeKey')).toBe(false);
  expect(phone.capture).toEqual({ block: false, hideInSwitcher: true });

  phone.biometricPrompt = 'cancelled';
  await moveApp('background');
  await screen.findByText('Locked');
  await office.ask('bobSays', 'counter-offer 5m');
  await trayShows('New message');
  await tapNotification();
  await moveApp('active');
  await screen.findByTestId('thread', EVEN_IF_HIDDEN);
  await inThread('counter-offer 5m');
  expect(screen.queryByText(/Bob|offer/)).toBeNull();
  expect(tray()).toEqual(['New message']);

  phone.biometricPrompt = 'matches';
  await press('Use fingerprint or face');
  await threadShows('counter-offer 5m');
  await trayShows();
});

test('a newly enrolled finger or face turns biometrics off, and the passcode still unlocks', async () => {
  phone.biometricPrompt = 'enrolmentChanged';
  await moveApp('background');
  await moveApp('active');
  await screen.findByText('Locked');
  await waitFor(() => expect(screen.queryByText('Use fingerprint or face')).toBeNull());
  await type('Passcode', PASSCODE);
  await press('Unlock');
  await threadShows('counter-offer 5m');
});
