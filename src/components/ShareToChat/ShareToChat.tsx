import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { useChatTitle } from '../../hooks/chat/useNames';
import { useSharing } from '../../hooks/chat/useSharing';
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
export function ShareToChat({ files, onClose }: Props) {
  const { recipients, share } = useSharing(files, onClose);
  const [startingNew, setStartingNew] = useState(false);

  const picker = startingNew ? (
    <NewConversation
      onStarted={conversationId => {
        setStartingNew(false);
        return share.run(conversationId);
      }}
    />
  ) : (
    <SheetList
      list={recipients}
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
