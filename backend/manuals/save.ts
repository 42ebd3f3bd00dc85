import { Timestamp, type DocumentSnapshot } from 'firebase-admin/firestore';
import {
  MANUAL_GONE,
  NOT_FOR_A_STEP,
  suitsAStep,
  type Manual,
  type ManualForm,
} from '../../core/manuals/model';
import { titleKeys } from '../../core/manuals/search';
import { openItems } from '../media/access';
import type { BlobStore } from '../media/blobs';
import { copyItem, removeItem, type StoredItem } from '../media/items';
import type { Member } from '../shared/caller';
import { invalid, missing } from '../shared/errors';
import { db } from '../shared/firestore';

export type StoredManual = Manual<Timestamp>;
/** A manual's copies, by the id of the gallery item that each was made from. */
type Copies = Map<string, StoredItem>;

export const manualRef = (id: string) => db().doc(`manuals/${id}`);

export function manualIn(snapshot: DocumentSnapshot, admin: Member) {
  const manual = snapshot.data() as StoredManual | undefined;
  if (manual && manual.orgId !== admin.orgId) {
    throw missing(MANUAL_GONE);
  }
  return manual;
}

const copiesIn = (steps: StoredManual['steps'] = []): Copies =>
  new Map(
    steps.flatMap(({ mediaId, media }) =>
      mediaId && media ? [[mediaId, media]] : [],
    ),
  );

/** The gallery items that the steps name and the manual has no copy of yet. */
async function openNewItems(admin: Member, { steps }: ManualForm, had: Copies) {
  const ids = [
    ...new Set(steps.flatMap(({ mediaId }) => mediaId ?? [])),
  ].filter(id => !had.has(id));
  return (await openItems(admin, ids)).map((item, index) => {
    const number = steps.findIndex(step => step.mediaId === ids[index]) + 1;
    if (!item) {
      throw missing(
        `The file of step ${number} is no longer in the gallery. Remove it or pick another.`,
      );
    }
    if (!suitsAStep(item)) {
      throw invalid(
        `Step ${number} has another kind of file. ${NOT_FOR_A_STEP}`,
      );
    }
    return item;
  });
}

/** Gives false, and changes nothing, if the manual is no longer at the form's revision. */
export async function saveManual(
  blobs: BlobStore,
  admin: Member,
  form: ManualForm,
) {
  const { id, revision, title, published } = form;
  const isCurrent = (manual?: StoredManual) =>
    (manual?.revision ?? 0) === revision;
  const before = manualIn(await manualRef(id).get(), admin);
  if (!isCurrent(before)) {
    return false;
  }

  const copies = copiesIn(before?.steps);
  const copying = (await openNewItems(admin, form, copies)).map(async item => {
    const copy = await copyItem(blobs, item, `manuals/${id}`);
    // The step remembers whose file it was, for the review of a deletion.
    copies.set(item.id, { ...copy, ownerId: item.ownerId });
  });
  try {
    await Promise.all(copying);
    const steps = form.steps.map(step => ({
      ...step,
      media: copies.get(step.mediaId ?? '') ?? null,
    }));
    const manual: StoredManual = {
      orgId: admin.orgId,
      title,
      published,
      steps,
      revision: revision + 1,
      searchKeys: titleKeys(title),
      contributorIds: [
        ...new Set(steps.flatMap(({ media }) => media?.ownerId ?? [])),
      ],
      updatedAt: Timestamp.now(),
    };
    return await db().runTransaction(async transaction => {
      if (!isCurrent(manualIn(await transaction.get(manualRef(id)), admin))) {
        return false;
      }
      transaction.set(manualRef(id), manual);
      return true;
    });
  } finally {
    // However the save ended, the stored manual tells which copies are still needed.
    await Promise.allSettled(copying);
    const used = copiesIn((await manualRef(id).get()).get('steps'));
    await Promise.all(
      [...copies]
        .filter(([mediaId, copy]) => used.get(mediaId)?.id !== copy.id)
        .map(([, copy]) => removeItem(blobs, copy.id)),
    );
  }
}
