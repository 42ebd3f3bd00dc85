// Runs the recorder's bookkeeping in this process, where each job waits until the test runs it.
import { randomUUID } from 'node:crypto';
import { changeSession } from '../../../backend/calls/change';
import { newSession, sessionRef } from '../../../backend/calls/sessions';
import { startRecording } from '../../../backend/recording/actions';
import { LegLease } from '../../../backend/recording/capture/lease';
import { runFinisher } from '../../../backend/recording/finish/finisher';
import {
  changeRecording,
  discardRecording,
  workFolder,
} from '../../../backend/recording/records';
import { gapSegment } from '../../../backend/recording/segment';
import { STANDARD_PLAN } from '../../../backend/recording/settings';
import { sweepRecordings } from '../../../backend/recording/sweep';
import { createDiskStore } from '../../../dev/blobs/diskStore';
import { admin } from '../../../dev/stack/admin';
import { currentStack } from '../../../dev/stack/stack';
import { runSweep } from '../../../dev/stack/sweep';
import { stored, storedIn } from '../../support/calls';

const blobs = createDiskStore(currentStack());
const plan = { ...STANDARD_PLAN, longSide: 64 };

async function liveCall() {
  const member = { id: randomUUID(), orgId: randomUUID() };
  const sessionId = randomUUID();
  await admin().db.doc(`users/${member.id}`).set({ orgId: member.orgId });
  await sessionRef(sessionId).set(newSession(sessionId, 'call', member));
  await changeSession(sessionId, change => {
    change.seat('seat', {
      uid: member.id,
      standing: 'member',
      platform: 'pc',
      hasCamera: true,
    });
    change.transaction.set(
      sessionRef(sessionId).collection('participants').doc(member.id),
      {},
    );
  });
  const jobs = { recordLeg: [], finishRecording: [] };
  const crew = {
    ports: { blobs: () => blobs, recorder: () => ({ plan }) },
    dispatch: async (kind, job) =>
      job.sessionId === sessionId && jobs[kind].push(job),
  };
  const session = () => stored(`sessions/${sessionId}`);
  return {
    member,
    sessionId,
    jobs,
    crew,
    session,
    states: async () => (await session()).recordings.map(({ state }) => state),
    end: () => changeSession(sessionId, change => change.end()),
    async finish() {
      while (jobs.finishRecording.length > 0) {
        await runFinisher(jobs.finishRecording.shift(), crew);
      }
    },
  };
}

/** A call whose first leg has stored one second. */
async function recordedCall() {
  const call = await liveCall();
  const { recordingId } = await startRecording(
    call.crew,
    call.sessionId,
    call.member,
  );
  const leg = await LegLease.take(call.jobs.recordLeg.shift(), call.crew);
  const from = Date.now() - 5000;
  await leg.begin(from, true);
  await leg.store(gapSegment({ from, to: from + 1000 }));
  async function expectCleared() {
    expect(await stored(`recordings/${recordingId}`)).toBeUndefined();
    expect(await blobs.list(workFolder(recordingId))).toEqual([]);
  }
  return {
    ...call,
    leg,
    from,
    expectCleared,
    item: () => stored(`media/${recordingId}`),
  };
}

test('a leg that goes silent is replaced, what it stored is kept, and the clean-up waits', async () => {
  const { crew, leg, from, jobs, ...call } = await recordedCall();
  await changeRecording(crew, leg.job, ({ legs }) => (legs[0].until = 0));
  await sweepRecordings(crew);
  expect(await call.states()).toEqual(['interrupted']);
  expect(await LegLease.take(leg.job, crew)).toBeNull();

  const next = await LegLease.take(jobs.recordLeg.shift(), crew);
  await next.begin(from + 1500, true);
  await leg.tellMissing(['someone']);
  expect(await call.states()).toEqual(['on']);
  await next.store(gapSegment({ from: from + 1500, to: from + 2000 }));
  await call.end();
  await next.close();
  await runSweep();
  expect(await call.session()).toMatchObject({
    cleanedUp: false,
    recordings: [{ state: 'processing' }],
  });

  // A task can be delivered twice.
  jobs.finishRecording.push(...jobs.finishRecording);
  await call.finish();
  await leg.store(gapSegment({ from: from + 1000, to: from + 1200 }));
  await runSweep();
  expect(await call.item()).toMatchObject({
    durationMs: 2000,
    ownerId: call.member.id,
  });
  expect(await call.session()).toMatchObject({
    cleanedUp: true,
    recordings: [],
    recordingCount: 1,
  });
  const types = (await storedIn(`sessions/${call.sessionId}/events`)).map(
    ({ type }) => type,
  );
  expect(types.filter(type => type.startsWith('record')).sort()).toEqual([
    'record_start',
    'record_stop',
  ]);
  await call.expectCleared();
});

test('two people who press Record at once get one recording', async () => {
  const { crew, sessionId, member, jobs } = await liveCall();
  const first = await startRecording(crew, sessionId, member);
  expect(await startRecording(crew, sessionId, member)).toEqual(first);
  expect(jobs.recordLeg).toHaveLength(1);
  await admin().db.doc(`recordings/${first.recordingId}`).delete();
});

test('a recorder that cannot be queued, or that hears nobody, is a failure', async () => {
  const { crew, sessionId, member, jobs, states, finish } = await liveCall();
  const down = {
    ...crew,
    dispatch: (kind, job) =>
      kind === 'recordLeg'
        ? Promise.reject(new Error('The queue is down.'))
        : crew.dispatch(kind, job),
  };
  await expect(startRecording(down, sessionId, member)).rejects.toThrow(
    'could not start',
  );
  await startRecording(crew, sessionId, member);
  const leg = await LegLease.take(jobs.recordLeg.shift(), crew);
  await leg.begin(Date.now(), false);
  await leg.close();
  await finish();
  expect(await states()).toEqual(['failed', 'failed']);
});

