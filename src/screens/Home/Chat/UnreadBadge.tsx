import { CountBadge } from '../../../components/CountBadge/CountBadge';
import { useInbox } from '../../../hooks/chat/useInbox';
import { useCopiesAhead } from '../../../hooks/chat/useCopiesAhead';
import { useUnread } from '../../../hooks/chat/useUnread';

/** The Chat tab's count. It is always mounted, so it also keeps the offline copies fresh. */
export function UnreadBadge() {
  const chats = useInbox().items;
  const unreadIn = useUnread(chats);
  useCopiesAhead(chats);
  return (
    <CountBadge count={chats.reduce((sum, chat) => sum + unreadIn(chat), 0)} />
  );
}
