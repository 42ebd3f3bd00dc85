import { GROUP_FULL, type ChatApi } from '../../core/chat/api';
import { GROUP_MAX } from '../../core/chat/limits';
import { shareItem } from '../media/access';
import type { Member } from '../shared/caller';
import type { Handlers } from '../shared/domain';
import { invalid, notNow } from '../shared/errors';
import { db } from '../shared/firestore';
import { hourly, limitRate } from '../shared/rateLimit';
import {
  conversationIn,
  conversationRef,
  derivedId,
  directId,
  newConversation,
  removeMember,
  requireAmong,
  type StoredConversation,
} from './conversations';

const GROUPS_AN_HOUR = 30;
const GROUPS_ONLY = 'This works only in a group.';

async function requireColleagues({ orgId }: Member, uids: string[]) {
  const users = await db().getAll(...uids.map(uid => db().doc(`users/${uid}`)));
  if (!users.every(user => user.get('orgId') === orgId && user.get('active'))) {
    throw invalid('Only active members of your organisation can be added.');
  }
}

/** Leaves a conversation that already exists as it is. */
async function start(
  conversationId: string,
  founder: Member,
  uids: string[],
  details: Pick<StoredConversation, 'kind' | 'title'>,
) {
  const memberIds = [...new Set([founder.id, ...uids])];
  if (memberIds.length < 2) {
    throw invalid('Choose someone other than yourself.');
  }
  await requireColleagues(founder, uids);
  const ref = conversationRef(conversationId);
  await db().runTransaction(async transaction => {
    if (!(await transaction.get(ref)).exists) {
      transaction.create(
        ref,
        newConversation({ ...details, orgId: founder.orgId, memberIds }),
      );
    }
  });
  return { conversationId };
}

const changeGroup = (
  conversationId: string,
  member: Member,
  edit: (group: StoredConversation) => Partial<StoredConversation>,
) =>
  db().runTransaction(async transaction => {
    const ref = conversationRef(conversationId);
    const group = requireAmong(await transaction.get(ref), member);
    if (group.kind !== 'group') {
      throw notNow(GROUPS_ONLY);
    }
    transaction.update(ref, edit(group));
  });

/** The people and the files in a conversation. Everyone in a group has the same rights. */
export const membershipHandlers = {
  async startDirect({ uid }, caller) {
    const member = await caller.member();
    return start(directId([member.id, uid]), member, [uid], {
      kind: 'direct',
      title: '',
    });
  },

  async startGroup({ requestId, title, uids }, caller) {
    const member = await caller.member();
    await limitRate(
      [hourly(`groups:${member.id}`, GROUPS_AN_HOUR)],
      'You have started many groups. Try again in an hour.',
    );
    return start(derivedId('group', member.id, requestId), member, uids, {
      kind: 'group',
      title,
    });
  },

  async add({ conversationId, uids }, caller) {
    const member = await caller.member();
    await requireColleagues(member, uids);
    await changeGroup(conversationId, member, group => {
      const memberIds = [...new Set([...group.memberIds, ...uids])];
      if (memberIds.length > GROUP_MAX) {
        throw notNow(GROUP_FULL);
      }
      return { memberIds };
    });
  },

  async rename({ conversationId, title }, caller) {
    await changeGroup(conversationId, await caller.member(), () => ({ title }));
  },

  async attach({ conversationId, mediaId }, caller) {
    const member = await caller.member();
    requireAmong(await conversationRef(conversationId).get(), member);
    await shareItem(member, mediaId, `conversations/${conversationId}`);
  },

  async leave({ conversationId }, caller) {
    const { id } = await caller.member();
    const found = conversationIn(await conversationRef(conversationId).get());
    if (found?.memberIds.includes(id) && found.kind !== 'group') {
      throw notNow(GROUPS_ONLY);
    }
    await removeMember(conversationId, id);
  },
} satisfies Partial<Handlers<ChatApi>>;
