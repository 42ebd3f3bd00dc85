import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import type { Control } from '../../types/control';
import { useCall } from '../call/useCall';
import { useLayout } from '../useLayout';
import { useWatched } from '../useWatched';

/** The call's chat button. A wide window shows the chat unless it is hidden, a phone once it is opened. */
export function useCallChat() {
  const { wide } = useLayout();
  const [shown, setShown] = useState({ panel: true, sheet: false });
  const started = useWatched(useCall().underway);
  const [unread, setUnread] = useState(0);
  const [readUpTo, setReadUpTo] = useState(0);
  const form = wide ? 'panel' : 'sheet';
  const open = shown[form];

  const control: Control = {
    id: 'chat',
    label: 'Chat',
    icon: MessageCircle,
    count: unread,
    onPress: () => setShown({ ...shown, [form]: !open }),
  };
  return { control, open, started, readUpTo, setReadUpTo, setUnread };
}
export type CallChatState = ReturnType<typeof useCallChat>;
