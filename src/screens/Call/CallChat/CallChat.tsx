import type { ComponentType, ReactNode } from 'react';
import { Thread, type ThreadProps } from '../../../components/Thread/Thread';
import type { CallChatState } from '../../../hooks/chat/useCallChat';
import { useCallThread } from '../../../hooks/chat/useCallThread';
import { CallPanel } from '../CallPanel/CallPanel';

interface Props {
  chat: CallChatState;
  /** Members hand in the thread that also has files, so that guests never download it. */
  ThreadView?: ComponentType<ThreadProps>;
}

const inPanel = ({ open, control }: CallChatState, thread?: ReactNode) =>
  open && (
    <CallPanel title="Chat" onClose={control.onPress}>
      {thread}
    </CallPanel>
  );

function StartedChat({ chat, ThreadView = Thread }: Props) {
  const { thread, names } = useCallThread(chat);
  return inPanel(chat, <ThreadView thread={thread} names={names} withNames />);
}

export function CallChat(props: Props) {
  return props.chat.started ? <StartedChat {...props} /> : inPanel(props.chat);
}
