import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Users from 'lucide-react-native/icons/users';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/AppText/AppText';
import { IconButton } from '../../../../components/Button/IconButton';
import { ChatAvatar } from '../../../../components/ChatAvatar/ChatAvatar';
import { useChatActions } from '../../../../hooks/chat/useChatActions';
import { useChatTitle } from '../../../../hooks/chat/useNames';
import { useLayout } from '../../../../hooks/useLayout';
import { useStyles } from '../../../../hooks/usePalette';
import { useOnline } from '../../../../hooks/useStore';
import type { Chat } from '../../../../types/chat';
import { peopleCount } from '../../../../utils/format';
import { conversationStyles } from '../Conversation.styles';
import { GroupSheet } from './GroupSheet';

export function ConversationHeader({
  chat,
  onClose,
}: {
  chat: Chat;
  onClose(): void;
}) {
  const styles = useStyles(conversationStyles);
  const { wide, short } = useLayout();
  const online = useOnline();
  const title = useChatTitle(chat);
  const isGroup = chat.kind === 'group';
  const [showingGroup, setShowingGroup] = useState(false);
  const { call } = useChatActions(chat);

  return (
    <View style={[styles.header, short && styles.lowHeader]}>
      {!wide && (
        <IconButton
          icon={ArrowLeft}
          label="Back"
          style={styles.back}
          onPress={onClose}
        />
      )}
      {(wide || !isGroup) && <ChatAvatar chat={chat} title={title} />}
      <View style={styles.words}>
        <AppText role="heading" variant="section" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="meta" color="secondary" numberOfLines={1}>
          {isGroup && `${peopleCount(chat.memberIds.length)} · `}Encrypted
        </AppText>
      </View>
      {isGroup && (
        <IconButton
          kind="neutral"
          icon={Users}
          label="Group details"
          onPress={() => setShowingGroup(true)}
        />
      )}
      <IconButton
        kind="soft"
        icon={Video}
        label="Start a call"
        disabled={!online || call.busy || chat.memberIds.length < 2}
        onPress={call.run}
      />
      {showingGroup && (
        <GroupSheet
          group={chat}
          onLeft={onClose}
          onClose={() => setShowingGroup(false)}
        />
      )}
    </View>
  );
}
