import { createSerialQueue, pause } from '../../../core/serial';
import { iceServersFor } from '../../calls/relay';
import { WORK_LIMIT_MS, type Crew, type Job } from '../jobs';
import { RENEW_EVERY_MS } from '../state';
import { CallWatch } from './callWatch';
import { Capture } from './capture';
import { LegLease } from './lease';

const TICK_MS = 100;
/** How long the start waits for the slowest person, and for anyone at all. */
const WAIT_MS = { forAll: 10_000, forAnyone: 30_000 };
/** People are told of someone whose media has been missing for this long. */
const MISSED_AFTER_MS = 4000;
/** Two legs record side by side for this long. */
const OVERLAP_MS = 2000;
/** Lets what was captured before a cut arrive. */
const IN_FLIGHT_MS = 300;
const KEYFRAME_WAIT_MS = 2500;

/** One function's share of a recording: it joins the call, stores segments and hands over. */
class Leg {
  private readonly call: CallWatch;
  private readonly capture: Capture;
  private readonly writes = createSerialQueue();
  private readonly failure = new AbortController();
  private readonly seatedAt = Date.now();
  private renewedAt = this.seatedAt;
  /** Where the open segment starts, once media arrives. */
  private from?: number;
  private toldMissing = '';
  private agenda: { at: number; write(): Promise<unknown> }[] = [];

  constructor(
    private readonly lease: LegLease,
    { ports }: Crew,
  ) {
    const { seat } = lease;
    const settings = {
      ...ports.recorder().network,
      iceServers: iceServersFor(seat.uid, ports.relay()),
    };
    this.call = new CallWatch(seat, lease.session, this.fail);
    this.capture = new Capture(seat, this.call, settings, this.fail);
  }

  async run() {
    try {
      while (Date.now() < this.endsAt + IN_FLIGHT_MS) {
        this.failure.signal.throwIfAborted();
        if (this.call.loaded && !this.call.unseatedAt) {
          this.tick(Date.now());
        }
        await pause(TICK_MS);
      }
      this.cut(this.endsAt);
      await this.writes(() => this.lease.close());
      this.failure.signal.throwIfAborted();
    } finally {
      this.capture.close();
      this.call.close();
    }
  }

  private get endsAt() {
    const { session, unseatedAt } = this.call;
    const status = session.recordings.find(
      ({ id }) => id === this.lease.job.recordingId,
    );
    if (!status || status.state === 'failed') {
      return 0;
    }
    return Math.round(
      Math.min(
        status.endsAt ?? Infinity,
        this.seatedAt + WORK_LIMIT_MS,
        // The successor has all of the overlap, and this leg's links close at its end.
        session.endedAt?.toMillis() ??
          (unseatedAt ?? Infinity) - OVERLAP_MS / 2,
      ),
    );
  }

  private tick(now: number) {
    this.capture.tend(now);
    if (now - this.renewedAt >= RENEW_EVERY_MS) {
      this.renewedAt = now;
      this.write(() => this.lease.renew());
    }
    if (this.from === undefined) {
      this.awaitMedia(now);
    } else if (now < this.endsAt) {
      this.agenda
        .filter(({ at }) => at <= now)
        .forEach(due => this.write(due.write));
      this.agenda = this.agenda.filter(({ at }) => at > now);
      this.tellMissing(now);
      this.cutIfDue(this.from, now);
    }
  }

  private awaitMedia(now: number) {
    const { capture, lease } = this;
    const waited = now - this.seatedAt;
    const complete = capture.missingSince(now).length === 0;
    const heard = capture.hearsAnyone(now);
    if (
      heard ? !complete && waited < WAIT_MS.forAll : waited < WAIT_MS.forAnyone
    ) {
      return;
    }
    this.from = now;
    this.write(() => lease.begin(now, heard));
    this.agenda = [
      { at: now + OVERLAP_MS, write: () => lease.relievePredecessors() },
      { at: now + lease.plan.legMs, write: () => lease.summonSuccessor() },
    ];
  }

  private tellMissing(now: number) {
    const uids = this.capture.missingSince(now - MISSED_AFTER_MS);
    this.call.setMissing(uids, now);
    if (String(uids) !== this.toldMissing) {
      this.toldMissing = String(uids);
      this.write(() => this.lease.tellMissing(uids));
    }
  }

  /** Cuts at a keyframe if one comes. Otherwise the next segment repeats the frames since the last. */
  private cutIfDue(from: number, now: number) {
    const dueAt = from + this.lease.plan.segmentMs;
    const { presenter } = this.capture;
    if (now < dueAt) {
      return;
    }
    if (!presenter || now > dueAt + KEYFRAME_WAIT_MS) {
      this.cut(now - IN_FLIGHT_MS);
    } else if (presenter.keyframeArrivedAt < dueAt) {
      presenter.askForKeyframe(now);
    } else if (now >= presenter.keyframeArrivedAt + IN_FLIGHT_MS) {
      this.cut(presenter.tape.lastKeyframeAt() ?? dueAt);
    }
  }

  private cut(to: number) {
    if (this.from !== undefined && to > this.from) {
      const segment = this.capture.cut({ from: this.from, to });
      this.from = to;
      this.write(() => this.lease.store(segment));
    }
  }

  private write(job: () => Promise<unknown>) {
    this.writes(job).catch(this.fail);
  }

  private readonly fail = (error: unknown) => this.failure.abort(error);
}

/** If this throws, or its process dies, the queue runs it again and it resumes on a new seat. */
export async function runLeg(job: Job, crew: Crew) {
  const lease = await LegLease.take(job, crew);
  if (lease) {
    await new Leg(lease, crew).run();
  }
}
