import NativeBackgroundConnection from '../../native/NativeBackgroundConnection';

/** Covers the first few attempts to reconnect, but not a long outage, which would drain the battery. */
const AWAKE_MS = 5000;

export interface BackgroundConnection {
  setEnabled(enabled: boolean): void;
  stayAwake(): void;
}

const service = NativeBackgroundConnection;

/** Null on iOS. */
export const backgroundConnection: BackgroundConnection | null = service
  ? {
      setEnabled: (enabled) => service.setEnabled(enabled),
      stayAwake: () => service.stayAwake(AWAKE_MS),
    }
  : null;
