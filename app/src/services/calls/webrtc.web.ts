import type { WebRtc } from './types';

export const webrtc: WebRtc = {
  createConnection: (configuration) => new RTCPeerConnection(configuration),

  async openMicrophone() {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const [track] = stream.getAudioTracks();
    if (!track) throw new Error('The microphone gave no track');
    return track;
  },

  play(track) {
    const speaker = new Audio();
    speaker.autoplay = true;
    speaker.srcObject = new MediaStream([track as MediaStreamTrack]);
    return () => {
      speaker.srcObject = null;
    };
  },
};
