import { onSnapshot, setDoc } from 'firebase/firestore';
import { v4 as uuid } from 'uuid';
import { queries } from '../../../core/calls/queries';
import type { SeatEntry } from '../../../core/calls/roster';
import { parseJson } from '../../../core/json';
import {
  signalsSchema,
  type Signal,
  type SignalDocument,
} from '../../../core/peer/signal';
import { deferred, pause } from '../../../core/serial';
import type { CallSeat } from '../../types/call';
import { buildQuery, docAt, type OnError } from '../documents';

/** An offer or an answer leaves at once. Candidates that miss it wait this long for more. */
const GATHER_MS = 50;
/** A join waits no longer than this for its offers. */
const OPENING_LIMIT_MS = 400;

interface Batch {
  signals: Signal[];
  stored: Promise<void>;
}

/** Sends one seat's signals. Its first offers travel with the join, which saves a round trip. */
export class SignalSender {
  private readonly batches = new Map<string, Batch>();
  private readonly seated = deferred();
  private onSignal?: () => void;

  constructor(private readonly seat: CallSeat) {}

  send(to: SeatEntry, signal: Signal) {
    const signals: Signal[] = [];
    const batch = this.batches.get(to.joinId) ?? {
      signals,
      stored: this.store(to, signals, signal.kind === 'candidate'),
    };
    this.batches.set(to.joinId, batch);
    batch.signals.push(signal);
    this.onSignal?.();
    return batch.stored;
  }

  /** Waits for an offer and a candidate for each of `peers`. */
  async awaitOpening(peers: number) {
    const ready = deferred();
    this.onSignal = () =>
      [...this.batches.values()].filter(({ signals }) => signals.length > 1)
        .length >= peers && ready.resolve();
    this.onSignal();
    await Promise.race([
      ready.promise.then(() => pause(0)),
      pause(OPENING_LIMIT_MS),
    ]);
    this.onSignal = undefined;
  }

  /** Takes out what is waiting, for the join to carry. */
  takeOpening() {
    return [...this.batches].map(([to, { signals }]) => ({
      to,
      body: JSON.stringify(signals.splice(0)),
    }));
  }

  /** The join has gone through, so the rules now allow this seat to write. */
  release() {
    this.seated.resolve();
  }

  private async store(to: SeatEntry, signals: Signal[], gather: boolean) {
    await Promise.all([gather && pause(GATHER_MS), this.seated.promise]);
    this.batches.delete(to.joinId);
    if (signals.length > 0) {
      const document: SignalDocument = {
        from: this.seat.joinId,
        to: to.joinId,
        toUid: to.uid,
        body: JSON.stringify(signals),
      };
      await setDoc(
        docAt(`sessions/${this.seat.sessionId}/signals/${uuid()}`),
        document,
      );
    }
  }
}

export function watchSignals(
  { sessionId, uid, joinId }: CallSeat,
  onSignal: (from: string, signal: Signal) => void,
  onError: OnError,
) {
  return onSnapshot(
    buildQuery(queries.signalsTo(sessionId, uid, joinId)),
    snapshot => {
      for (const change of snapshot
        .docChanges()
        .filter(({ type }) => type === 'added')) {
        const { from, body } = change.doc.data() as SignalDocument;
        parseJson(signalsSchema, body)?.forEach(signal =>
          onSignal(from, signal),
        );
      }
    },
    onError,
  );
}
