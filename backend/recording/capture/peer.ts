import { isIP } from 'node:net';
import {
  RTCPeerConnection,
  useH264 as h264,
  useOPUS as opus,
  useVideoOrientation as videoOrientation,
  useVP8 as vp8,
} from 'werift';
import type { Negotiable } from '../../../core/peer/negotiation';
import type { IceServer } from '../../../core/peer/rtc';
import { logFailure } from '../../shared/errors';
import type { RecorderSettings } from '../settings';

/** An answer keeps the numbers of the offer. */
export const PAYLOAD_TYPES = { opus: 111, h264: 102, vp8: 96 };

export type PeerSettings = RecorderSettings['network'] & {
  iceServers: IceServer[];
};

/** werift would look a name up by multicast, and a link-local address can only be the server's neighbour. */
export function isUsableCandidate(line: string) {
  const address = line.split(' ')[4] ?? '';
  return isIP(address) > 0 && !/^(169\.254\.|fe80:|::ffff:)/i.test(address);
}

/** Offers no transport-wide feedback, since werift's makes senders shrink their picture. */
export function createPeer(settings: PeerSettings) {
  const urls = settings.iceServers.flatMap(server => server.urls);
  if (!urls.some(url => url.startsWith('stun:'))) {
    throw new Error("Without a stun: address, werift uses a third party's.");
  }
  return new RTCPeerConnection({
    ...settings,
    bundlePolicy: 'max-bundle',
    // werift spells two of these names in another case than WebRTC's own code does.
    codecs: {
      audio: [
        opus({ mimeType: 'audio/opus', payloadType: PAYLOAD_TYPES.opus }),
      ],
      video: [
        h264({ mimeType: 'video/H264', payloadType: PAYLOAD_TYPES.h264 }),
        vp8({ payloadType: PAYLOAD_TYPES.vp8 }),
      ],
    },
    headerExtensions: { audio: [], video: [videoOrientation()] },
  });
}

/** Lets the app's own negotiation drive a werift connection. */
export function negotiable(peer: RTCPeerConnection): Negotiable {
  const adapter: Negotiable = {
    onicecandidate: null,
    createOffer: async options => ({
      type: 'offer',
      sdp: (await peer.createOffer(options)).sdp,
    }),
    createAnswer: () => Promise.reject(new Error('A recorder only offers.')),
    async setLocalDescription(description) {
      await peer.setLocalDescription(description);
    },
    setRemoteDescription: ({ type, sdp }) =>
      peer.setRemoteDescription({
        type,
        sdp: sdp.replace(/^a=candidate:.*\r?\n?/gm, line =>
          isUsableCandidate(line) ? line : '',
        ),
      }),
    async addIceCandidate({ candidate }) {
      if (isUsableCandidate(candidate)) {
        await peer.addIceCandidate({ candidate, sdpMLineIndex: 0 });
      }
    },
    close() {
      peer.close().catch(logFailure('A recorder link did not close'));
    },
  };
  peer.onIceCandidate.subscribe(found => {
    if (found) {
      const { candidate, sdpMid = null, sdpMLineIndex = null } = found;
      adapter.onicecandidate?.({
        candidate: { candidate, sdpMid, sdpMLineIndex },
      });
    }
  });
  return adapter;
}
