import type { ReactNode } from 'react';
import { View } from 'react-native';
import { sessionOfChat } from '../../../core/chat/model';
import { useStyles } from '../../hooks/usePalette';
import { AppText } from '../AppText/AppText';
import { NoNetworkBanner } from '../Banner/Banner';
import { Composer } from './Composer';
import { MessageList, type MessageListProps } from './MessageList';
import { threadStyles } from './Thread.styles';

export interface ThreadProps extends MessageListProps {
  /** Shown in place of the composer. */
  closedBecause?: string;
  attachButton?: ReactNode;
  /** Above the composer. */
  children?: ReactNode;
}

/** A conversation's messages above its composer. */
export function Thread({
  closedBecause,
  attachButton,
  children,
  ...list
}: ThreadProps) {
  const styles = useStyles(threadStyles);
  const { conversationId, outbox } = list.thread;
  const inCall = !!sessionOfChat(conversationId);
  return (
    <View style={styles.fill}>
      <MessageList {...list} />
      <View style={[styles.bar, !inCall && styles.raised]}>
        <View style={styles.barContent}>
          <NoNetworkBanner consequence="Sending needs a connection." />
          {children}
          {closedBecause ? (
            <AppText color="secondary" centered>
              {closedBecause}
            </AppText>
          ) : (
            <Composer
              outbox={outbox}
              autoFocus={!inCall}
              accessory={attachButton}
            />
          )}
        </View>
      </View>
    </View>
  );
}
