import { useMemo } from 'react';
import { View } from 'react-native';
import { openMessage } from '../../../../../core/chat/cipher';
import { AppText } from '../../../../components/AppText/AppText';
import { ChatAvatar } from '../../../../components/ChatAvatar/ChatAvatar';
import { CountBadge } from '../../../../components/CountBadge/CountBadge';
import { ListRow } from '../../../../components/ListRow/ListRow';
import { useKey } from '../../../../hooks/chat/useKey';
import { useChatTitle, useNames } from '../../../../hooks/chat/useNames';
import { useMember } from '../../../../hooks/useAccount';
import { useStyles } from '../../../../hooks/usePalette';
import type { Chat } from '../../../../types/chat';
import { senderName, summarise, timeOrDay } from '../../../../utils/chat';
import { chatStyles } from '../Chat.styles';

function usePreview({ id, kind, last }: Chat) {
  const me = useMember();
  const { key } = useKey(id, !!last);
  const names = useNames(kind === 'group' ? [last?.senderId] : []);
  const content = useMemo(
    () => (key && last ? openMessage(key, last) : null),
    [key, last],
  );
  if (!last) {
    return 'No messages yet';
  }
  if (!key) {
    return 'Encrypted message';
  }
  const { senderId } = last;
  const sender =
    senderId === me.id
      ? 'You'
      : kind === 'group' && senderName(senderId, names);
  return [sender, summarise({ senderId, content })].filter(Boolean).join(': ');
}

interface Props {
  chat: Chat;
  unread: number;
  isOpen: boolean;
  onPress(): void;
}

export function InboxRow({ chat, unread, isOpen, onPress }: Props) {
  const styles = useStyles(chatStyles);
  const title = useChatTitle(chat);
  return (
    <ListRow
      current={isOpen}
      leading={<ChatAvatar chat={chat} title={title} />}
      title={title}
      detail={usePreview(chat)}
      trailing={
        <View style={styles.facts}>
          <AppText
            variant={unread ? 'tag' : 'meta'}
            color={unread ? 'link' : 'secondary'}
          >
            {timeOrDay(chat.updatedAt)}
          </AppText>
          {unread > 0 && (
            <View role="img" aria-label={`${unread} unread`}>
              <CountBadge count={unread} />
            </View>
          )}
        </View>
      }
      onPress={onPress}
    />
  );
}
