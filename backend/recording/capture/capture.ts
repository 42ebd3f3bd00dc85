import { queries } from '../../../core/calls/queries';
import { peopleOf, type SeatEntry } from '../../../core/calls/roster';
import type { Unsubscribe } from '../../../core/fields';
import { parseJson } from '../../../core/json';
import {
  signalsSchema,
  type Signal,
  type SignalDocument,
} from '../../../core/peer/signal';
import { sessionPart } from '../../calls/sessions';
import { buildQuery } from '../../shared/firestore';
import type { Segment, Span } from '../segment';
import type { CallWatch } from './callWatch';
import type { PeerSettings } from './peer';
import { Source } from './source';
import { Tape } from './tape';

export interface RecorderSeat {
  sessionId: string;
  uid: string;
  joinId: string;
}

/** A link to everyone in the call, and the media that has come over them. */
export class Capture {
  private readonly sources = new Map<string, { uid: string; source: Source }>();
  private tapes: Tape[] = [];
  private readonly stopSignals: Unsubscribe;

  constructor(
    private readonly seat: RecorderSeat,
    private readonly call: CallWatch,
    private readonly settings: PeerSettings,
    onError: (error: Error) => void,
  ) {
    this.stopSignals = buildQuery(
      queries.signalsTo(seat.sessionId, seat.uid, seat.joinId),
    ).onSnapshot(snapshot => {
      for (const { type, doc } of snapshot.docChanges()) {
        const { from, body } = doc.data() as SignalDocument;
        if (type === 'added') {
          parseJson(signalsSchema, body)?.forEach(signal =>
            this.sources.get(from)?.source.receive(signal),
          );
        }
      }
    }, onError);
  }

  /** The connection that the large tile's picture comes over, if it has one. */
  get presenter() {
    return [...this.sources.values()].find(
      ({ uid }) => this.call.expectedOf(uid).picture,
    )?.source.intake;
  }

  /** Follows the roster and keeps each link alive. Call this several times a second. */
  tend(now: number) {
    const { roster } = this.call.session;
    for (const person of peopleOf(roster)) {
      if (!this.sources.has(person.joinId)) {
        const source = this.linkTo(person);
        this.sources.set(person.joinId, { uid: person.uid, source });
      }
    }
    this.sources.forEach(({ uid, source }, joinId) => {
      if (roster[joinId]) {
        source.tend(now, this.call.expectedOf(uid));
      } else {
        source.close();
        this.sources.delete(joinId);
      }
    });
  }

  hearsAnyone(now: number) {
    return [...this.sources.values()].some(({ source }) => source.isHeard(now));
  }

  /** The people of whom something has been missing since before `time`. */
  missingSince(time: number) {
    return [...this.sources.values()]
      .filter(({ source }) => source.completeAt < time)
      .map(({ uid }) => uid);
  }

  cut({ from, to }: Span): Segment {
    const shown = this.presenter?.tape;
    const pieces = this.tapes.map(tape => tape.cut(to, tape === shown));
    const inUse = [...this.sources.values()].map(
      ({ source }) => source.intake?.tape,
    );
    this.tapes = this.tapes.filter(
      tape => inUse.includes(tape) || !tape.isEmpty,
    );
    return {
      from,
      to,
      scenes: this.call.cut(to),
      clips: pieces.flatMap(({ clips }) => clips),
      voices: pieces.map(({ voice }) => voice),
    };
  }

  close() {
    this.stopSignals();
    this.sources.forEach(({ source }) => source.close());
  }

  private linkTo(person: SeatEntry) {
    return new Source({
      settings: this.settings,
      newTape: () => {
        const tape = new Tape(person.uid);
        this.tapes.push(tape);
        return tape;
      },
      send: signal => this.send(person, signal),
    });
  }

  private async send(to: SeatEntry, signal: Signal) {
    const document: SignalDocument = {
      from: this.seat.joinId,
      to: to.joinId,
      toUid: to.uid,
      body: JSON.stringify([signal]),
    };
    await sessionPart(this.seat.sessionId, 'signals').create(document);
  }
}
