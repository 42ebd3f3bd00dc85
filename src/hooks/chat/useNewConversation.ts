import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { groupForm } from '../../../core/chat/model';
import { askChat } from '../../services/chat/api';
import { useForm } from '../useForm';
import { useTask } from '../useTask';

export type OnStarted = (conversationId: string) => unknown;

/** Starts a direct conversation, or a group of `uids`. */
export function useNewConversation(uids: string[], onStarted: OnStarted) {
  // One id for every try, so that a lost reply makes no second group.
  const [requestId] = useState(() => uuid());
  const open = ({ conversationId }: { conversationId: string }) =>
    onStarted(conversationId);
  return {
    direct: useTask((uid: string) =>
      askChat('startDirect', { uid }).then(open),
    ),
    group: useForm(groupForm, { title: '' }, ({ title }) =>
      askChat('startGroup', { requestId, title, uids }).then(open),
    ),
  };
}
