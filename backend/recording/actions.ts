import { randomUUID } from 'node:crypto';
import { queries } from '../../core/media/queries';
import { tookPart } from '../../core/chat/model';
import type { RecordingApi } from '../../core/recording/api';
import {
  MAX_LISTED_RECORDINGS,
  STARTS_ALLOWED,
} from '../../core/recording/limits';
import { runningRecording } from '../../core/recording/model';
import { changeSession, requireSeat } from '../calls/change';
import { readSession, type StoredSession } from '../calls/sessions';
import { removeItem } from '../media/items';
import type { Member } from '../shared/caller';
import type { Handlers } from '../shared/domain';
import { forbidden, logFailure, notNow, tooMany } from '../shared/errors';
import { pagesOf } from '../shared/firestore';
import { limitRate } from '../shared/rateLimit';
import { queuedCrew, type Crew } from './jobs';
import {
  changeInCall,
  changeRecording,
  discardRecording,
  dropLegs,
  stop,
} from './records';
import { newRecording } from './state';

function requireRecordingRights(session: StoredSession, member: Member) {
  if (requireSeat(session, member.id).standing !== 'member') {
    throw forbidden("Only members of the call's organisation can record it.");
  }
}

export async function startRecording(
  crew: Crew,
  sessionId: string,
  member: Member,
) {
  const key = { sessionId, recordingId: randomUUID() };
  let queued = true;
  const watched: Crew = {
    ...crew,
    dispatch: (kind, job) =>
      crew.dispatch(kind, job).catch(error => {
        queued = false;
        logFailure('A recorder could not be queued', key)(error);
      }),
  };
  const { session } = await changeInCall(
    watched,
    key,
    () => undefined,
    ({ session: call }) => {
      requireRecordingRights(call, member);
      if (runningRecording(call)) {
        return undefined;
      }
      if (call.recordings.length >= MAX_LISTED_RECORDINGS) {
        throw tooMany('Too many recordings of this call are unfinished.');
      }
      const { plan } = crew.ports.recorder();
      return newRecording({
        sessionId,
        orgId: call.orgId,
        ownerId: member.id,
        plan,
      });
    },
  );
  if (!queued) {
    await changeInCall(watched, key, (recording, change) => {
      recording.outcome = 'failed';
      dropLegs(recording, change, recording.legs);
    });
    throw notNow('The recording could not start. Try again.');
  }
  return { recordingId: runningRecording(session)?.id ?? key.recordingId };
}

export const recordingHandlers = {
  async start({ sessionId }, caller, ports) {
    const member = await caller.member();
    await limitRate(
      [{ key: `record:${member.id}`, ...STARTS_ALLOWED }],
      'You have started many recordings. Try again in a few minutes.',
    );
    return startRecording(queuedCrew(ports), sessionId, member);
  },

  async stop(key, caller, ports) {
    const member = await caller.member();
    requireRecordingRights(await readSession(key.sessionId), member);
    await changeInCall(queuedCrew(ports), key, (recording, change) =>
      stop(recording, change, member.id),
    );
  },

  async tag({ tags, ...key }, caller, ports) {
    const member = await caller.member();
    const session = await readSession(key.sessionId);
    if (session.orgId !== member.orgId || !tookPart(session, member.id)) {
      throw forbidden(
        'Only members who were in the call can tag its recording.',
      );
    }
    const tagged = await changeRecording(queuedCrew(ports), key, recording => {
      recording.tags = tags;
    });
    return { unfinished: !!tagged && !tagged.outcome };
  },

  async discard({ sessionId }, caller, ports) {
    const member = await caller.member();
    const session = await readSession(sessionId);
    if (session.kind !== 'self' || session.hostId !== member.id) {
      throw forbidden('Only your own self-assistance can be discarded.');
    }
    // Unfinished recordings go first, so that none becomes an item after the items are gone.
    for (const { id: recordingId } of session.recordings) {
      await discardRecording(queuedCrew(ports), { sessionId, recordingId });
    }
    await changeSession(sessionId, ({ session: call }) => {
      call.recordings = call.recordings.filter(
        ({ state }) => state !== 'failed',
      );
    });
    for await (const items of pagesOf(
      queries.ofSession(session.orgId, sessionId),
    )) {
      // A colleague's annotated copy of a snapshot names the same session.
      const own = items.filter(item => item.get('ownerId') === member.id);
      for (const { id } of own) {
        await removeItem(ports.blobs(), id);
      }
    }
  },
} satisfies Partial<Handlers<RecordingApi>>;
