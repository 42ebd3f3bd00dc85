import { queries } from '../../core/media/queries';
import { pagesOf } from '../shared/firestore';
import type { BlobStore } from './blobs';
import { removeItems } from './items';
import { cancelUploadsOf } from './uploads';

/** Removes a person's unfinished uploads and all their items, and gives the number of items. */
export async function removeMediaOf(blobs: BlobStore, uid: string) {
  await cancelUploadsOf(blobs, uid);
  let count = 0;
  for await (const page of pagesOf(queries.ownedBy(uid))) {
    await removeItems(
      blobs,
      page.map(({ id }) => id),
    );
    count += page.length;
  }
  return count;
}
