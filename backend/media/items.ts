// Makes, copies and removes items. Other domains use these too.
import { randomUUID } from 'node:crypto';
import {
  FieldValue,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import type { WithId } from '../../core/fields';
import {
  orgAudience,
  type MediaItem,
  type MediaPart,
  type Share,
} from '../../core/media/model';
import { prefixesOf } from '../../core/media/tags';
import { newEvent, sessionPart, sessionRef } from '../calls/sessions';
import { db } from '../shared/firestore';
import type { BlobStore, SizedStream } from './blobs';
import { thumbnailOf } from './thumbnail';

export type StoredItem = WithId<MediaItem<Timestamp>>;

export type ItemDraft = Pick<
  StoredItem,
  'id' | 'orgId' | 'ownerId' | 'kind' | 'origin' | 'name' | 'mime'
> &
  Partial<
    Pick<
      StoredItem,
      | 'sessionId'
      | 'width'
      | 'height'
      | 'durationMs'
      | 'measurementMm'
      | 'tags'
      | 'audience'
      | 'shares'
      | 'createdAt'
    >
  >;

export interface ItemFiles {
  original: SizedStream;
  /** A picture of any size, or its path, to make the thumbnail from. */
  poster?: Uint8Array | string;
}

export const itemRef = (id: string) => db().doc(`media/${id}`);
const folderOf = (id: string) => `media/${id}/`;
const keyOf = (id: string, part: MediaPart) => folderOf(id) + part;

export async function findItem(id: string, transaction?: Transaction) {
  const stored = await (transaction?.get(itemRef(id)) ?? itemRef(id).get());
  return stored.exists ? ({ ...stored.data(), id } as StoredItem) : null;
}

function countInSession(
  transaction: Transaction,
  { sessionId, origin }: MediaItem<Timestamp>,
  change: 1 | -1,
) {
  if (sessionId && (origin === 'snapshot' || origin === 'recording')) {
    transaction.update(sessionRef(sessionId), {
      [`${origin}Count`]: FieldValue.increment(change),
      counted: false,
    });
  }
}

/** Writes an item's document, counts it in its session and logs a snapshot there. */
export function recordItem(
  transaction: Transaction,
  { id, ...draft }: ItemDraft,
  stored: { sizeBytes: number; hasThumbnail: boolean },
): StoredItem {
  const item: MediaItem<Timestamp> = {
    sessionId: null,
    width: null,
    height: null,
    durationMs: null,
    measurementMm: null,
    tags: [],
    audience: orgAudience(draft.orgId),
    shares: [],
    createdAt: Timestamp.now(),
    ...draft,
    tagPrefixes: prefixesOf(draft.tags ?? []),
    storageKey: keyOf(id, 'original'),
    thumbnailKey: stored.hasThumbnail ? keyOf(id, 'thumbnail') : null,
    sizeBytes: stored.sizeBytes,
  };
  transaction.create(itemRef(id), item);
  countInSession(transaction, item, 1);
  if (item.sessionId && item.origin === 'snapshot') {
    transaction.set(sessionPart(item.sessionId, 'events', `snapshot-${id}`), {
      ...newEvent(item.sessionId, 'snapshot', item.ownerId, { mediaId: id }),
      at: item.createdAt,
    });
  }
  return { ...item, id };
}

/**
 * Stores a file and puts it in the gallery, by default the organisation's. Safe to repeat.
 * Gives null and keeps nothing if its owner was deleted meanwhile, or if `isWanted`,
 * which may read and write in the same transaction, says no.
 */
export async function publishItem(
  blobs: BlobStore,
  draft: ItemDraft,
  { original, poster }: ItemFiles,
  isWanted: (transaction: Transaction) => Promise<boolean> = async () => true,
) {
  const { id, ownerId, mime } = draft;
  const earlier = await findItem(id);
  if (earlier) {
    original.stream.destroy();
    return earlier;
  }
  await Promise.all([
    blobs.write(keyOf(id, 'original'), original, mime),
    poster &&
      thumbnailOf(poster).then(thumbnail =>
        blobs.write(keyOf(id, 'thumbnail'), thumbnail, 'image/webp'),
      ),
  ]);
  const item = await db().runTransaction(async transaction => {
    const [existing, owner] = await Promise.all([
      findItem(id, transaction),
      transaction.get(db().doc(`users/${ownerId}`)),
    ]);
    if (existing || !owner.exists || owner.get('deleted')) {
      return existing;
    }
    return (await isWanted(transaction))
      ? recordItem(transaction, draft, {
          sizeBytes: original.sizeBytes,
          hasThumbnail: !!poster,
        })
      : null;
  });
  if (!item) {
    await blobs.removeFolder(folderOf(id));
  }
  return item;
}

/** Removes what a `publishItem` that broke off had stored. Call it only when none is to follow. */
export async function removeUnpublished(blobs: BlobStore, id: string) {
  if (!(await findItem(id))) {
    await blobs.removeFolder(folderOf(id));
  }
}

async function removeContents(blobs: BlobStore, id: string) {
  await blobs.removeFolder(folderOf(id));
  for (const collection of await itemRef(id).listCollections()) {
    await db().recursiveDelete(collection);
  }
}

/** Removes up to a page of items, with their stored bytes and the documents under them. Safe to repeat. */
export async function removeItems(blobs: BlobStore, ids: string[]) {
  // The documents go last, so that a removal that fails halfway can be found and repeated.
  await Promise.all(ids.map(id => removeContents(blobs, id)));
  await db().runTransaction(async transaction => {
    for (const stored of await transaction.getAll(...ids.map(itemRef))) {
      if (stored.exists) {
        transaction.delete(stored.ref);
        countInSession(transaction, stored.data() as StoredItem, -1);
      }
    }
  });
}

export const removeItem = (blobs: BlobStore, id: string) =>
  removeItems(blobs, [id]);

/** A copy that belongs to the organisation, is in no gallery, and opens only through `share`. */
export async function copyItem(
  blobs: BlobStore,
  original: StoredItem,
  share: Share,
) {
  const id = randomUUID();
  const { storageKey, thumbnailKey, sizeBytes } = original;
  try {
    await blobs.copy(storageKey, keyOf(id, 'original'));
    if (thumbnailKey) {
      await blobs.copy(thumbnailKey, keyOf(id, 'thumbnail'));
    }
    const draft: ItemDraft = {
      ...original,
      id,
      ownerId: original.orgId,
      sessionId: null,
      origin: 'copy',
      tags: [],
      audience: 'nobody',
      shares: [share],
      createdAt: Timestamp.now(),
    };
    return await db().runTransaction(async transaction =>
      recordItem(transaction, draft, {
        sizeBytes,
        hasThumbnail: !!thumbnailKey,
      }),
    );
  } catch (error) {
    await blobs.removeFolder(folderOf(id));
    throw error;
  }
}
