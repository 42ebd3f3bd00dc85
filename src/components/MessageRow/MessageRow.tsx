import Ban from 'lucide-react-native/icons/ban';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ComponentType } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Content } from '../../../core/chat/model';
import { useStyles } from '../../hooks/usePalette';
import type { Outbox } from '../../services/chat/outbox';
import type { Entry, Names } from '../../types/chat';
import { inOneRun, sameDay, senderName, summarise } from '../../utils/chat';
import { dayName } from '../../utils/format';
import { AppText } from '../AppText/AppText';
import { Pill } from '../Pill/Pill';
import { DeliveryStatus } from './DeliveryStatus';
import { messageStyles } from './MessageRow.styles';
import { NoteBubble } from './NoteBubble';
import { TextBubble } from './TextBubble';

export interface EnclosureProps {
  content: Content;
  mediaId: string | null;
  /** The fill that stands out from what the thread lies on. */
  ground: StyleProp<ViewStyle>;
}
export type EnclosureView = ComponentType<EnclosureProps>;

export interface ThreadLook {
  names: Names;
  /** Whether others' messages say who sent them. */
  withNames: boolean;
  /** Shows a file or an invitation. Without it they read "Members only". */
  Enclosure?: EnclosureView;
}

interface Props extends ThreadLook {
  entry: Entry;
  older?: Entry;
  newer?: Entry;
  mine: boolean;
  /** A call's thread lies on a panel or a sheet. */
  inCall: boolean;
  outbox: Outbox;
}

function MembersOnly({ ground }: EnclosureProps) {
  return <NoteBubble icon={Lock} text="Members only" style={ground} />;
}

function Row({
  entry,
  older,
  newer,
  mine,
  inCall,
  outbox,
  names,
  withNames,
  Enclosure = MembersOnly,
}: Props) {
  const styles = useStyles(messageStyles);
  const { content, mediaId, senderId, sentAt } = entry;
  const startsDay = older ? !sameDay(older.sentAt, sentAt) : !inCall;
  const startsRun = !inOneRun(older, entry);
  const isNamed = startsRun && !mine && (withNames || senderId === null);
  const name = isNamed && senderName(senderId, names);
  const ground = inCall ? styles.onSurface : styles.onGround;
  return (
    <View
      testID="message"
      style={[
        styles.row,
        mine && styles.ownRow,
        startsRun && styles.firstOfRun,
      ]}
    >
      {startsDay && (
        <View style={styles.day}>
          <Pill label={dayName(sentAt)} />
        </View>
      )}
      {!!name && (
        <AppText
          variant="tag"
          color="link"
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </AppText>
      )}
      {!content && (
        <NoteBubble icon={Ban} text={summarise(entry)} style={ground} />
      )}
      {(content?.file || content?.call) && (
        <Enclosure content={content} mediaId={mediaId} ground={ground} />
      )}
      {!!content?.text && (
        <TextBubble text={content.text} mine={mine} ground={ground} />
      )}
      {(!inOneRun(entry, newer) || entry.status === 'failed') && (
        <DeliveryStatus entry={entry} mine={mine} outbox={outbox} />
      )}
    </View>
  );
}

export const MessageRow = memo(Row);
