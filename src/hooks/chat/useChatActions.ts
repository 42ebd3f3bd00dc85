import { useNavigation } from '@react-navigation/native';
import { askChat } from '../../services/chat/api';
import { inviteToNewCall, leaveGroup } from '../../services/chat/conversations';
import { notifyError } from '../../services/notices';
import type { Chat } from '../../types/chat';
import type { MemberNavigation } from '../../types/navigation';
import { useTask } from '../useTask';

/** What a member can do in a conversation besides writing. */
export function useChatActions(chat: Chat) {
  const navigation = useNavigation<MemberNavigation>();
  const conversationId = chat.id;
  return {
    call: useTask(() =>
      inviteToNewCall(chat).then(
        room => navigation.navigate('Room', room),
        notifyError,
      ),
    ),
    add: (uids: string[]) => askChat('add', { conversationId, uids }),
    rename: (title: string) => askChat('rename', { conversationId, title }),
    leave: () => leaveGroup(conversationId),
  };
}