test('a stop during a hand-over loses nothing, even if the newer leg closes first', async () => {
  const { crew, leg, from, jobs, ...call } = await recordedCall();
  const { recordingId } = leg.job;
  await leg.summonSuccessor();
  const next = await LegLease.take(jobs.recordLeg.shift(), crew);
  await call.end();
  await next.store(gapSegment({ from: from + 2000, to: from + 3000 }));
  await next.close();
  await call.finish();
  expect((await stored(`recordings/${recordingId}`)).doneUntil).toBe(
    from + 1000,
  );

  await leg.store(gapSegment({ from: from + 1000, to: from + 2500 }));
  await leg.close();
  await call.finish();
  expect(await call.item()).toMatchObject({ durationMs: 3000 });
});

/** A stopped recording, and a way to sweep it after some minutes without progress. */
async function stalledCall() {
  const call = await recordedCall();
  await call.end();
  await call.leg.close();
  async function sweepAfter(minutes: number) {
    await changeRecording(call.crew, call.leg.job, recording => {
      recording.finisher.until = 0;
      recording.progressAt -= minutes * 60_000;
      recording.stalledAt &&= recording.stalledAt - minutes * 60_000;
    });
    await sweepRecordings(call.crew);
  }
  return { ...call, sweepAfter };
}

const storeDown = () => Promise.reject(new Error('Store down'));

test('a recording that makes no progress fails, and does not process for ever', async () => {
  const call = await stalledCall();
  const halfPublished = `media/${call.leg.job.recordingId}/`;
  await blobs.write(
    `${halfPublished}original`,
    Buffer.from('MP4'),
    'video/mp4',
  );
  await call.sweepAfter(10);
  await call.sweepAfter(23 * 60);
  expect(await call.states()).toEqual(['processing']);
  await call.sweepAfter(60);
  await call.finish();
  expect(await call.states()).toEqual(['failed']);
  expect(await blobs.list(halfPublished)).toEqual([]);
  await call.expectCleared();
});

test('a long outage of the store or the functions does not fail a recording', async () => {
  const { crew, ...call } = await stalledCall();
  crew.ports.blobs = () => ({ list: storeDown });
  await call.sweepAfter(60);
  await call.sweepAfter(60);
  crew.ports.blobs = () => blobs;
  await call.sweepAfter(60);
  await call.finish();
  expect(await call.item()).toMatchObject({ durationMs: 1000 });
});

test('a segment waits for a store that is down, though not for ever', async () => {
  const { crew, leg, from, ...call } = await recordedCall();
  const write = jest.fn(blobs.write).mockImplementationOnce(storeDown);
  crew.ports.blobs = () => ({ ...blobs, write });
  await leg.store(gapSegment({ from: from + 1000, to: from + 2000 }));
  write.mockImplementationOnce(storeDown);
  await expect(leg.store(gapSegment({ from: 0, to: 1 }))).rejects.toThrow(
    'Store down',
  );
  await call.end();
  await leg.close();
  await call.finish();
  expect(await call.item()).toMatchObject({ durationMs: 2000 });
});

/** Runs `happen` just before the first write to the store whose key starts so. */
function interrupt(crew, prefix: string, happen: () => Promise<unknown>) {
  let happened;
  crew.ports.blobs = () => ({
    ...blobs,
    async write(key, ...rest) {
      await (key.startsWith(prefix) && (happened ??= happen()));
      return blobs.write(key, ...rest);
    },
  });
}

test('a part that is finished after its recording was cleared away is not kept', async () => {
  const { crew, leg, ...call } = await recordedCall();
  interrupt(crew, 'recordings/', async () => {
    await discardRecording(crew, leg.job);
    await leg.close();
    await call.finish();
  });
  await call.finish();
  await call.expectCleared();
});

test('the timeline leaves out the notes of someone who is deleted while the video is stored', async () => {
  const { crew, leg, from, member, sessionId, ...call } = await recordedCall();
  const leaverId = randomUUID();
  for (const authorId of [member.id, leaverId]) {
    await sessionRef(sessionId)
      .collection('annotations')
      .add({
        type: 'text',
        text: 'Check this',
        authorId,
        createdAt: new Date(from + 500),
        deleted: true,
        deletedAt: new Date(0),
      });
  }
  await call.end();
  await leg.close();
  interrupt(crew, 'media/', () =>
    admin().db.doc(`users/${leaverId}`).set({ deleted: true }),
  );
  await call.finish();
  expect(
    await stored(`media/${leg.job.recordingId}/timeline/call`),
  ).toMatchObject({
    moments: [{ authorId: member.id }],
    authorIds: [member.id],
  });
});

test.each([
  ['is discarded', ({ crew, leg }) => discardRecording(crew, leg.job)],
  [
    'loses its owner',
    ({ member }) =>
      admin().db.doc(`users/${member.id}`).update({ deleted: true }),
  ],
])('nothing is kept of a recording that %s', async (_, happen) => {
  const call = await recordedCall();
  await call.end();
  await happen(call);
  await call.leg.close();
  await call.finish();
  expect(await call.item()).toBeUndefined();
  expect(await blobs.list(`media/${call.leg.job.recordingId}/`)).toEqual([]);
  expect(await call.session()).toMatchObject({
    recordings: [],
    recordingCount: 0,
  });
  await call.expectCleared();
});
