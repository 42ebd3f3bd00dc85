/** The part of WebRTC that browsers and react-native-webrtc share, as far as calls use it. */

export interface IceServer {
  urls: string[];
  username?: string;
  credential?: string;
}

export interface Track {
  readonly id: string;
  readonly kind: string;
  enabled: boolean;
}

export interface Description {
  type: 'offer' | 'answer';
  sdp: string;
}

export interface Candidate {
  candidate: string;
  sdpMid: string | null;
  sdpMLineIndex: number | null;
}

export interface Encoding {
  active?: boolean;
  maxBitrate?: number;
  maxFramerate?: number;
  scaleResolutionDownBy?: number;
}

export interface SendParameters {
  encodings: Encoding[];
  degradationPreference?:
    'maintain-framerate' | 'maintain-resolution' | 'balanced';
}

export interface Sender {
  replaceTrack(track: Track | null): Promise<void>;
  getParameters(): SendParameters;
  setParameters(parameters: SendParameters): Promise<void>;
}

export interface Receiver {
  readonly track: Track;
  /** In milliseconds. react-native-webrtc ignores it, and leaves the buffer to adapt by itself. */
  jitterBufferTarget?: number | null;
}

export interface Transceiver {
  direction: string;
  readonly sender: Sender;
  readonly receiver: Receiver;
}

/** Without `bufferedAmount`: react-native-webrtc sets it only from native events, never on sending. */
export interface DataChannel {
  readonly label: string;
  readonly readyState: string;
  binaryType: string;
  onopen: (() => void) | null;
  onmessage: ((event: { data: unknown }) => void) | null;
  send(data: string | Uint8Array): void;
}

/** One entry of a statistics report, as the W3C's webrtc-stats names its fields. */
export type Stat = { type: string } & Record<string, unknown>;

export interface PeerConnection {
  readonly connectionState: string;
  onconnectionstatechange: (() => void) | null;
  onicecandidate: ((event: { candidate: Candidate | null }) => void) | null;
  ondatachannel: ((event: { channel: DataChannel }) => void) | null;
  addTransceiver(
    kind: 'audio' | 'video',
    init: { direction: 'sendrecv' },
  ): Transceiver;
  getTransceivers(): Transceiver[];
  createDataChannel(label: string): DataChannel;
  createOffer(options: { iceRestart: boolean }): Promise<Description>;
  createAnswer(): Promise<Description>;
  setLocalDescription(description: Description): Promise<void>;
  setRemoteDescription(description: Description): Promise<void>;
  addIceCandidate(candidate: Candidate): Promise<void>;
  getStats(): Promise<{ forEach(visit: (stat: Stat) => void): void }>;
  close(): void;
}
