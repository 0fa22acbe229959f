/** Android's call audio through react-native-incall-manager, which also works the proximity sensor. */
import type { AudioRoute } from '@bulkhead/client/calls/media/index';
import { RING_TIMEOUT_MS } from '@bulkhead/protocol/limits/calls';
import { DeviceEventEmitter } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import NativeCallWindow from '../../native/NativeCallWindow';
import { startBackgroundTimer } from './callWindow';
import type { AudioSession, Emit } from './types';

const DEVICES: Record<AudioRoute, string> = {
  earpiece: 'EARPIECE',
  speaker: 'SPEAKER_PHONE',
  wired: 'WIRED_HEADSET',
  bluetooth: 'BLUETOOTH',
};
const ROUTES = Object.keys(DEVICES) as AudioRoute[];
const HEADSETS: AudioRoute[] = ['bluetooth', 'wired'];
const VIBRATION_MS = [0, 800, 1200];
const FOCUS_RETRY_MS = 2000;

interface DeviceChange {
  /** A JSON array of device names. */
  availableAudioDeviceList: string;
  selectedAudioDevice: string;
}

export function createAndroidAudio(emit: Emit): AudioSession {
  let inCall = false;
  let known: AudioRoute[] | null = null;
  let chosen: AudioRoute | null = null;
  let cancelRetry: (() => void) | undefined;

  function selectRoute(route: AudioRoute): void {
    chosen = route;
    void InCallManager.chooseAudioRoute(DEVICES[route]);
  }

  function setInterrupted(interrupted: boolean): void {
    cancelRetry?.();
    emit({ kind: 'interruption', interrupted });
  }

  /** After a lasting loss Android never hands focus back. It refuses while a carrier call is on. */
  async function regainFocus(): Promise<void> {
    const answer: unknown = await InCallManager.requestAudioFocus();
    if (!inCall) return;
    if (answer === 'AUDIOFOCUS_REQUEST_GRANTED') setInterrupted(false);
    else retryFocus();
  }

  function retryFocus(): void {
    cancelRetry = startBackgroundTimer(FOCUS_RETRY_MS, () => void regainFocus());
  }

  DeviceEventEmitter.addListener('onAudioFocusChange', ({ eventText }: { eventText: string }) => {
    if (!inCall) return;
    if (eventText === 'AUDIOFOCUS_GAIN') setInterrupted(false);
    if (eventText === 'AUDIOFOCUS_LOSS_TRANSIENT' || eventText === 'AUDIOFOCUS_LOSS')
      setInterrupted(true);
    if (eventText === 'AUDIOFOCUS_LOSS') retryFocus();
  });

  DeviceEventEmitter.addListener('onAudioDeviceChanged', (change: DeviceChange) => {
    const devices = JSON.parse(change.availableAudioDeviceList) as string[];
    const available = ROUTES.filter((route) => devices.includes(DEVICES[route]));
    const selected = ROUTES.find((route) => DEVICES[route] === change.selectedAudioDevice);
    if (!inCall || !selected) return;
    // The library would keep an earlier choice, though someone who puts a headset on wants it.
    const fresh = HEADSETS.find(
      (route) => available.includes(route) && known?.includes(route) === false,
    );
    known = available;
    if (fresh && fresh !== selected) selectRoute(fresh);
    emit({ kind: 'routes', available, selected });
  });

  // The library leaves call mode and gives up focus with the activity, though the call goes on.
  NativeCallWindow?.onActivityDestroyed(() => {
    if (!inCall) return;
    cancelRetry?.();
    InCallManager.start({ media: 'audio' });
    if (chosen) selectRoute(chosen);
    void regainFocus();
  });

  return {
    setInCall(next) {
      inCall = next;
      known = null;
      chosen = null;
      cancelRetry?.();
      if (next) InCallManager.start({ media: 'audio' });
      else InCallManager.stop();
    },
    play(sound) {
      if (sound === 'ringtone') {
        InCallManager.startRingtone('_DEFAULT_', VIBRATION_MS, 'default', RING_TIMEOUT_MS / 1000);
      } else if (sound === 'ringback') {
        InCallManager.startRingback('_DTMF_');
      } else {
        InCallManager.stopRingtone();
        InCallManager.stopRingback();
      }
    },
    selectRoute,
  };
}
