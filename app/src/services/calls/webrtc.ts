import { mediaDevices, MediaStreamTrack, RTCPeerConnection } from 'react-native-webrtc';
import type { WebRtc } from './types';

export const webrtc: WebRtc = {
  createConnection: (configuration) => new RTCPeerConnection(configuration),

  async openMicrophone() {
    const stream = await mediaDevices.getUserMedia({ audio: true });
    const [track] = stream.getAudioTracks();
    if (!track) throw new Error('The microphone gave no track');
    // The library's own `stop` only disables a track, and leaves its native source open.
    track.stop = (): void => {
      MediaStreamTrack.prototype.stop.call(track);
      stream.release();
    };
    return track;
  },

  // Received audio plays by itself, and ends with its connection.
  play: () => () => undefined,
};
