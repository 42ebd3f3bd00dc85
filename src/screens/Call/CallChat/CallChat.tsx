import {
  useEffect,
  useEffectEvent,
  useMemo,
  type ComponentType,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { callChatId } from '../../../../core/chat/model';
import { AppText } from '../../../components/AppText/AppText';
import { Sheet } from '../../../components/Sheet/Sheet';
import { Thread, type ThreadProps } from '../../../components/Thread/Thread';
import { useCall } from '../../../hooks/call/useCall';
import type { CallChatState } from '../../../hooks/chat/useCallChat';
import { useThread } from '../../../hooks/chat/useThread';
import { useStyles } from '../../../hooks/usePalette';
import { useSelect } from '../../../hooks/useStore';
import { countUnreadIn } from '../../../services/chat/recent';
import { notify } from '../../../services/notices';
import { namesOf, senderName, summarise } from '../../../utils/chat';
import { callChatStyles } from './CallChat.styles';

interface Props {
  chat: CallChatState;
  /** Members hand in the thread that also has files, so that guests never download it. */
  ThreadView?: ComponentType<ThreadProps>;
}

function Frame({
  chat,
  children,
}: {
  chat: CallChatState;
  children?: ReactNode;
}) {
  const styles = useStyles(callChatStyles);
  if (!chat.open) {
    return null;
  }
  return chat.form === 'sheet' ? (
    <Sheet tall title="Chat" onClose={chat.control.onPress}>
      {children}
    </Sheet>
  ) : (
    <View role="region" aria-label="Chat" style={styles.panel}>
      <AppText role="heading" variant="section" style={styles.heading}>
        Chat
      </AppText>
      {children}
    </View>
  );
}

function StartedChat({ chat, ThreadView = Thread }: Props) {
  const { open, readUpTo, setReadUpTo, setUnread } = chat;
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

  return (
    <Frame chat={chat}>
      <ThreadView thread={thread} names={names} withNames />
    </Frame>
  );
}

/** A call's chat: a panel for the side column of a wide window, or else a sheet. */
export function CallChat(props: Props) {
  return props.chat.started ? (
    <StartedChat {...props} />
  ) : (
    <Frame chat={props.chat} />
  );
}
