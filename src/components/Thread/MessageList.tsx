import ArrowDown from 'lucide-react-native/icons/arrow-down';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useRef, useState } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import { sessionOfChat } from '../../../core/chat/model';
import { useBlocks, type Block } from '../../hooks/chat/useBlocks';
import type { LiveThread } from '../../hooks/chat/useThread';
import { useStyles } from '../../hooks/usePalette';
import { AppText } from '../AppText/AppText';
import { IconButton } from '../Button/IconButton';
import { ListStatus } from '../ListStatus/ListStatus';
import type { ThreadLook } from '../MessageRow/MessageRow';
import { threadMessage } from '../MessageRow/threadMessage';
import { threadStyles } from './Thread.styles';

/** Scrolled back further than this, a button leads to the newest message. */
const FAR_BACK = 400;

const EMPTY = {
  icon: MessageCircle,
  title: 'No messages yet',
  line: 'What you write is encrypted before it is stored.',
};

export interface MessageListProps extends ThreadLook {
  thread: LiveThread;
}

export function MessageList({ thread, ...look }: MessageListProps) {
  const styles = useStyles(threadStyles);
  const list = useRef<FlatList<Block>>(null);
  const offset = useRef(0);
  const blocks = useBlocks(thread);
  const [farBack, setFarBack] = useState(false);
  const [newest] = thread.items;
  const justWritten = newest?.status === 'sending' && newest.id;
  // A spinner out of sight would still have the screen drawn 60 times a second.
  const hasMore = thread.hasMore && farBack;
  const status = <ListStatus list={{ ...thread, hasMore }} empty={EMPTY} />;

  useEffect(() => {
    if (justWritten && offset.current > 0) {
      list.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [justWritten]);

  if (!newest) {
    const isQuietCall =
      sessionOfChat(thread.conversationId) && !thread.loading && !thread.error;
    return (
      <ScrollView contentContainerStyle={styles.vacant}>
        {isQuietCall ? (
          <AppText variant="meta" color="secondary" centered>
            Everyone who joins this call can read its chat.
          </AppText>
        ) : (
          status
        )}
      </ScrollView>
    );
  }
  return (
    <View role="log" aria-label="Messages" style={styles.fill}>
      <FlatList
        ref={list}
        inverted
        tabIndex={0}
        data={blocks}
        renderItem={({ item }) => (
          <View style={styles.block}>
            {item.indexes.map(index => threadMessage(thread, index, look))}
          </View>
        )}
        initialNumToRender={2}
        maxToRenderPerBatch={1}
        windowSize={7}
        onEndReached={thread.loadMore}
        onEndReachedThreshold={0.3}
        onScroll={({ nativeEvent }) => {
          offset.current = nativeEvent.contentOffset.y;
          setFarBack(offset.current > FAR_BACK);
        }}
        // The newest block grows, so the place is kept by the one after it.
        maintainVisibleContentPosition={
          farBack ? { minIndexForVisible: 1 } : undefined
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.messages}
        ListFooterComponent={status}
      />
      {farBack && (
        <IconButton
          kind="soft"
          icon={ArrowDown}
          label="Go to the newest message"
          style={styles.toNewest}
          onPress={() =>
            list.current?.scrollToOffset({ offset: 0, animated: false })
          }
        />
      )}
    </View>
  );
}
