import { createSerialQueue } from '../serial';
import type { PeerConnection } from './rtc';
import type { Signal } from './signal';

const MAX_WAITING_CANDIDATES = 200;

export type Negotiable = Pick<
  PeerConnection,
  | 'createOffer'
  | 'createAnswer'
  | 'setLocalDescription'
  | 'setRemoteDescription'
  | 'addIceCandidate'
  | 'onicecandidate'
  | 'close'
>;

export interface NegotiationHost {
  /** Makes a connection, which replaces the one before. */
  open(): Negotiable;
  /** Chooses what is negotiated, just before an offer or an answer is made. */
  attach?(): void;
  /** The offer or the answer is set, and on its way. */
  onDescribed?(): void;
  /** Settles once the signal is stored. */
  send(signal: Signal): Promise<void>;
  onError(error: unknown): void;
}

type Of<Kind> = Extract<Signal, { kind: Kind }>;

/**
 * One side of an offer and answer. Only one side ever offers, so offers cannot
 * collide, and signals may arrive late, twice or in any order.
 */
export class Negotiation {
  private readonly queue = createSerialQueue();
  private connection?: Negotiable;
  private epoch = 0;
  /** The newest offer that was made or has arrived. */
  private round = 0;
  /** The rounds of the descriptions that the connection holds. */
  private localRound = 0;
  private remoteRound = 0;
  private waiting: Of<'candidate'>[] = [];
  private closed = false;

  constructor(private readonly host: NegotiationHost) {}

  /** Settles once the offer is stored, which takes as long as this side is offline. */
  async offer(how: 'restart' | 'rebuild') {
    let stored: Promise<void> | undefined;
    await this.run(async () => {
      const kept = how === 'restart' ? this.connection : undefined;
      const connection = kept ?? this.reopen(this.epoch + 1);
      this.host.attach?.();
      const offer = await connection.createOffer({ iceRestart: !!kept });
      this.localRound = ++this.round;
      stored = this.send({
        kind: 'offer',
        round: this.round,
        epoch: this.epoch,
        sdp: offer.sdp,
      });
      await connection.setLocalDescription(offer);
      this.host.onDescribed?.();
    });
    await stored;
  }

  receive(signal: Signal) {
    if (signal.kind === 'offer' && signal.round > this.round) {
      this.round = signal.round;
      void this.run(() => this.answer(signal));
    } else if (signal.kind === 'answer') {
      void this.run(() => this.accept(signal));
    } else if (
      signal.kind === 'candidate' &&
      this.waiting.length < MAX_WAITING_CANDIDATES
    ) {
      this.waiting.push(signal);
      void this.run(() => this.addCandidates());
    }
  }

  close() {
    this.closed = true;
    this.connection?.close();
  }

  private async answer({ round, epoch, sdp }: Of<'offer'>) {
    if (round < this.round) {
      return;
    }
    const connection =
      this.connection && epoch === this.epoch
        ? this.connection
        : this.reopen(epoch);
    await connection.setRemoteDescription({ type: 'offer', sdp });
    this.host.attach?.();
    const answer = await connection.createAnswer();
    this.localRound = round;
    this.remoteRound = round;
    void this.send({ kind: 'answer', round, sdp: answer.sdp });
    await connection.setLocalDescription(answer);
    this.addCandidates();
    this.host.onDescribed?.();
  }

  private async accept({ round, sdp }: Of<'answer'>) {
    if (round === this.localRound && round > this.remoteRound) {
      await this.connection?.setRemoteDescription({ type: 'answer', sdp });
      this.remoteRound = round;
      this.addCandidates();
    }
  }

  private addCandidates() {
    const due = this.waiting.filter(
      ({ round }) => round === this.remoteRound && round === this.localRound,
    );
    this.waiting = this.waiting.filter(({ round }) => round > this.remoteRound);
    due.forEach(({ candidate }) =>
      this.connection?.addIceCandidate(candidate).catch(this.report),
    );
  }

  private reopen(epoch: number) {
    this.connection?.close();
    const connection = this.host.open();
    connection.onicecandidate = ({ candidate: found }) => {
      if (found?.candidate && connection === this.connection) {
        const { candidate, sdpMid = null, sdpMLineIndex = null } = found;
        void this.send({
          kind: 'candidate',
          round: this.localRound,
          candidate: { candidate, sdpMid, sdpMLineIndex },
        });
      }
    };
    this.epoch = epoch;
    this.connection = connection;
    return connection;
  }

  private send(signal: Signal) {
    return this.host.send(signal).catch(this.report);
  }

  private run(step: () => void | Promise<void>) {
    return this.queue(() => (this.closed ? undefined : step())).catch(
      this.report,
    );
  }

  private readonly report = (error: unknown) => {
    if (!this.closed) {
      this.host.onError(error);
    }
  };
}
