import Ban from 'lucide-react-native/icons/ban';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ComponentType } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Content } from '../../../core/chat/model';
import { useStyles } from '../../hooks/usePalette';
import type { Outbox } from '../../services/chat/outbox';
import type { Entry } from '../../types/chat';
import { summarise } from '../../utils/chat';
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

interface Props {
  entry: Entry;
  mine: boolean;
  name?: string;
  startsDay: boolean;
  startsRun: boolean;
  endsRun: boolean;
  /** The thread lies on a panel or a sheet. */
  onSurface: boolean;
  outbox: Outbox;
  Enclosure?: EnclosureView;
}

function MembersOnly({ ground }: EnclosureProps) {
  return <NoteBubble icon={Lock} text="Members only" style={ground} />;
}

function Row({
  entry,
  mine,
  name,
  startsDay,
  startsRun,
  endsRun,
  onSurface,
  outbox,
  Enclosure = MembersOnly,
}: Props) {
  const styles = useStyles(messageStyles);
  const { content, mediaId } = entry;
  const ground = onSurface ? styles.onSurface : styles.onGround;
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
          <Pill label={dayName(entry.sentAt)} />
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
      {(endsRun || entry.status === 'failed') && (
        <DeliveryStatus entry={entry} mine={mine} outbox={outbox} />
      )}
    </View>
  );
}

export const MessageRow = memo(Row);
