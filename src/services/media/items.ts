import { batched } from '../../../core/batched';
import type { Unsubscribe } from '../../../core/fields';
import { MAX_BATCH } from '../../../core/media/limits';
import type { Item, MediaItem } from '../../../core/media/model';
import { errorCode } from '../../utils/errors';
import { watchDocument, type OnError } from '../documents';
import { environment } from '../environment';
import { clearDownloadsOf } from './downloads';
import { askMedia } from './requests';

/** Items seen since the sign-in, so that they open at once, and offline. */
const seen = new Map<string, Item>();
let browsed: string[] = [];

const describe = batched(MAX_BATCH, (ids: string[]) =>
  askMedia('describe', { ids }),
);

export const seenItem = (id: string) => seen.get(id);

/** Notes the list that an item is opened from, for stepping through its photos. */
export function browse(items: Item[]) {
  items.forEach(item => seen.set(item.id, item));
  browsed = items.filter(({ kind }) => kind === 'photo').map(({ id }) => id);
}

export function neighboursOf(id: string): { previous?: string; next?: string } {
  const index = browsed.indexOf(id);
  return index < 0
    ? {}
    : { previous: browsed[index - 1], next: browsed[index + 1] };
}

export function forgetItems() {
  seen.clear();
  browsed = [];
}

/** Takes a deleted person's files off this device. */
export function forgetFilesOf(uid: string) {
  seen.forEach(({ id, ownerId }) => ownerId === uid && seen.delete(id));
  return clearDownloadsOf(uid);
}

/** Gives null for an item that is gone or closed. One that only a share opens is told once. */
export function watchItem(
  id: string,
  onChange: (item: Item | null) => void,
  onError: OnError,
): Unsubscribe {
  let watching = true;
  function tell(item: Item | null) {
    if (watching) {
      seen.delete(id);
      if (item) {
        seen.set(id, item);
      }
      onChange(item);
    }
  }
  const stop = watchDocument<MediaItem>(`media/${id}`, tell, error =>
    errorCode(error) === 'permission-denied'
      ? describe(id).then(tell, onError)
      : onError(error),
  );
  return () => {
    watching = false;
    stop();
  };
}

/** Applies the change from one set of tags to another, and leaves what others changed meanwhile. */
export const changeTags = (id: string, from: string[], to: string[]) =>
  askMedia('tag', {
    id,
    add: to.filter(tag => !from.includes(tag)),
    remove: from.filter(tag => !to.includes(tag)),
  });

export const shareWithOrganisation = (id: string) => askMedia('share', { id });

export const deleteItem = (id: string) => environment().media.remove(id);
