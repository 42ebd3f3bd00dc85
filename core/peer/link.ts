import { createSerialQueue } from '../serial';
import { parcelBitrate, type VideoShare } from './budget';
import {
  HealthMeter,
  UNMEASURED,
  worstOf,
  type Load,
  type Quality,
} from './health';
import { KINDS, Media } from './media';
import { readMessage, type PeerMessage } from './messages';
import { Negotiation } from './negotiation';
import { ParcelSender, receiveParcels, type Parcel } from './parcels';
import { Pipe } from './pipe';
import { nextRetry, type Retry } from './retryPolicy';
import type { PeerConnection, Stat, Track } from './rtc';
import { readSample } from './sample';
import type { Signal } from './signal';
import { askForSturdyVoice } from './voice';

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

/** The connection to one other seat: its media, its two channels and its recovery. */
export class Link {
  state: LinkState = 'connecting';
  health = UNMEASURED;
  incoming: { audio?: Track; video?: Track } = {};

  private readonly negotiation: Negotiation;
  private readonly pipes: Record<'messages' | 'parcels', Pipe>;
  private readonly parcels: ParcelSender;
  private mediaQueue = createSerialQueue();
  private connection?: PeerConnection;
  private media?: Media;
  private meter = new HealthMeter();
  /** Each side sees only part of a link, so they swap verdicts and go by the worse. */
  private verdicts: Record<'told' | 'heard', Quality> = {
    told: 'good',
    heard: 'good',
  };
  private attempts = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private closed = false;

  constructor(
    private readonly offers: boolean,
    private readonly host: LinkHost,
  ) {
    const onMessage = (data: unknown) => {
      const message = readMessage(data);
      if (message?.kind === 'quality') {
        this.verdicts.heard = message.quality;
      } else if (message) {
        host.onMessage(message);
      }
    };
    this.pipes = {
      messages: new Pipe(onMessage, host.onChange),
      parcels: new Pipe(receiveParcels(host.onParcel), host.onChange),
    };
    this.parcels = new ParcelSender(this.pipes.parcels, kind =>
      parcelBitrate(kind, host.outgoing().share, this.health),
    );
    this.negotiation = new Negotiation({
      open: () => this.open(),
      attach: () => (this.incoming = this.media?.openBothWays() ?? {}),
      // Tracks and the screen follow the description, so that neither delays it.
      onDescribed: () => {
        void this.refresh();
        host.onChange();
      },
      send: signal =>
        host.signal(
          'sdp' in signal
            ? { ...signal, sdp: askForSturdyVoice(signal.sdp) }
            : signal,
        ),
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

  /** Settles when the parcel has left, or is given up because it is no longer `wanted`. */
  async ship(parcel: Parcel, wanted = () => true) {
    if (this.channelsOpen) {
      const sending = this.parcels.send(parcel, wanted).catch(this.report);
      await Promise.all([this.refresh(), sending]);
      await this.refresh();
    }
  }

  /** Brings the senders in line with what the host wants sent. */
  refresh() {
    const { media } = this;
    return this.mediaQueue(() =>
      media === this.media
        ? media?.apply(this.host.outgoing(), this.health, this.parcels.hasStill)
        : undefined,
    ).catch(this.report);
  }

  async measure() {
    const { meter } = this;
    if (this.state !== 'connected') {
      return;
    }
    Object.values(this.pipes).forEach(pipe => pipe.askAgainIfUngreeted());
    const report = await this.connection?.getStats().catch(this.report);
    if (!report || meter !== this.meter) {
      return;
    }
    const stats: Stat[] = [];
    report.forEach(stat => stats.push(stat));
    const seen = meter.read(readSample(stats, Date.now()), this.load);
    const { quality } = seen;
    const { told, heard } = this.verdicts;
    if (quality !== told && this.tell({ kind: 'quality', quality })) {
      this.verdicts.told = quality;
    }
    this.health = { ...seen, quality: worstOf([quality, heard]) };
    this.host.onChange();
    await this.refresh();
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
    this.media = undefined;
    clearTimeout(this.retryTimer);
    this.dropChannels();
    this.negotiation.close();
  }

  private get load(): Load {
    if (this.parcels.hasStill) {
      return 'parcel';
    }
    const { video, share } = this.host.outgoing();
    return video && share.role === 'camera' ? 'view' : 'light';
  }

  private dropChannels() {
    Object.values(this.pipes).forEach(pipe => pipe.drop());
  }

  private open() {
    const connection = this.host.connect();
    this.connection = connection;
    this.media = new Media(connection);
    // A browser never settles what was under way on a connection that is closed.
    this.mediaQueue = createSerialQueue();
    this.verdicts = { told: 'good', heard: 'good' };
    this.dropChannels();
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

  private onState(state: string) {
    if (state === 'connected') {
      this.state = 'connected';
      this.attempts = 0;
      clearTimeout(this.retryTimer);
      void this.refresh();
    } else if (this.state === 'connected') {
      this.state = 'interrupted';
      // It may come back on another network, so it is judged afresh.
      this.meter = new HealthMeter();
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
