import { createSerialQueue } from '../serial';
import { parcelBitrate, planVideo, type VideoShare } from './budget';
import { readHealth, UNMEASURED } from './health';
import { readMessage, type PeerMessage } from './messages';
import { Negotiation } from './negotiation';
import { receiveParcels, sendParcel, type Parcel } from './parcels';
import { Pipe } from './pipe';
import { nextRetry, type Retry } from './retryPolicy';
import type { PeerConnection, Stat, Track } from './rtc';
import type { Signal } from './signal';

export interface Outgoing {
  audio: Track | null;
  video: Track | null;
  share: VideoShare;
}

export interface LinkHost {
  connect(): PeerConnection;
  signal(signal: Signal): Promise<void>;
  outgoing(): Outgoing;
  /** The state, the tracks, the channel or the health changed. */
  onChange(): void;
  onMessage(message: PeerMessage): void;
  onParcel(parcel: Parcel): void;
  onError(error: unknown): void;
}

export type LinkState = 'connecting' | 'connected' | 'interrupted';

const KINDS = ['audio', 'video'] as const;

/** The connection to one other seat: its media, its two channels and its recovery. */
export class Link {
  state: LinkState = 'connecting';
  health = UNMEASURED;
  incoming: { audio?: Track; video?: Track } = {};

  private readonly negotiation: Negotiation;
  private readonly pipes: Record<'messages' | 'parcels', Pipe>;
  private readonly parcelQueue = createSerialQueue();
  private readonly senderQueue = createSerialQueue();
  private connection?: PeerConnection;
  private applied: {
    audio?: Track | null;
    video?: Track | null;
    plan?: string;
  } = {};
  private attempts = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private closed = false;

  constructor(
    private readonly offers: boolean,
    private readonly host: LinkHost,
  ) {
    const onMessage = (data: unknown) => {
      const message = readMessage(data);
      if (message) {
        host.onMessage(message);
      }
    };
    this.pipes = {
      messages: new Pipe(onMessage, host.onChange),
      parcels: new Pipe(receiveParcels(host.onParcel), host.onChange),
    };
    this.negotiation = new Negotiation({
      open: () => this.open(),
      attach: () => this.attach(),
      send: host.signal,
      onError: host.onError,
    });
    if (offers) {
      void this.attempt('rebuild');
    }
  }

  get channelsOpen() {
    return (
      this.state === 'connected' &&
      this.pipes.messages.open &&
      this.pipes.parcels.open
    );
  }

  receive(signal: Signal) {
    if (signal.kind !== (this.offers ? 'offer' : 'answer')) {
      this.negotiation.receive(signal);
    }
  }

  /** Says whether it was sent. Nothing is kept for later: Firestore covers the gaps. */
  tell(message: PeerMessage) {
    return (
      this.channelsOpen && this.pipes.messages.send(JSON.stringify(message))
    );
  }

  ship(parcel: Parcel) {
    if (this.channelsOpen) {
      this.parcelQueue(() =>
        sendParcel(this.pipes.parcels, parcel, () =>
          parcelBitrate(this.health),
        ),
      ).catch(this.report);
    }
  }

  /** Brings the senders in line with what the host wants sent. */
  refresh() {
    return this.senderQueue(() => this.applyOutgoing()).catch(this.report);
  }

  async measure() {
    if (this.state === 'connected') {
      const stats: Stat[] = [];
      (await this.connection?.getStats().catch(this.report))?.forEach(stat =>
        stats.push(stat),
      );
      this.health = readHealth(stats);
      this.host.onChange();
      await this.refresh();
    }
  }

  /** The network is back, so there is no reason to wait for the next attempt. */
  retryNow() {
    if (this.offers && this.state === 'interrupted') {
      this.attempts = 0;
      void this.attempt('restart');
    }
  }

  close() {
    this.closed = true;
    clearTimeout(this.retryTimer);
    this.negotiation.close();
  }

  private open() {
    const connection = this.host.connect();
    this.connection = connection;
    this.applied = {};
    connection.onconnectionstatechange = () =>
      connection === this.connection &&
      this.onState(connection.connectionState);
    if (this.offers) {
      KINDS.forEach(kind =>
        connection.addTransceiver(kind, { direction: 'sendrecv' }),
      );
      Object.entries(this.pipes).forEach(([label, pipe]) =>
        pipe.use(connection.createDataChannel(label), true),
      );
    } else {
      connection.ondatachannel = ({ channel }) =>
        this.pipes[channel.label === 'parcels' ? 'parcels' : 'messages'].use(
          channel,
          false,
        );
    }
    return connection;
  }

  private transceiver(kind: string) {
    return this.connection
      ?.getTransceivers()
      .find(({ receiver }) => receiver.track.kind === kind);
  }

  // Both kinds are always negotiated both ways, so a camera can come and go with no new offer.
  private async attach() {
    for (const kind of KINDS) {
      const transceiver = this.transceiver(kind);
      if (transceiver) {
        transceiver.direction = 'sendrecv';
      }
      this.incoming[kind] = transceiver?.receiver.track;
    }
    await this.refresh();
    this.host.onChange();
  }

  private async applyOutgoing() {
    const { applied } = this;
    const outgoing = this.host.outgoing();
    for (const kind of KINDS) {
      const sender = this.transceiver(kind)?.sender;
      if (sender && applied[kind] !== outgoing[kind]) {
        await sender.replaceTrack(outgoing[kind]);
        applied[kind] = outgoing[kind];
      }
    }
    const plan = planVideo(outgoing.share, this.health);
    const sender = this.transceiver('video')?.sender;
    const parameters =
      JSON.stringify(plan) === applied.plan
        ? undefined
        : sender?.getParameters();
    if (sender && parameters?.encodings.length) {
      Object.assign(parameters.encodings[0], plan);
      // The plan sets the size, so WebRTC must not start small or shrink it further.
      parameters.degradationPreference = 'maintain-resolution';
      await sender.setParameters(parameters);
      applied.plan = JSON.stringify(plan);
    }
  }

  private onState(state: string) {
    if (state === 'connected') {
      this.state = 'connected';
      this.attempts = 0;
      clearTimeout(this.retryTimer);
      void this.refresh();
    } else if (this.state === 'connected') {
      this.state = 'interrupted';
      this.health = UNMEASURED;
      this.scheduleRetry();
    }
    this.host.onChange();
  }

  private scheduleRetry() {
    clearTimeout(this.retryTimer);
    if (this.offers && !this.closed && this.state !== 'connected') {
      const { afterMs, how } = nextRetry(
        this.attempts,
        this.state === 'interrupted',
      );
      this.retryTimer = setTimeout(() => this.attempt(how), afterMs);
    }
  }

  // The next attempt is timed from when this one's offer is stored, so none pile up while offline.
  private async attempt(how: Retry['how']) {
    clearTimeout(this.retryTimer);
    this.attempts += 1;
    await this.negotiation.offer(how);
    this.scheduleRetry();
  }

  private readonly report = (error: unknown): undefined => {
    if (!this.closed) {
      this.host.onError(error);
    }
  };
}
