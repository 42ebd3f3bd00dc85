import { useEffect, useEffectEvent, useMemo } from 'react';
import { callChatId } from '../../../core/chat/model';
import { countUnreadIn } from '../../services/chat/recent';
import { notify } from '../../services/notices';
import { namesOf, senderName, summarise } from '../../utils/chat';
import { useCall } from '../call/useCall';
import { useSelect } from '../useStore';
import type { CallChatState } from './useCallChat';
import { useThread } from './useThread';

/** A call's messages and who wrote them. While the chat is closed, it counts and announces new ones. */
export function useCallThread({
  open,
  readUpTo,
  setReadUpTo,
  setUnread,
}: CallChatState) {
  const thread = useThread(callChatId(useCall().seat.sessionId));
  const participants = useSelect(state => state.call.participants);
  const names = useMemo(
    () => namesOf(Object.entries(participants)),
    [participants],
  );
  const unread = countUnreadIn(thread.delivered, readUpTo);
  const news = unread > 0 ? thread.delivered[0] : undefined;

  useEffect(() => {
    setUnread(open ? 0 : unread);
    if (open && news) {
      setReadUpTo(news.sentAt);
    }
  }, [open, unread, news, setUnread, setReadUpTo]);

  // Someone whose hands are busy reads it without opening the chat.
  const tell = useEffectEvent(() => {
    if (news && !open) {
      notify(`${senderName(news.senderId, names)}: ${summarise(news)}`);
    }
  });
  useEffect(() => tell(), [news]);

  return { thread, names };
}
