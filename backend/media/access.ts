import { FieldValue, type DocumentData } from 'firebase-admin/firestore';
import { tookPart } from '../../core/chat/model';
import {
  audiencesOf,
  FILE_GONE,
  mayManage,
  orgAudience,
  type Share,
} from '../../core/media/model';
import { findSession } from '../calls/sessions';
import type { Member } from '../shared/caller';
import { forbidden, missing } from '../shared/errors';
import { db } from '../shared/firestore';
import { itemRef, type StoredItem } from './items';

/** Who reads each kind of document that an item can be shared with. */
const READERS: Record<
  string,
  (place: DocumentData, member: Member) => boolean
> = {
  conversations: ({ memberIds }, { id }) => memberIds.includes(id),
  manuals: ({ published }, { role }) => published === true || role === 'admin',
};

const readAll = (paths: string[]) =>
  paths.length > 0 ? db().getAll(...paths.map(path => db().doc(path))) : [];

/** The items with these ids, and null for each that is gone or closed to the member. */
export async function openItems(member: Member, ids: string[]) {
  const items = (await readAll(ids.map(id => itemRef(id).path))).map(stored =>
    stored.get('orgId') === member.orgId
      ? ({ ...stored.data(), id: stored.id } as StoredItem)
      : null,
  );
  const isListed = (item: StoredItem) =>
    audiencesOf(member).includes(item.audience);
  const shares = items.flatMap(item =>
    item && !isListed(item) ? item.shares : [],
  );
  const held = new Set(
    (await readAll([...new Set(shares)]))
      .filter(place => {
        const data = place.data();
        return data && READERS[place.ref.parent.id](data, member);
      })
      .map(place => place.ref.path),
  );
  return items.map(item =>
    item && (isListed(item) || item.shares.some(share => held.has(share)))
      ? item
      : null,
  );
}

/** A call of the member's own organisation that they were in, even if the host then removed them, or null. */
export async function attendedCall(member: Member, sessionId: string) {
  const session = await findSession(sessionId);
  return session?.orgId === member.orgId &&
    session.attendeeIds.includes(member.id)
    ? session
    : null;
}

/** Whether a member who can open an item may also change its tags. */
export async function mayTag(member: Member, item: StoredItem) {
  if (mayManage(member, item)) {
    return true;
  }
  const call = item.sessionId && (await attendedCall(member, item.sessionId));
  return !!call && tookPart(call, member.id);
}

/** Refuses alike whether the item is gone or closed, so that an id tells nothing. */
export async function openItem(member: Member, id: string) {
  const [item] = await openItems(member, [id]);
  if (!item) {
    throw missing(FILE_GONE);
  }
  return item;
}

/**
 * Lets whoever reads a conversation, now or later, open an item. The caller checks that
 * the member belongs there. An item of the whole organisation needs no share.
 */
export async function shareItem(member: Member, id: string, share: Share) {
  const item = await openItem(member, id);
  if (
    item.audience !== orgAudience(member.orgId) &&
    !item.shares.includes(share)
  ) {
    if (!mayManage(member, item)) {
      throw forbidden('Only its owner can share this file.');
    }
    await itemRef(id).update({ shares: FieldValue.arrayUnion(share) });
  }
  return item;
}
