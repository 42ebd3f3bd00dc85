import { sessionOfChat } from '../../../core/chat/model';
import type { LiveThread } from '../../hooks/chat/useThread';
import { MessageRow, type ThreadLook } from './MessageRow';

/** One message of a thread. Its row is drawn again only when it or a neighbour changes. */
export function threadMessage(
  { items, conversationId, myId, outbox }: LiveThread,
  index: number,
  look: ThreadLook,
) {
  const entry = items[index];
  return (
    <MessageRow
      key={entry.id}
      entry={entry}
      older={items[index + 1]}
      newer={items[index - 1]}
      mine={entry.senderId === myId}
      inCall={!!sessionOfChat(conversationId)}
      outbox={outbox}
      {...look}
    />
  );
}
