import { buffer } from 'node:stream/consumers';
import { deserialize, serialize } from 'node:v8';
import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import type { RecordingKey } from '../../core/recording/api';
import { changeSession, type SessionChange } from '../calls/change';
import type { BlobStore } from '../media/blobs';
import { db } from '../shared/firestore';
import type { Crew, JobKind } from './jobs';
import {
  listedWith,
  newLease,
  newLeg,
  nextStep,
  type Recording,
} from './state';

export const RECORDINGS = 'recordings';

export const recordingRef = (id: string) => db().doc(`${RECORDINGS}/${id}`);

/** A recording is found only through its own call, since rights are checked against that. */
export async function findRecording(
  { sessionId, recordingId }: RecordingKey,
  transaction?: Transaction,
) {
  const ref = recordingRef(recordingId);
  const stored = await (transaction?.get(ref) ?? ref.get());
  return stored.get('sessionId') === sessionId
    ? (stored.data() as Recording)
    : undefined;
}

/** Holds a recording's segments and parts. No grant is ever given for it. */
export const workFolder = (id: string) => `${RECORDINGS}/${id}/`;

/** Each piece has a folder of its own, since the store removes only folders. */
const PIECE = 'piece';

export const removePiece = (blobs: BlobStore, key: string) =>
  blobs.removeFolder(key.slice(0, -PIECE.length));

/** Gives the key, which is new each time, so that a repeated task overwrites nothing. */
export async function storeBytes(blobs: BlobStore, id: string, bytes: Buffer) {
  const key = `${workFolder(id)}${randomUUID()}/${PIECE}`;
  await blobs.write(key, bytes, 'application/octet-stream');
  return key;
}

export const storeValue = (blobs: BlobStore, id: string, value: unknown) =>
  storeBytes(blobs, id, serialize(value));

export const readValue = async <T>(blobs: BlobStore, key: string): Promise<T> =>
  deserialize(await buffer(await blobs.read(key)));

type Summons = [kind: JobKind, token: string];

const holders = ({ legs, finisher }: Recording): Summons[] => [
  ...legs.map(({ token }): Summons => ['recordLeg', token]),
  ...(finisher ? [['finishRecording', finisher.token] as Summons] : []),
];

/** Edits and saves a recording, with a lease for any work that nobody holds. Gives the new leases. */
function revise(
  transaction: Transaction,
  id: string,
  recording: Recording,
  edit: () => void,
) {
  const known = holders(recording).map(([, token]) => token);
  edit();
  if (!recording.stopped && recording.legs.length === 0) {
    recording.legs.push(newLeg());
  }
  recording.finisher = nextStep(recording)
    ? (recording.finisher ?? newLease())
    : null;
  transaction.set(recordingRef(id), recording);
  return holders(recording).filter(([, token]) => !known.includes(token));
}

// If a job is never queued, its lease runs out and the sweep summons another.
const summon = (
  crew: Crew,
  { sessionId, recordingId }: RecordingKey,
  wanted: Summons[],
) =>
  Promise.all(
    wanted.map(([kind, token]) =>
      crew.dispatch(kind, { sessionId, recordingId, token }),
    ),
  );

/** A change that the call does not see. Gives the recording, unless it is gone. */
export async function changeRecording(
  crew: Crew,
  key: RecordingKey,
  edit: (recording: Recording, transaction: Transaction) => void,
) {
  const { recording, wanted } = await db().runTransaction(async transaction => {
    const found = await findRecording(key, transaction);
    return {
      recording: found,
      wanted: found
        ? revise(transaction, key.recordingId, found, () =>
            edit(found, transaction),
          )
        : [],
    };
  });
  await summon(crew, key, wanted);
  return recording;
}

/** A change that enters newly stored pieces. They are removed if the recording was cleared away meanwhile. */
export async function enterPieces(
  ...[crew, key, edit]: Parameters<typeof changeRecording>
) {
  const recording = await changeRecording(crew, key, edit);
  if (!recording) {
    await crew.ports.blobs().removeFolder(workFolder(key.recordingId));
  }
  return recording;
}

export function stop(
  recording: Recording,
  change: SessionChange,
  actorId: string,
) {
  if (recording.stopped) {
    return;
  }
  recording.stopped = true;
  if (recording.endsAt === null) {
    recording.outcome ??= 'discarded';
    return;
  }
  const now = (change.session.endedAt ?? change.now).toMillis();
  recording.endsAt = Math.min(recording.endsAt, now);
  change.log('record_stop', actorId);
}

/** Takes legs off the recording and off the roster. */
export function dropLegs(
  recording: Recording,
  change: SessionChange,
  dropped: Recording['legs'],
) {
  recording.legs = recording.legs.filter(leg => !dropped.includes(leg));
  unseatLegs(change, dropped);
}

export function unseatLegs(change: SessionChange, legs: Recording['legs']) {
  for (const { joinId } of legs) {
    if (joinId && change.session.roster[joinId]) {
      change.unseat(joinId, 'left');
    }
  }
}

/**
 * Changes a recording and its call together. It stops by itself once the call or its time is
 * over. `create` may give a new recording, where there is none.
 */
export async function changeInCall(
  crew: Crew,
  key: RecordingKey,
  edit: (recording: Recording, change: SessionChange) => void,
  create?: (change: SessionChange) => Recording | undefined,
) {
  const { sessionId, recordingId } = key;
  let wanted: Summons[] = [];
  let recording: Recording | undefined;
  const session = await changeSession(sessionId, async change => {
    const { transaction } = change;
    const found = create
      ? create(change)
      : await findRecording(key, transaction);
    recording = found;
    wanted = [];
    if (!found) {
      return;
    }
    const stopIfOver = () => {
      const timeIsUp = Date.now() >= (found.endsAt ?? Infinity);
      if (timeIsUp || found.outcome || change.session.state === 'ended') {
        stop(found, change, found.ownerId);
      }
    };
    wanted = revise(transaction, recordingId, found, () => {
      stopIfOver();
      edit(found, change);
      stopIfOver();
    });
    change.session.recordings = listedWith(
      change.session.recordings,
      recordingId,
      found,
    );
  });
  await summon(crew, key, wanted);
  return { session, recording };
}

export const failRecording = (crew: Crew, key: RecordingKey) =>
  changeInCall(crew, key, recording => {
    recording.outcome ??= 'failed';
  });

export const discardRecording = (crew: Crew, key: RecordingKey) =>
  changeInCall(crew, key, recording => {
    recording.outcome ??= 'discarded';
  });
