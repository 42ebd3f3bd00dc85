import { useNavigation, type RouteProp } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { View } from 'react-native';
import { NoNetworkBanner } from '../../../components/Banner/Banner';
import { IconButton } from '../../../components/Button/IconButton';
import { EmptyState } from '../../../components/EmptyState/EmptyState';
import { HeroHeader } from '../../../components/HeroHeader/HeroHeader';
import { NewConversation } from '../../../components/NewConversation/NewConversation';
import { CentredPage } from '../../../components/Page/CentredPage';
import { ListPage } from '../../../components/Page/ListPage';
import { Sheet } from '../../../components/Sheet/Sheet';
import { useInbox } from '../../../hooks/chat/useInbox';
import { useUnread } from '../../../hooks/chat/useUnread';
import { useMember } from '../../../hooks/useAccount';
import { useLayout } from '../../../hooks/useLayout';
import { useStyles } from '../../../hooks/usePalette';
import type { MemberNavigation, TabParams } from '../../../types/navigation';
import { ConversationView } from '../../Chat/Conversation/ConversationView';
import { chatStyles } from './Chat.styles';
import { InboxRow } from './components/InboxRow';

/** The conversations, and on a wide window the open one beside them. */
export default function ChatScreen({
  route,
}: {
  route: RouteProp<TabParams, 'Chat'>;
}) {
  const navigation = useNavigation<MemberNavigation>();
  const styles = useStyles(chatStyles);
  const { orgName } = useMember();
  const { wide } = useLayout();
  const inbox = useInbox();
  const unreadIn = useUnread(inbox.items);
  const [starting, setStarting] = useState(false);
  const openId = route.params?.open;
  // A window that turns narrow keeps its open conversation, in place of the list.
  const listStyle = openId ? styles.hidden : styles.fill;

  const showBeside = (open?: string) =>
    navigation.navigate('Home', { screen: 'Chat', params: { open } });

  function show(conversationId: string) {
    setStarting(false);
    if (wide) {
      showBeside(conversationId);
    } else {
      navigation.navigate('Conversation', { conversationId });
    }
  }

  return (
    <View style={styles.panes}>
      <View style={wide ? styles.listPane : listStyle}>
        <ListPage
          header={
            <HeroHeader
              eyebrow={orgName}
              eyebrowIcon={Lock}
              title="Chat"
              trailing={
                <IconButton
                  kind="onHero"
                  icon={SquarePen}
                  label="New conversation"
                  onPress={() => setStarting(true)}
                />
              }
            />
          }
          list={inbox}
          renderRow={chat => (
            <InboxRow
              chat={chat}
              unread={unreadIn(chat)}
              isOpen={chat.id === openId}
              onPress={() => show(chat.id)}
            />
          )}
          empty={{
            icon: MessageCircle,
            title: 'No conversations yet',
            line: 'Ask a colleague, or send them a photo, a video or a document.',
            action: {
              label: 'Start a conversation',
              onPress: () => setStarting(true),
            },
          }}
        >
          <NoNetworkBanner consequence="You can read recent conversations." />
        </ListPage>
      </View>
      {!!openId && (
        <ConversationView
          key={openId}
          conversationId={openId}
          onClose={() => showBeside()}
        />
      )}
      {wide && !openId && (
        <CentredPage>
          <EmptyState
            bare
            icon={Lock}
            title={
              inbox.items.length > 0
                ? 'Choose a conversation'
                : 'Conversations open here'
            }
            line="Messages are encrypted before they are stored."
          />
        </CentredPage>
      )}
      {starting && (
        <Sheet tall title="New conversation" onClose={() => setStarting(false)}>
          <NewConversation onStarted={show} />
        </Sheet>
      )}
    </View>
  );
}
