import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { Sheet } from '../../../components/Sheet/Sheet';
import { Thread, type ThreadProps } from '../../../components/Thread/Thread';
import type { CallChatState } from '../../../hooks/chat/useCallChat';
import { useCallThread } from '../../../hooks/chat/useCallThread';
import { useStyles } from '../../../hooks/usePalette';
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
    <View
      role="region"
      aria-label="Chat"
      aria-busy={!chat.started}
      style={styles.panel}
    >
      <AppText role="heading" variant="section" style={styles.heading}>
        Chat
      </AppText>
      {children}
    </View>
  );
}

function StartedChat({ chat, ThreadView = Thread }: Props) {
  const { thread, names } = useCallThread(chat);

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
