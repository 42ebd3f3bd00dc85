import { draftOf } from '../../backend/media/intake';
import { findItem, recordItem } from '../../backend/media/items';
import type { Ports } from '../../backend/ports';
import { serve } from '../../backend/shared/domain';
import { db } from '../../backend/shared/firestore';
import { deviceItemsApi } from './api';

/** Only the server writes items, so the on-device store needs this function for its metadata. */
export const deviceItems = (ports: Ports) =>
  serve(
    deviceItemsApi,
    {
      async record({ kind, size, ...file }, caller) {
        const draft = await draftOf(await caller.member(), file);
        await db().runTransaction(async transaction => {
          if (!(await findItem(draft.id, transaction))) {
            recordItem(
              transaction,
              { ...draft, ...size, kind, mime: file.mime },
              { sizeBytes: file.sizeBytes, hasThumbnail: kind === 'photo' },
            );
          }
        });
        return { id: draft.id };
      },
    },
    ports,
  );
