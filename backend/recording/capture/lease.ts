import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { pause } from '../../../core/serial';
import type { SessionChange } from '../../calls/change';
import { sessionPart, type StoredSession } from '../../calls/sessions';
import { whileRenewing, type Crew, type Job } from '../jobs';
import {
  changeInCall,
  changeRecording,
  dropLegs,
  enterPieces,
  storeValue,
  unseatLegs,
} from '../records';
import type { Segment } from '../segment';
import type { Plan } from '../settings';
import { LEASE_MS, newLeg, RENEW_EVERY_MS, type Recording } from '../state';
import type { RecorderSeat } from './capture';

/** How long a segment waits in memory for a store that is down. */
const STORE_PATIENCE_MS = 5 * 60_000;
const STORE_AGAIN_MS = 1000;

/** A leg's seat, and all that it writes. Once it has lost its lease, it changes nothing in the call. */
export class LegLease {
  private constructor(
    private readonly crew: Crew,
    readonly job: Job,
    readonly seat: RecorderSeat,
    readonly plan: Plan,
    /** As it was when the leg took its seat. */
    readonly session: StoredSession,
  ) {}

  /** Gives null if the leg is no longer needed. */
  static async take(job: Job, crew: Crew) {
    const joinId = randomUUID();
    const uid = `recorder-${joinId}`;
    const taken = await changeInCall(crew, job, (recording, change) => {
      const leg = recording.legs.find(({ token }) => token === job.token);
      if (!leg) {
        return;
      }
      // A leg that has a seat already is being run again, because it died.
      recording.recorderDown ||= !!leg.joinId && leg === recording.legs[0];
      if (recording.stopped || leg !== recording.legs.at(-1)) {
        dropLegs(recording, change, [leg]);
        return;
      }
      unseatLegs(change, [leg]);
      Object.assign(leg, { joinId, until: Date.now() + LEASE_MS });
      change.seat(joinId, {
        uid,
        standing: 'recorder',
        platform: 'pc',
        hasCamera: false,
      });
    });
    const { session, recording } = taken;
    const seat = { sessionId: job.sessionId, uid, joinId };
    return recording && session.roster[joinId]
      ? new LegLease(crew, job, seat, recording.plan, session)
      : null;
  }

  /** The leg records from `at` on. A recording that starts with nobody heard has failed. */
  begin(at: number, heard: boolean) {
    return this.changeCall((recording, change) => {
      recording.recorderDown = false;
      recording.missingIds = [];
      if (recording.startedAt !== null || recording.stopped) {
        return;
      }
      if (heard) {
        recording.startedAt = at;
        recording.endsAt = at + this.plan.limitMs;
        change.log('record_start', recording.ownerId);
      } else {
        recording.outcome = 'failed';
      }
    });
  }

  tellMissing(uids: string[]) {
    return this.changeCall(recording => {
      recording.missingIds = uids;
    });
  }

  /** They store what they still hold, and then close. */
  relievePredecessors() {
    return this.changeCall(({ legs }, change, own) =>
      unseatLegs(change, legs.slice(0, own)),
    );
  }

  summonSuccessor() {
    return this.changeCall(({ legs, stopped }, _, own) => {
      if (!stopped && own === legs.length - 1) {
        legs.push(newLeg());
      }
    });
  }

  async renew() {
    const { sessionId, joinId } = this.seat;
    await changeRecording(this.crew, this.job, ({ legs }) => {
      for (const leg of legs.filter(held => held.joinId === joinId)) {
        leg.until = Date.now() + LEASE_MS;
      }
    });
    await sessionPart(sessionId, 'heartbeats', joinId).update({
      at: Timestamp.now(),
    });
  }

  async store(segment: Segment) {
    const { from, to } = segment;
    const key = await whileRenewing(
      this.job,
      () => this.renew(),
      this.upload(segment),
    );
    await enterPieces(this.crew, this.job, ({ waiting }) => {
      waiting.push({ from, to, key });
    });
  }

  close() {
    return this.changeCall((recording, change, own) => {
      dropLegs(recording, change, [recording.legs[own]]);
      recording.recorderDown ||= recording.legs.length === 0;
    });
  }

  private async upload(segment: Segment) {
    const blobs = this.crew.ports.blobs();
    for (let waitMs = STORE_AGAIN_MS; ; waitMs *= 2) {
      try {
        return await storeValue(blobs, this.job.recordingId, segment);
      } catch (error) {
        if (Date.now() > segment.to + STORE_PATIENCE_MS) {
          throw error;
        }
      }
      await pause(Math.min(waitMs, RENEW_EVERY_MS));
    }
  }

  /** `own` is this leg's place among the recording's legs. */
  private changeCall(
    edit: (recording: Recording, change: SessionChange, own: number) => void,
  ) {
    return changeInCall(this.crew, this.job, (recording, change) => {
      const own = recording.legs.findIndex(
        ({ joinId }) => joinId === this.seat.joinId,
      );
      if (own >= 0) {
        edit(recording, change, own);
      }
    });
  }
}
