/** The phone's side of a call on Android, with its native libraries replaced. */
import type { CallDevice, DeviceEvent } from '@bulkhead/client/calls/media/index';
import { Signal } from '@bulkhead/client/observable';
import { DeviceEventEmitter, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import notifee, { EventType } from 'react-native-notify-kit';
import { phone } from './standIns/phone';

const mockInForeground = new Signal(true);
const mockPreviewsWanted = new Signal(true);
const mockWindow = { shown: false, delays: [] as (() => void)[], destroyActivity() {} };

jest.mock('../src/services/platform/foreground', () => ({ inForeground: mockInForeground }));
jest.mock('../src/services/push/preferences', () => ({ previewsWanted: mockPreviewsWanted }));
jest.mock('../src/native/NativeCallAudio', () => null);
jest.mock('../src/native/NativeCallWindow', () => ({
  setShownOverLockScreen: (shown) => (mockWindow.shown = shown),
  delay: () => new Promise((resolve) => mockWindow.delays.push(() => resolve(undefined))),
  onActivityDestroyed: (listener) => (mockWindow.destroyActivity = listener),
}));
jest.mock('react-native-quick-base64', () => ({}));
jest.mock('react-native-incall-manager', () => {
  const methods = `start stop startRingtone stopRingtone startRingback stopRingback
    chooseAudioRoute requestAudioFocus`;
  return Object.fromEntries(methods.split(/\s+/).map((name) => [name, jest.fn()]));
});

let device: CallDevice;
let events: DeviceEvent[];
let notify: (event: unknown) => void;

const settle = () => new Promise((resolve) => setImmediate(resolve));
const ring = (callerName: string | null = null) =>
  device.present({ kind: 'incoming', callId: 'call', callerName });
const talk = () => device.present({ kind: 'active', callId: 'call' });
const focus = (eventText: string) => DeviceEventEmitter.emit('onAudioFocusChange', { eventText });
const plugIn = (devices: string[], selectedAudioDevice: string) =>
  DeviceEventEmitter.emit('onAudioDeviceChanged', {
    availableAudioDeviceList: JSON.stringify(devices),
    selectedAudioDevice,
  });
const press = (id: string) =>
  notify({
    type: EventType.ACTION_PRESS,
    detail: { pressAction: { id }, notification: phone.tray.get('incoming-call') },
  });
async function elapse() {
  mockWindow.delays.splice(0).forEach((resolve) => resolve());
  await settle();
}

beforeAll(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  device = jest.requireActual('../src/services/calls/callDevice').callDevice;
  device.subscribe((event) => events.push(event));
  notify = jest.mocked(notifee.onBackgroundEvent).mock.calls[0]![0];
});

beforeEach(async () => {
  device.present({ kind: 'idle' });
  mockInForeground.set(true);
  mockPreviewsWanted.set(true);
  await settle();
  phone.tray.clear();
  jest.clearAllMocks();
  events = [];
});

test('a call in the background rings full screen, and is declined without opening the app', async () => {
  mockInForeground.set(false);
  ring('Ada Example');
  await settle();
  expect(InCallManager.startRingtone).toHaveBeenCalledTimes(1);
  expect(phone.tray.get('incoming-call')).toMatchObject({
    body: 'Ada Example',
    android: { fullScreenAction: { launchActivity: 'default' } },
  });

  press('decline');
  await settle();
  expect(events).toEqual([{ kind: 'action', callId: 'call', action: 'decline' }]);
  expect(InCallManager.stopRingtone).toHaveBeenCalled();
  expect(phone.tray.size).toBe(0);
});

test('with previews off the system is never told who calls', async () => {
  mockInForeground.set(false);
  mockPreviewsWanted.set(false);
  ring('Ada Example');
  await settle();
  expect(phone.tray.has('incoming-call')).toBe(true);
  expect(JSON.stringify([...phone.tray])).not.toContain('Ada');
});

test('a call cancelled while its notification is being posted leaves none behind', async () => {
  mockInForeground.set(false);
  ring();
  device.present({ kind: 'idle' });
  await settle();
  expect(phone.tray.size).toBe(0);
});

