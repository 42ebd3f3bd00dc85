import { Link, type LinkHost, type Outgoing } from '../../../core/peer/link';
import type { IceServer, PeerConnection, Stat } from '../../../core/peer/rtc';
import { readSample } from '../../../core/peer/sample';
import type { Signal } from '../../../core/peer/signal';
import type { Capture, VideoCapture } from '../../types/capture';
import { device } from '../environment';

interface Inputs {
  microphone?: Capture | null;
  camera?: VideoCapture | null;
}

const sending = ({ microphone, camera }: Inputs): Outgoing => ({
  audio: microphone?.track ?? null,
  video: camera?.track ?? null,
  share: {
    role: camera ? 'camera' : 'none',
    receivers: 1,
    longSide: camera?.longSide() ?? 0,
    frozen: false,
  },
});

/**
 * A call from this device to itself, which nobody hears. Given relays, its two ends learn
 * only each other's relayed addresses, so the media travels out to the server and back.
 */
export function openEcho(inputs: () => Inputs, relays: IceServer[] = []) {
  let connection: PeerConnection | undefined;
  const passes = (signal: Signal) =>
    relays.length === 0 ||
    signal.kind !== 'candidate' ||
    signal.candidate.candidate.includes(' typ relay');
  const endTowards = (other: () => Link): LinkHost => ({
    connect: () => device().createConnection(relays),
    async signal(signal) {
      if (passes(signal)) {
        other().receive(signal);
      }
    },
    outgoing: () => sending({}),
    onChange() {
      // A phone plays every voice that it receives.
      if (far.incoming.audio) {
        far.incoming.audio.enabled = false;
      }
    },
    onMessage: () => undefined,
    onParcel: () => undefined,
    onError: error => console.warn('A step of the self-check failed.', error),
  });
  const far: Link = new Link(
    false,
    endTowards(() => near),
  );
  const near: Link = new Link(true, {
    ...endTowards(() => far),
    connect: () => (connection = device().createConnection(relays)),
    outgoing: () => sending(inputs()),
  });

  return {
    near,
    far,
    async sample() {
      const stats: Stat[] = [];
      (await connection?.getStats())?.forEach(stat => stats.push(stat));
      return readSample(stats, Date.now());
    },
    close() {
      near.close();
      far.close();
    },
  };
}
