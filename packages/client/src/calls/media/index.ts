export type { AudioRoute, CallDevice, DeviceEvent, DevicePhase } from './callDevice.ts';
export type { CallMedia, LinkQuality, LinkStatus, Mesh } from './callMedia.ts';