test('the microphone service waits until the app is on screen, and ends with the call', async () => {
  mockInForeground.set(false);
  talk();
  await settle();
  expect(phone.tray.size).toBe(0);

  mockInForeground.set(true);
  await settle();
  expect(phone.tray.get('ongoing-call')).toMatchObject({ android: { asForegroundService: true } });

  device.present({ kind: 'idle' });
  await settle();
  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  expect(InCallManager.stop).toHaveBeenCalledTimes(1);
});

test('ringback plays only between their device ringing and the answer', () => {
  device.present({ kind: 'outgoing', callId: 'call', ringback: false });
  expect(InCallManager.startRingback).not.toHaveBeenCalled();
  device.present({ kind: 'outgoing', callId: 'call', ringback: true });
  expect(InCallManager.startRingback).toHaveBeenCalledTimes(1);
  talk();
  expect(InCallManager.stopRingback).toHaveBeenCalledTimes(1);
  expect(InCallManager.start).toHaveBeenCalledTimes(1);
});

test('a carrier call interrupts the conference until it ends, and a chime does not', () => {
  talk();
  focus('AUDIOFOCUS_LOSS_TRANSIENT_CAN_DUCK');
  focus('AUDIOFOCUS_LOSS_TRANSIENT');
  focus('AUDIOFOCUS_GAIN');
  expect(events).toEqual(
    [true, false].map((interrupted) => ({ kind: 'interruption', interrupted })),
  );
});

test('audio lost for good is asked for again until it is granted', async () => {
  jest
    .mocked(InCallManager.requestAudioFocus)
    .mockResolvedValueOnce('AUDIOFOCUS_REQUEST_FAILED')
    .mockResolvedValueOnce('AUDIOFOCUS_REQUEST_GRANTED');
  talk();
  focus('AUDIOFOCUS_LOSS');
  await elapse();
  expect(events.at(-1)).toEqual({ kind: 'interruption', interrupted: true });
  await elapse();
  expect(events.at(-1)).toEqual({ kind: 'interruption', interrupted: false });
});

test('a newly connected headset takes the call from the speaker, once', () => {
  talk();
  plugIn(['EARPIECE', 'SPEAKER_PHONE'], 'SPEAKER_PHONE');
  plugIn(['EARPIECE', 'SPEAKER_PHONE', 'BLUETOOTH'], 'SPEAKER_PHONE');
  plugIn(['EARPIECE', 'SPEAKER_PHONE', 'BLUETOOTH'], 'EARPIECE');
  expect(jest.mocked(InCallManager.chooseAudioRoute).mock.calls).toEqual([['BLUETOOTH']]);
  expect(events.at(-1)).toEqual({
    kind: 'routes',
    available: ['earpiece', 'speaker', 'bluetooth'],
    selected: 'earpiece',
  });
});

test('a call keeps its audio mode and its speaker when the app is swiped away', async () => {
  mockWindow.destroyActivity();
  expect(InCallManager.start).not.toHaveBeenCalled();

  talk();
  device.selectRoute('speaker');
  jest.clearAllMocks();
  jest.mocked(InCallManager.requestAudioFocus).mockResolvedValueOnce('AUDIOFOCUS_REQUEST_GRANTED');
  mockWindow.destroyActivity();
  await settle();
  expect(InCallManager.start).toHaveBeenCalledTimes(1);
  expect(jest.mocked(InCallManager.chooseAudioRoute).mock.calls).toEqual([['SPEAKER_PHONE']]);
  expect(events).toEqual([{ kind: 'interruption', interrupted: false }]);
});

test('a cancelled native timer does not fire', async () => {
  const [kept, cancelled] = [jest.fn(), jest.fn()];
  device.startTimer(60_000, kept);
  device.startTimer(60_000, cancelled)();
  await elapse();
  expect([kept.mock.calls.length, cancelled.mock.calls.length]).toEqual([1, 0]);
});

test('the app shows over the lock screen only while a call screen holds it', () => {
  const { showOverLockScreen } = jest.requireActual('../src/services/calls/callWindow');
  const [releaseIncoming, releaseActive] = [showOverLockScreen(), showOverLockScreen()];
  releaseIncoming();
  expect(mockWindow.shown).toBe(true);
  releaseActive();
  expect(mockWindow.shown).toBe(false);
});
