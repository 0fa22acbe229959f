export type { AudioRoute, CallDevice, DeviceEvent, DevicePhase } from './callDevice.ts';
export type {
  CallMedia,
  LinkQuality,
  LinkState,
  LinkStatus,
  Mesh,
  MeshOptions,
  RelayAccess,
} from './callMedia.ts';
