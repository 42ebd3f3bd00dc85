import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import {
  markRead,
  myReadMarks,
  watchReadMarks,
} from '../../services/chat/readMarks';
import { countUnread, countUnreadIn } from '../../services/chat/recent';
import type { Chat } from '../../types/chat';
import { useOnline } from '../useStore';
import { useWatched } from '../useWatched';
import type { LiveThread } from './useThread';

const warn = (error: unknown) =>
  console.warn('Unread messages were not counted.', error);

/** Gives the number of unread messages in any of these conversations. */
export function useUnread(chats: Chat[]) {
  const online = useOnline();
  const marks = useWatched(myReadMarks().table);
  const [counts, setCounts] = useState<Record<string, number | undefined>>({});

  useEffect(watchReadMarks, []);
  useEffect(() => {
    let current = true;
    for (const chat of marks ? chats : []) {
      const readUpTo = marks?.[chat.id] ?? 0;
      const counting = hasUnread(chat, readUpTo)
        ? countUnread(chat, readUpTo)
        : Promise.resolve(0);
      counting.then(
        count =>
          current &&
          setCounts(before =>
            before[chat.id] === count
              ? before
              : { ...before, [chat.id]: count },
          ),
        warn,
      );
    }
    return () => {
      current = false;
    };
  }, [chats, marks, online]);

  return (chat: Chat) =>
    marks && hasUnread(chat, marks[chat.id] ?? 0) ? counts[chat.id] || 1 : 0;
}

const hasUnread = ({ last }: Chat, readUpTo: number) =>
  !!last && countUnreadIn([last], readUpTo) > 0;

function watchAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Counts a thread as read while someone can see it. */
export function useMarkRead({
  conversationId,
  delivered: [newest],
}: LiveThread) {
  const focused = useIsFocused();
  const inFront = useSyncExternalStore(
    watchAppState,
    () => AppState.currentState !== 'background',
  );
  const marks = useWatched(myReadMarks().table);
  const isUnread =
    !!marks &&
    !!newest &&
    countUnreadIn([newest], marks[conversationId] ?? 0) > 0;
  useEffect(() => {
    if (focused && inFront && isUnread) {
      markRead(conversationId, newest.sentAt);
    }
  }, [conversationId, newest, isUnread, focused, inFront]);
}
