import { planVideo, planVoice } from './budget';
import type { LinkHealth } from './health';
import type { Outgoing } from './link';
import type { Encoding, PeerConnection, Track } from './rtc';

export const KINDS = ['audio', 'video'] as const;
type Kind = (typeof KINDS)[number];

/** The audio and video of one connection. It asks WebRTC only for what has changed. */
export class Media {
  private readonly tracks: Partial<Record<Kind, Track | null>> = {};
  private readonly plans: Partial<Record<Kind, string>> = {};

  constructor(private readonly connection: PeerConnection) {}

  /** Both kinds are always negotiated both ways, so a camera can come and go with no new offer. */
  openBothWays() {
    const incoming: Partial<Record<Kind, Track>> = {};
    for (const kind of KINDS) {
      const transceiver = this.transceiver(kind);
      if (transceiver) {
        transceiver.direction = 'sendrecv';
        incoming[kind] = transceiver.receiver.track;
      }
    }
    return incoming;
  }

  async apply(outgoing: Outgoing, health: LinkHealth, yielding: boolean) {
    for (const kind of KINDS) {
      const sender = this.transceiver(kind)?.sender;
      if (sender && this.tracks[kind] !== outgoing[kind]) {
        await sender.replaceTrack(outgoing[kind]);
        this.tracks[kind] = outgoing[kind];
      }
    }
    const { bitrate, bufferMs } = planVoice(health);
    const receiver = this.transceiver('audio')?.receiver;
    if (receiver && (receiver.jitterBufferTarget ?? null) !== bufferMs) {
      receiver.jitterBufferTarget = bufferMs;
    }
    await this.encode('audio', { maxBitrate: bitrate });
    await this.encode('video', planVideo(outgoing.share, health, yielding));
  }

  private transceiver(kind: Kind) {
    return this.connection
      .getTransceivers()
      .find(({ receiver }) => receiver.track.kind === kind);
  }

  private async encode(kind: Kind, plan: Encoding) {
    const sender = this.transceiver(kind)?.sender;
    if (!sender || JSON.stringify(plan) === this.plans[kind]) {
      return;
    }
    // Edited in place: on a phone these are class instances that serialise themselves.
    const parameters = sender.getParameters();
    // The answering side has no encoding until its answer is set.
    if (parameters.encodings.length > 0) {
      Object.assign(parameters.encodings[0], plan);
      if (kind === 'video') {
        // The plan sets the size, so WebRTC must not start small or shrink it further.
        parameters.degradationPreference = 'maintain-resolution';
      }
      await sender.setParameters(parameters);
      this.plans[kind] = JSON.stringify(plan);
    }
  }
}
