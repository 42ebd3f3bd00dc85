import { randomUUID } from 'node:crypto';
import { sessionTitle } from '../../core/calls/model';
import type { ManualsApi } from '../../core/manuals/api';
import { MAX_STEPS } from '../../core/manuals/limits';
import { queries } from '../../core/manuals/queries';
import { queries as mediaQueries } from '../../core/media/queries';
import { findSession } from '../calls/sessions';
import { removeItem } from '../media/items';
import type { Handlers } from '../shared/domain';
import { missing, notNow } from '../shared/errors';
import { deleteAll, pagesOf } from '../shared/firestore';
import { manualIn, manualRef, saveManual } from './save';

async function snapshotsOf(orgId: string, sessionId: string) {
  const ids: string[] = [];
  for await (const page of pagesOf(mediaQueries.ofSession(orgId, sessionId))) {
    ids.push(
      ...page
        .filter(item => ['snapshot', 'annotated'].includes(item.get('origin')))
        .map(item => item.id),
    );
    if (ids.length > MAX_STEPS) {
      throw notNow(
        `This call has more snapshots than the ${MAX_STEPS} steps that a manual holds.`,
      );
    }
  }
  if (ids.length === 0) {
    throw notNow('This call has no snapshots to make steps from.');
  }
  return ids;
}

export const manualHandlers: Handlers<ManualsApi> = {
  save: async (form, caller, ports) => ({
    saved: await saveManual(ports.blobs(), await caller.admin(), form),
  }),

  async fromCall({ id, sessionId }, caller, ports) {
    const admin = await caller.admin();
    const session = await findSession(sessionId);
    if (session?.orgId !== admin.orgId) {
      throw missing('That call was not found.');
    }
    if (session.state !== 'ended') {
      throw notNow('Wait until the call has ended.');
    }
    const snapshotIds = await snapshotsOf(admin.orgId, sessionId);
    // A repeated request finds its manual already there, and leaves it.
    await saveManual(ports.blobs(), admin, {
      id,
      revision: 0,
      title: sessionTitle(session),
      published: false,
      steps: snapshotIds.map(mediaId => ({
        id: randomUUID(),
        text: '',
        mediaId,
      })),
    });
  },

  async remove({ id }, caller, ports) {
    const admin = await caller.admin();
    if (!manualIn(await manualRef(id).get(), admin)) {
      return;
    }
    // Members lose sight of it first, and it goes last, so that a failed removal can be repeated.
    await manualRef(id).update({ published: false });
    for await (const copies of pagesOf(queries.copiesOf(id))) {
      await Promise.all(copies.map(copy => removeItem(ports.blobs(), copy.id)));
    }
    await deleteAll(queries.progressIn(id));
    await manualRef(id).delete();
  },
};
