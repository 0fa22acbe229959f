/** Turns the phase of a call into sounds, an audio session and a notification. */
import type { CallDevice, DeviceEvent, DevicePhase } from '@bulkhead/client/calls/media/index';
import { Emitter } from '@bulkhead/client/observable';
import { previewsWanted } from '../push/preferences';
import { createAudioSession } from './audioSession';
import { createCallNotification } from './callNotification';
import { startBackgroundTimer } from './callWindow';
import type { CallSound } from './types';

const events = new Emitter<DeviceEvent>();
const audio = createAudioSession((event) => events.emit(event));
const showNotification = createCallNotification((event) => {
  // There may be no engine yet to stop the ringing.
  const declined = event.kind === 'action' && event.action === 'decline';
  if (declined && current.kind === 'incoming') present({ kind: 'idle' });
  events.emit(event);
});
let current: DevicePhase = { kind: 'idle' };

const inCall = ({ kind }: DevicePhase): boolean => kind === 'outgoing' || kind === 'active';

function soundOf(phase: DevicePhase): CallSound | null {
  if (phase.kind === 'incoming') return 'ringtone';
  return phase.kind === 'outgoing' && phase.ringback ? 'ringback' : null;
}

function present(phase: DevicePhase): void {
  const previous = current;
  if (JSON.stringify(phase) === JSON.stringify(previous)) return;
  current = phase;
  const [oldSound, newSound] = [soundOf(previous), soundOf(phase)];
  if (oldSound && oldSound !== newSound) audio.play(null);
  if (inCall(phase) !== inCall(previous)) audio.setInCall(inCall(phase));
  if (newSound && oldSound !== newSound) audio.play(newSound);
  const nameless = phase.kind === 'incoming' && !previewsWanted.get();
  showNotification(nameless ? { ...phase, callerName: null } : phase);
}

export const callDevice: CallDevice = {
  present,
  selectRoute: (route) => audio.selectRoute(route),
  subscribe: events.subscribe,
  startTimer: startBackgroundTimer,
};
