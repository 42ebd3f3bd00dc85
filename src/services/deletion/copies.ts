// Takes deleted colleagues out of what this device keeps, also for screens that are not opened again.
import { DELETED_USER } from '../../../core/accounts/model';
import { queries } from '../../../core/deletion/queries';
import type { WithId } from '../../../core/fields';
import type { Item } from '../../../core/media/model';
import { createSerialQueue } from '../../../core/serial';
import { myNames } from '../chat/names';
import { readCopy, reviseCopies, saveCopy } from '../copies';
import { forgetFilesOf } from '../media/items';
import { watchPages } from '../pages';

const SEEN = 'deletions/seen';
const PAGE_SIZE = 50;

type Deleted = { deletedAt: number };

const inTurn = createSerialQueue();

const warn = (error: unknown) =>
  console.warn('A deleted user was not removed from this device.', error);

/** A JSON reviver that renames a person and drops their files, but for manuals' copies. */
const without = (uid: string) => (_: string, value: unknown) => {
  if (Array.isArray(value)) {
    return value.filter(
      (entry: Partial<Item> | null) => entry?.ownerId !== uid,
    );
  }
  return value instanceof Object && 'id' in value && value.id === uid
    ? { ...value, name: DELETED_USER }
    : value;
};

async function forget(users: WithId<Deleted>[]) {
  for (const { id, deletedAt } of users) {
    await reviseCopies(without(id));
    await myNames().update({ [id]: DELETED_USER });
    await forgetFilesOf(id);
    saveCopy(SEEN, Math.ceil(deletedAt));
  }
}

/** Gives the way to stop. */
export async function followDeletions(orgId: string) {
  const since = new Date((await readCopy<number>(SEEN)) ?? 0);
  const handled = new Set<string>();
  const pages = watchPages<Deleted>(
    queries.deletedSince(orgId, since),
    PAGE_SIZE,
    ({ items }) => {
      const fresh = items.filter(({ id }) => !handled.has(id));
      fresh.forEach(({ id }) => handled.add(id));
      inTurn(() => forget(fresh)).catch(warn);
      pages.loadMore();
    },
    warn,
  );
  return pages.stop;
}
