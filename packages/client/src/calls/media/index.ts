export type { RelayAccess } from '@bulkhead/protocol/relay';
export type { AudioRoute, CallDevice, DeviceEvent, DevicePhase } from './callDevice.ts';
export type {
  CallMedia,
  LinkQuality,
  LinkState,
  LinkStatus,
  Mesh,
  MeshOptions,
} from './callMedia.ts';
