import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { useInbox } from '../../hooks/chat/useInbox';
import { useChatTitle } from '../../hooks/chat/useNames';
import { useTask } from '../../hooks/useTask';
import { shareFiles } from '../../services/chat/conversations';
import { notify } from '../../services/notices';
import type { Chat, SharedFile } from '../../types/chat';
import { peopleCount } from '../../utils/format';
import { NoNetworkBanner } from '../Banner/Banner';
import { ChatAvatar } from '../ChatAvatar/ChatAvatar';
import { ErrorText } from '../ErrorText/ErrorText';
import { IconTile } from '../IconTile/IconTile';
import { ListRow } from '../ListRow/ListRow';
import { Loading } from '../Loading/Loading';
import { NewConversation } from '../NewConversation/NewConversation';
import { Pill } from '../Pill/Pill';
import { Sheet } from '../Sheet/Sheet';
import { SheetList } from '../SheetList/SheetList';

interface Props {
  files: SharedFile[];
  onShared?(conversationId: string): void;
  onClose(): void;
}

function Recipient({ chat, onPress }: { chat: Chat; onPress(): void }) {
  const title = useChatTitle(chat);
  return (
    <ListRow
      bare
      leading={<ChatAvatar chat={chat} title={title} />}
      title={title}
      detail={
        chat.kind === 'group' ? peopleCount(chat.memberIds.length) : undefined
      }
      trailing={<Pill tone="blue" label="Send" />}
      onPress={onPress}
    />
  );
}

/** Picks a conversation and sends files to it. A recording may still be processing. */
export function ShareToChat({ files, onShared, onClose }: Props) {
  const inbox = useInbox();
  const [startingNew, setStartingNew] = useState(false);
  const share = useTask(async (conversationId: string) => {
    setStartingNew(false);
    await shareFiles(conversationId, files);
    notify('Shared to chat');
    onClose();
    onShared?.(conversationId);
  });

  const picker = startingNew ? (
    <NewConversation onStarted={share.run} />
  ) : (
    <SheetList
      list={{
        ...inbox,
        items: inbox.items.filter(({ memberIds }) => memberIds.length > 1),
      }}
      header={
        <>
          <NoNetworkBanner consequence="Sending needs a connection." />
          <ErrorText message={share.error} />
          <ListRow
            bare
            leading={<IconTile icon={SquarePen} />}
            title="New conversation"
            onPress={() => setStartingNew(true)}
          />
        </>
      }
      renderRow={chat => (
        <Recipient chat={chat} onPress={() => share.run(chat.id)} />
      )}
      empty={{
        icon: MessageCircle,
        title: 'No conversations yet',
        line: 'Start one to share this.',
      }}
    />
  );
  return (
    <Sheet tall title="Share to chat" onClose={onClose}>
      {share.busy ? <Loading label="Sending" /> : picker}
    </Sheet>
  );
}
