/** The part of WebRTC that calls use. Browsers and react-native-webrtc both fit it as they are. */
export interface RtcPlatform {
  createConnection(configuration: RtcConfiguration): RtcConnection;
  openMicrophone(): Promise<RtcTrack>;
  /** Plays a received track until the returned function is called. */
  play(track: RtcTrack): () => void;
  /** Reports a move to another network. Returns a function that unsubscribes. */
  onNetworkChange(listener: () => void): () => void;
}

export interface RtcConfiguration {
  iceServers: { urls: string[]; username: string; credential: string }[];
  iceTransportPolicy: 'relay';
  bundlePolicy: 'max-bundle';
  rtcpMuxPolicy: 'require';
}

export interface RtcDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

export interface RtcTrack {
  enabled: boolean;
  stop(): void;
  addEventListener(type: 'ended', listener: () => void): void;
}

export interface RtcTransceiver {
  direction: string;
  readonly sender: {
    readonly track: RtcTrack | null;
    replaceTrack(track: RtcTrack | null): Promise<void>;
  };
  readonly receiver: { readonly track: RtcTrack | null };
}

export interface RtcChannel {
  readonly readyState: string;
  send(data: string): void;
  addEventListener(type: 'open', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
}

export interface RtcStats {
  forEach(visit: (entry: unknown) => void): void;
}

export interface RtcConnection {
  readonly connectionState: string;
  createDataChannel(
    label: string,
    options: { negotiated: true; id: number; ordered: false; maxRetransmits: number },
  ): RtcChannel;
  createOffer(options: { iceRestart: boolean }): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: RtcDescription): Promise<void>;
  setRemoteDescription(description: RtcDescription): Promise<void>;
  addIceCandidate(candidate: {
    candidate: string;
    sdpMid: string;
    sdpMLineIndex: number;
  }): Promise<void>;
  setConfiguration(configuration: RtcConfiguration): void;
  getTransceivers(): RtcTransceiver[];
  getStats(): Promise<RtcStats>;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  addEventListener(
    type: 'icecandidate',
    listener: (event: { candidate: { candidate: string } | null }) => void,
  ): void;
  close(): void;
}
