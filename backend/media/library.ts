import type { MediaApi } from '../../core/media/api';
import { firstProblem } from '../../core/fields';
import { GRANT_LIFETIME_MS } from '../../core/media/limits';
import { FILE_GONE, mayManage, orgAudience } from '../../core/media/model';
import { prefixesOf, tagsField } from '../../core/media/tags';
import type { Handlers } from '../shared/domain';
import { forbidden, invalid, missing } from '../shared/errors';
import { db } from '../shared/firestore';
import { mayTag, openItem, openItems } from './access';
import { findItem, itemRef, removeItem } from './items';
import { advance, findUpload, quarantineOf } from './uploads';

export const libraryHandlers: Omit<Handlers<MediaApi>, 'begin' | 'finish'> = {
  async describe({ ids }, caller) {
    const items = await openItems(await caller.member(), ids);
    return items.map(
      item =>
        item && { ...item, shares: [], createdAt: item.createdAt.toMillis() },
    );
  },

  async grant({ wanted }, caller, ports) {
    const items = await openItems(
      await caller.member(),
      wanted.map(({ id }) => id),
    );
    const blobs = ports.blobs();
    return Promise.all(
      items.map((item, index) => {
        const key =
          wanted[index].part === 'original'
            ? item?.storageKey
            : item?.thumbnailKey;
        return key ? blobs.grantRead(key, GRANT_LIFETIME_MS) : null;
      }),
    );
  },

  async tag({ id, add, remove }, caller) {
    const member = await caller.member();
    const item = await openItem(member, id);
    if (!(await mayTag(member, item))) {
      throw forbidden(
        'Only its owner, an admin or someone who was in its call can tag this file.',
      );
    }
    return db().runTransaction(async transaction => {
      const current = await findItem(id, transaction);
      if (!current) {
        throw missing(FILE_GONE);
      }
      const { data: tags, error } = tagsField.safeParse([
        ...current.tags.filter(tag => !remove.includes(tag)),
        ...add,
      ]);
      if (error) {
        throw invalid(firstProblem(error));
      }
      transaction.update(itemRef(id), { tags, tagPrefixes: prefixesOf(tags) });
      return { tags };
    });
  },

  async share({ id }, caller) {
    const member = await caller.member();
    if (!mayManage(member, await openItem(member, id))) {
      throw forbidden('Only its owner or an admin can share this file.');
    }
    await itemRef(id).update({
      audience: orgAudience(member.orgId),
      shares: [],
    });
  },

  async remove({ id }, caller, ports) {
    const member = await caller.member();
    const upload = await findUpload(id);
    if (upload?.ownerId === member.id) {
      await db().runTransaction(transaction =>
        advance(transaction, { ...upload, id }, 'cancelled'),
      );
      await ports.blobs().removeFolder(quarantineOf(id));
    }
    // What is gone already needs no removing, and a closed item must look the same.
    const [item] = await openItems(member, [id]);
    if (item) {
      if (!mayManage(member, item)) {
        throw forbidden('Only its owner or an admin can delete this file.');
      }
      await removeItem(ports.blobs(), id);
    }
  },
};
