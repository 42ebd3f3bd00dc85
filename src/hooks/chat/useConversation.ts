import { useEffect, useState } from 'react';
import {
  NOT_IN_CONVERSATION,
  type Conversation,
} from '../../../core/chat/model';
import { readCopy } from '../../services/copies';
import { watchDocument } from '../../services/documents';
import type { Chat } from '../../types/chat';
import { describeError, errorCode } from '../../utils/errors';
import { INBOX_COPY } from './useInbox';

/** One conversation, from the list's copy until the server answers. */
export function useConversation(conversationId: string) {
  const [found, setFound] = useState<{ chat?: Chat; error?: string }>();
  useEffect(() => {
    void readCopy<Chat[]>(INBOX_COPY).then(chats =>
      setFound(
        fresh =>
          fresh ?? { chat: chats?.find(({ id }) => id === conversationId) },
      ),
    );
    return watchDocument<Conversation>(
      `conversations/${encodeURIComponent(conversationId)}`,
      chat => setFound(chat ? { chat } : { error: NOT_IN_CONVERSATION }),
      error =>
        setFound({
          error:
            errorCode(error) === 'permission-denied'
              ? NOT_IN_CONVERSATION
              : describeError(error),
        }),
    );
  }, [conversationId]);
  return found ?? {};
}
