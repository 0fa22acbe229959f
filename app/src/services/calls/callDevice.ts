/** Turns the phase of a call into sounds, an audio session and a notification. */
import type { CallDevice, DeviceEvent, DevicePhase } from '@bulkhead/client/calls/media/index';
import { RING_TIMEOUT_MS } from '@bulkhead/protocol/limits/calls';
import { HeldEvents } from '../platform/heldEvents';
import { createAudioSession } from './audioSession';
import { createCallNotification } from './callNotification';
import { startBackgroundTimer } from './callWindow';
import type { CallSound } from './types';

// Accept can be pressed while the app is still starting, or locked.
const events = new HeldEvents<DeviceEvent>();
const audio = createAudioSession(events.emit);
const showNotification = createCallNotification((event) => {
  // There may be no engine yet to stop the ringing.
  if (event.kind === 'action' && event.action === 'decline') stopRinging(event.callId);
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
  showNotification(phase);
}

export const callDevice: CallDevice = {
  present,
  selectRoute: (route) => audio.selectRoute(route),
  subscribe: events.listen,
  startTimer: startBackgroundTimer,
};

/** Rings before the engine runs, as after a cold start under app lock. It stops by itself. */
export function ring(call: { callId: string; callerName: string | null }): void {
  if (current.kind !== 'idle') return;
  present({ kind: 'incoming', ...call });
  startBackgroundTimer(RING_TIMEOUT_MS, () => stopRinging(call.callId));
}

export function stopRinging(callId: string): void {
  if (current.kind === 'incoming' && current.callId === callId) present({ kind: 'idle' });
}
