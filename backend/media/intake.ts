import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { getFunctions } from 'firebase-admin/functions';
import type { Received } from '../../core/api';
import { clamp } from '../../core/marks/space';
import type { MediaApi, UploadSource } from '../../core/media/api';
import { uploadProblem } from '../../core/media/formats';
import { GRANT_LIFETIME_MS, UPLOADS_PER_HOUR } from '../../core/media/limits';
import { orgAudience, ownAudience } from '../../core/media/model';
import type { Member } from '../shared/caller';
import type { Handlers } from '../shared/domain';
import { forbidden, invalid, missing, notNow } from '../shared/errors';
import { db, hashedId } from '../shared/firestore';
import { hourly, limitRate } from '../shared/rateLimit';
import { attendedCall, openItems } from './access';
import { CHECK_SECONDS } from './checkUpload';
import { findItem, type ItemDraft } from './items';
import {
  advance,
  findUpload,
  hasArrived,
  newExpiry,
  quarantineOf,
  uploadRef,
  type StoredUpload,
} from './uploads';

/** What a client says of a file's type is not believed, so none is stored with it. */
const UNCHECKED_TYPE = 'application/octet-stream';

/** Where an upload belongs: its call, its audience and its time. */
async function placeOf(
  member: Member,
  source: UploadSource,
): Promise<Partial<ItemDraft>> {
  if (source.origin === 'annotated') {
    // A copy is never seen more widely than its original.
    const [original] = await openItems(member, [source.originalId]);
    return original?.audience === orgAudience(member.orgId)
      ? { sessionId: original.sessionId, measurementMm: original.measurementMm }
      : { audience: ownAudience(member.id) };
  }
  if (source.origin === 'upload' && source.private) {
    return { audience: ownAudience(member.id) };
  }
  const { sessionId } = source;
  if (!sessionId) {
    return {};
  }
  const session = await attendedCall(member, sessionId);
  if (!session) {
    throw forbidden('Only members who were in a call can add files to it.');
  }
  if (source.origin === 'upload') {
    return { sessionId };
  }
  // A snapshot can arrive days later, from a device whose clock is wrong.
  const takenAt = clamp(
    source.takenAt,
    session.startedAt.toMillis(),
    session.endedAt?.toMillis() ?? Date.now(),
  );
  return {
    sessionId,
    createdAt: Timestamp.fromMillis(takenAt),
    measurementMm: source.measurementMm ?? null,
  };
}

/** What is known of a member's new item before its bytes are seen. */
export async function draftOf(
  member: Member,
  { key, name, tags, source }: Received<MediaApi['begin']>,
): Promise<StoredUpload['draft']> {
  return {
    // No client can choose an id, and so take the place of another's item.
    id: hashedId(`${member.id}/${key}`).slice(0, 32),
    orgId: member.orgId,
    ownerId: member.id,
    origin: source.origin,
    name,
    tags,
    ...(await placeOf(member, source)),
  };
}

export const intakeHandlers: Pick<Handlers<MediaApi>, 'begin' | 'finish'> = {
  async begin(file, caller, ports) {
    const member = await caller.member();
    const problem = uploadProblem(file);
    if (problem) {
      throw invalid(problem);
    }
    const [draft] = await Promise.all([
      draftOf(member, file),
      limitRate(
        [hourly(`uploads:${member.id}`, UPLOADS_PER_HOUR)],
        `You can upload at most ${UPLOADS_PER_HOUR} files an hour. Try again later.`,
      ),
    ]);
    const { id } = draft;
    const upload: StoredUpload = {
      ownerId: member.id,
      state: 'waiting',
      problem: null,
      draft,
      quarantineKey: quarantineOf(id) + randomUUID(),
      expiresAt: newExpiry(),
    };
    const arrived = await db().runTransaction(async transaction => {
      const [earlier, item] = await Promise.all([
        findUpload(id, transaction),
        findItem(id, transaction),
      ]);
      if (earlier?.state === 'processing') {
        return true;
      }
      transaction.set(
        uploadRef(id),
        item ? { ...upload, state: 'ready' } : upload,
      );
      return !!item;
    });
    const terms = { mime: UNCHECKED_TYPE, sizeBytes: file.sizeBytes };
    return {
      id,
      grant: arrived
        ? null
        : await ports
            .blobs()
            .grantWrite(upload.quarantineKey, terms, GRANT_LIFETIME_MS),
    };
  },

  async finish({ id }, caller, ports) {
    const member = await caller.member();
    const upload = await findUpload(id);
    if (upload?.ownerId !== member.id) {
      throw missing('This upload has lapsed. Try again.');
    }
    if (upload.state !== 'waiting') {
      return;
    }
    const attempt = { id, quarantineKey: upload.quarantineKey };
    if (!(await hasArrived(ports.blobs(), attempt))) {
      throw notNow('The file did not arrive. Try again.');
    }
    // Queued first, so that no upload is ever left "processing" without a task.
    await getFunctions()
      .taskQueue('checkUpload')
      .enqueue(attempt, { dispatchDeadlineSeconds: CHECK_SECONDS });
    await db().runTransaction(transaction =>
      advance(transaction, attempt, 'processing'),
    );
  },
};
