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
import { pause } from '../../../core/serial';
import type { CallSeat } from '../../types/call';
import { buildQuery, docAt, type OnError } from '../documents';

/** Lets the first candidates travel in one document with their offer or answer. */
const GATHER_MS = 10;

export function createSignalSender({ sessionId, joinId }: CallSeat) {
  const batches = new Map<
    string,
    { signals: Signal[]; stored: Promise<void> }
  >();

  async function store(to: SeatEntry, signals: Signal[]) {
    await pause(GATHER_MS);
    batches.delete(to.joinId);
    const document: SignalDocument = {
      from: joinId,
      to: to.joinId,
      toUid: to.uid,
      body: JSON.stringify(signals),
    };
    await setDoc(docAt(`sessions/${sessionId}/signals/${uuid()}`), document);
  }

  return (to: SeatEntry, signal: Signal) => {
    const signals: Signal[] = [];
    const batch = batches.get(to.joinId) ?? {
      signals,
      stored: store(to, signals),
    };
    batches.set(to.joinId, batch);
    batch.signals.push(signal);
    return batch.stored;
  };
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
