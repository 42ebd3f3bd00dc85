import Users from 'lucide-react-native/icons/users';
import type { Chat } from '../../types/chat';
import { Avatar } from '../Avatar/Avatar';
import { IconTile } from '../IconTile/IconTile';

export function ChatAvatar({ chat, title }: { chat: Chat; title: string }) {
  return chat.kind === 'group' ? (
    <IconTile icon={Users} tone="purple" />
  ) : (
    <Avatar name={title} />
  );
}
