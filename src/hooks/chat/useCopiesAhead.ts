import { useEffect } from 'react';
import { keyFor } from '../../services/chat/keys';
import { catchUp, dropStaleCopy } from '../../services/chat/recent';
import type { Chat } from '../../types/chat';
import { useOnline } from '../useStore';

const COPIED_AHEAD = 10;

/** Keeps the newest conversations, and their keys, ready for being offline. */
export function useCopiesAhead(chats: Chat[]) {
  const online = useOnline();
  useEffect(() => {
    if (online) {
      Promise.all([
        ...chats.map(chat => dropStaleCopy(chat)),
        ...chats
          .slice(0, COPIED_AHEAD)
          .flatMap(chat => [catchUp(chat), keyFor(chat.id)]),
      ]).catch(error => console.warn('A conversation was not copied.', error));
    }
  }, [chats, online]);
}
