import type { ChatApi } from '../../core/chat/api';
import { sessionOfChat, tookPart } from '../../core/chat/model';
import { sessionRef, type StoredSession } from '../calls/sessions';
import type { Caller } from '../shared/caller';
import type { Handlers } from '../shared/domain';
import { db } from '../shared/firestore';
import {
  conversationIn,
  conversationRef,
  isAmong,
  keyRef,
  newConversation,
  type StoredConversation,
} from './conversations';
import { newStoredKey, unwrapKey, type StoredKey } from './wrapping';

async function readableCallChat(caller: Caller, sessionId: string) {
  const uid = caller.uid();
  const [member, stored] = await Promise.all([
    caller.findMember(),
    sessionRef(sessionId).get(),
  ]);
  const session = stored.data() as StoredSession | undefined;
  if (!session) {
    return null;
  }
  const inCall =
    session.presentIds.includes(uid) &&
    (!!member || caller.guest?.sessionId === sessionId);
  return inCall || (member?.orgId === session.orgId && tookPart(session, uid))
    ? newConversation({ orgId: session.orgId, kind: 'call', sessionId })
    : null;
}

/** The conversation, if the rules let the caller read its messages. */
async function readable(caller: Caller, conversationId: string) {
  const sessionId = sessionOfChat(conversationId);
  if (sessionId) {
    return readableCallChat(caller, sessionId);
  }
  const [member, stored] = await Promise.all([
    caller.findMember(),
    conversationRef(conversationId).get(),
  ]);
  const found = conversationIn(stored);
  return found && member && isAmong(found, member) ? found : null;
}

/** A key is made when it is first asked for, and with it the document of a call's chat. */
async function storedKey(
  id: string,
  conversation: StoredConversation,
  secret: string,
) {
  const ref = keyRef(id);
  const found =
    (await ref.get()).data() ??
    (await db().runTransaction(async transaction => {
      const raced = (await transaction.get(ref)).data();
      if (raced) {
        return raced;
      }
      const made = newStoredKey(secret, id);
      transaction.create(ref, made);
      if (conversation.kind === 'call') {
        transaction.set(conversationRef(id), conversation);
      }
      return made;
    }));
  return found as StoredKey;
}

export const keyHandlers = {
  async keys({ conversationIds }, caller, ports) {
    caller.uid();
    const secret = ports.chatSecret();
    const released = await Promise.all(
      [...new Set(conversationIds)].map(async id => {
        const conversation = await readable(caller, id);
        if (!conversation) {
          return [];
        }
        const stored = await storedKey(id, conversation, secret);
        const key = Buffer.from(unwrapKey(secret, id, stored));
        return [[id, key.toString('base64')]];
      }),
    );
    return Object.fromEntries(released.flat());
  },
} satisfies Partial<Handlers<ChatApi>>;
