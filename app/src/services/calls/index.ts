import type { CallMedia } from '@bulkhead/client/calls/media/index';
import { RtcMesh } from '@bulkhead/client/calls/media/rtcMesh';
import { watchConnectivity } from '../platform/connectivity';
import { callDevice } from './callDevice';
import { requestMicrophone } from './microphonePermission';
import { webrtc } from './webrtc';

const onNetworkChange = (listener: () => void): (() => void) =>
  watchConnectivity((online) => {
    if (online) listener();
  });

export const callMedia: CallMedia = {
  requestMicrophone,
  createMesh: (options) => new RtcMesh({ ...webrtc, onNetworkChange }, options),
  device: callDevice,
};
