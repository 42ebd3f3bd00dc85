import { queries as chatQueries } from '../../core/chat/queries';
import type { DeletionReview } from '../../core/deletion/model';
import { queries } from '../../core/deletion/queries';
import { queries as manualQueries } from '../../core/manuals/queries';
import { queries as mediaQueries } from '../../core/media/queries';
import type { QuerySpec } from '../../core/query';
import { queries as recordingQueries } from '../../core/recording/queries';
import { sessionIn } from '../calls/sessions';
import type { Member } from '../shared/caller';
import { buildQuery, pagesOf } from '../shared/firestore';

const countOf = async (spec: QuerySpec) =>
  (await buildQuery(spec).count().get()).data().count;

/** What others took in the organisation's calls that this user was in. */
async function takenByOthers({ id, orgId }: Member) {
  let snapshots = -(await countOf(queries.takenBy(id, 'snapshot')));
  let recordings = -(await countOf(queries.takenBy(id, 'recording')));
  for await (const calls of pagesOf(queries.callsOf(id))) {
    for (const call of calls.map(sessionIn)) {
      if (call.orgId === orgId) {
        snapshots += call.snapshotCount;
        recordings += call.recordingCount;
      }
    }
  }
  return {
    snapshots: Math.max(0, snapshots),
    recordings: Math.max(0, recordings),
  };
}

async function manualTitlesOf(uid: string) {
  const titles: string[] = [];
  for await (const manuals of pagesOf(queries.manualsWithFilesOf(uid))) {
    titles.push(...manuals.map(manual => manual.get('title')));
  }
  return titles.sort();
}

export async function reviewDeletion(user: Member): Promise<DeletionReview> {
  const [files, messages, inCalls, onVideos, manuals, manualTitles, taken] =
    await Promise.all([
      countOf(mediaQueries.ownedBy(user.id)),
      countOf(chatQueries.messagesBy(user.id)),
      countOf(queries.textMarksBy(user.id)),
      countOf(recordingQueries.videoMarksBy(user.id)),
      countOf(manualQueries.progressOf(user.id)),
      manualTitlesOf(user.id),
      takenByOthers(user),
    ]);
  return {
    goes: { files, messages, marks: inCalls + onVideos, manuals },
    stays: { manualTitles, ...taken },
  };
}
