import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import { usePalette, useStyles } from '../../hooks/usePalette';
import { useOnline } from '../../hooks/useStore';
import type { Outbox } from '../../services/chat/outbox';
import type { Entry } from '../../types/chat';
import { clockTime } from '../../utils/format';
import { AppText } from '../AppText/AppText';
import { Tappable } from '../Tappable/Tappable';
import { messageStyles } from './MessageRow.styles';

const LOOKS = {
  sending: { Icon: Clock, label: 'Sending', color: 'secondary' },
  sent: { Icon: Check, label: 'Sent', color: 'secondary' },
  failed: { Icon: CircleAlert, label: 'Not sent', color: 'dangerText' },
} as const;

interface Props {
  entry: Entry;
  outbox: Outbox;
}

function Remedies({ entry, outbox }: Props) {
  const styles = useStyles(messageStyles);
  return (
    <>
      <Tappable style={styles.action} onPress={() => outbox.takeBack(entry.id)}>
        <AppText variant="label" color="secondary">
          {entry.content?.text ? 'Edit' : 'Cancel'}
        </AppText>
      </Tappable>
      <Tappable
        style={styles.action}
        disabled={!useOnline()}
        onPress={() => outbox.retry(entry.id)}
      >
        <AppText variant="label" color="link">
          Retry
        </AppText>
      </Tappable>
    </>
  );
}

/** Below a message: its time, and for one's own how far it has come. */
export function DeliveryStatus({
  entry,
  mine,
  outbox,
}: Props & { mine: boolean }) {
  const palette = usePalette();
  const styles = useStyles(messageStyles);
  const { Icon, label, color } = LOOKS[entry.status];
  return (
    <View style={styles.status}>
      {entry.status === 'sent' && (
        <AppText variant="meta" color="secondary">
          {clockTime(entry.sentAt)}
        </AppText>
      )}
      {mine && (
        <>
          <Icon size={14} color={palette[color]} />
          <AppText variant="meta" color={color}>
            {label}
          </AppText>
        </>
      )}
      {entry.status === 'failed' && <Remedies entry={entry} outbox={outbox} />}
    </View>
  );
}
