import { MediaStream, RTCPeerConnection } from 'react-native-webrtc';
import type { Unsubscribe } from '../../../core/fields';
import type {
  Description,
  IceServer,
  PeerConnection,
} from '../../../core/peer/rtc';
import { publishVideo } from './videoSources';

/** Makes react-native-webrtc's connection behave as a browser's, where calls depend on that. */
class PhoneConnection extends RTCPeerConnection {
  private closed = false;
  private releaseVideo?: Unsubscribe;

  constructor(iceServers: IceServer[]) {
    // The library rewrites the servers that it is given.
    super({
      iceServers: iceServers.map(server => ({ ...server })),
      bundlePolicy: 'max-bundle',
    });
  }

  override async createOffer(options: { iceRestart: boolean }) {
    this.requireOpen();
    return super.createOffer(options);
  }

  /** A receiver has its track from the start, but native code knows it only from here on, and in no stream. */
  override async setRemoteDescription(description: Description) {
    this.requireOpen();
    await super.setRemoteDescription(description);
    const video = this.getReceivers().find(
      ({ track }) => track?.kind === 'video',
    )?.track;
    if (video && !this.closed) {
      this.releaseVideo ??= publishVideo(new MediaStream([video]), this._pcId);
    }
  }

  override close() {
    if (!this.closed) {
      this.closed = true;
      this.onconnectionstatechange = null;
      // In this order: on Android, releasing a stream whose track is gone crashes the app.
      this.releaseVideo?.();
      super.close();
    }
  }

  /** On Android, these steps crash the app once the connection is disposed of. */
  private requireOpen() {
    if (this.closed) {
      throw new Error('The connection is closed.');
    }
  }
}

export const createConnection = (iceServers: IceServer[]) =>
  new PhoneConnection(iceServers) as unknown as PeerConnection;
