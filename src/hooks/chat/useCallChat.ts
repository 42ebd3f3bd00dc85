import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useState } from 'react';
import type { Control } from '../../types/control';
import { useLayout } from '../useLayout';

/** Chat waits this long, so that the first picture has the network to itself. */
const HEAD_START_MS = 1500;

/** The call's chat button. A wide window shows the chat unless it is hidden, a phone once it is opened. */
export function useCallChat() {
  const { wide } = useLayout();
  const [shown, setShown] = useState({ panel: true, sheet: false });
  const [started, setStarted] = useState(false);
  const [unread, setUnread] = useState(0);
  const [readUpTo, setReadUpTo] = useState(0);
  const form = wide ? 'panel' : 'sheet';
  const open = shown[form];

  useEffect(() => {
    const timer = setTimeout(() => setStarted(true), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, []);

  const control: Control = {
    id: 'chat',
    label: 'Chat',
    icon: MessageCircle,
    count: unread,
    onPress() {
      setStarted(true);
      setShown({ ...shown, [form]: !open });
    },
  };
  return { control, form, open, started, readUpTo, setReadUpTo, setUnread };
}
export type CallChatState = ReturnType<typeof useCallChat>;
