import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { NoNetworkBanner } from '../../../components/Banner/Banner';
import { Button } from '../../../components/Button/Button';
import { EmptyState } from '../../../components/EmptyState/EmptyState';
import { Loading } from '../../../components/Loading/Loading';
import { MemberThread } from '../../../components/MemberThread/MemberThread';
import { CentredPage } from '../../../components/Page/CentredPage';
import { useConversation } from '../../../hooks/chat/useConversation';
import { useNames } from '../../../hooks/chat/useNames';
import { useThread } from '../../../hooks/chat/useThread';
import { useMarkRead } from '../../../hooks/chat/useUnread';
import { useStyles } from '../../../hooks/usePalette';
import type { Chat } from '../../../types/chat';
import { ConversationHeader } from './components/ConversationHeader';
import { conversationStyles } from './Conversation.styles';

function Messages({ chat }: { chat: Chat }) {
  const thread = useThread(chat.id);
  const isGroup = chat.kind === 'group';
  const names = useNames(
    isGroup ? thread.items.map(({ senderId }) => senderId) : [],
  );
  useMarkRead(thread);

  return (
    <MemberThread
      thread={thread}
      names={names}
      withNames={isGroup}
      closedBecause={
        !isGroup && chat.memberIds.length < 2
          ? 'This account was deleted, so you cannot write to it.'
          : undefined
      }
    />
  );
}

/** One conversation, as a whole screen or as the pane beside the list. */
export function ConversationView({
  conversationId,
  onClose,
}: {
  conversationId: string;
  onClose(): void;
}) {
  const styles = useStyles(conversationStyles);
  const { chat, error } = useConversation(conversationId);
  if (chat) {
    return (
      <SafeAreaView style={styles.edges}>
        <KeyboardAvoidingView behavior="padding" style={styles.page}>
          <ConversationHeader chat={chat} onClose={onClose} />
          {/* Older messages are not watched, so they are read again when some become tombstones. */}
          <Messages key={chat.erasedAt} chat={chat} />
        </KeyboardAvoidingView>
      </SafeAreaView>
    );
  }
  return (
    <CentredPage>
      <NoNetworkBanner consequence="This will load when you are back online." />
      {error ? (
        <EmptyState
          icon={MessageCircleOff}
          tone="amber"
          title="This conversation did not open"
          line={error}
        />
      ) : (
        <Loading />
      )}
      <Button kind="link" label="Back" onPress={onClose} />
    </CentredPage>
  );
}
