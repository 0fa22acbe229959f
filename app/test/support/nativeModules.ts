/** Replaces native modules, with each library's own mock where it has one. */
import { Platform, TurboModuleRegistry } from 'react-native';
import { phone } from '../standIns/phone';

const listen = (listeners: Set<unknown>) => (listener: unknown) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

const OWN_MODULES = {
  CaptureProtection: {
    configure: (block: boolean, hideInSwitcher: boolean) =>
      (phone.capture = { block, hideInSwitcher }),
    onScreenshot: listen(phone.screenshotListeners),
  },
  ManagedConfig: { getString: (key: string) => phone.managedConfig[key] ?? null },
  SteadyClock: { now: () => process.uptime() * 1000 },
  BackgroundConnection: Platform.select({
    android: {
      setEnabled: (enabled: boolean) => (phone.backgroundService = enabled),
      stayAwake: jest.fn(),
    },
  }),
};

for (const method of ['get', 'getEnforcing'] as const) {
  const original = TurboModuleRegistry[method];
  jest
    .spyOn(TurboModuleRegistry, method)
    .mockImplementation((name) => OWN_MODULES[name] ?? original(name));
}

jest.mock('react-native-quick-crypto', () => ({
  __esModule: true,
  default: jest.requireActual('node:crypto'),
}));
// MMKV swaps in a store in memory by itself under Jest, but still imports Nitro.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('react-native-device-info', () =>
  jest.requireActual('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn(async () => undefined) }));
jest.mock('react-native-passkey', () => ({ Passkey: { isSupported: () => true } }));
jest.mock('react-native-quick-base64', () => ({
  fromByteArray: (bytes: Uint8Array) => Buffer.from(bytes).toString('base64'),
  toByteArray: (text: string) => Uint8Array.from(Buffer.from(text, 'base64')),
}));

// These fail on import without their native side, and the screens under test never call them.
jest.mock('react-native-webrtc', () => ({}));
jest.mock('react-native-incall-manager', () => ({}));
jest.mock('react-native-image-picker', () => ({}));

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-pdf-renderer', () => 'PdfRenderer');
jest.mock('@react-native-documents/picker', () => ({ pick: jest.fn(), keepLocalCopy: jest.fn() }));
