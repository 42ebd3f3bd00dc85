import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '../../../../components/Avatar/Avatar';
import { Button } from '../../../../components/Button/Button';
import { Card } from '../../../../components/Card/Card';
import { ListRow } from '../../../../components/ListRow/ListRow';
import { useStyles } from '../../../../hooks/usePalette';
import { device } from '../../../../services/environment';
import { incomingStyles } from '../Incoming.styles';
import type { IncomingProps } from '../IncomingScreen';

/** Leaves the call's header, with Leave and the microphone, in reach. */
const BELOW_HEADER = 72;

/** A ring for someone who is in a call. It is silent, and their call goes on around it. */
export function CallWaiting({
  caller,
  title,
  onAccept,
  onDecline,
}: IncomingProps) {
  const styles = useStyles(incomingStyles);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    device().haptic();
  }, []);

  return (
    <View style={[styles.waitingArea, { top: top + BELOW_HEADER }]}>
      <Card role="alert" aria-live="assertive" style={styles.waiting}>
        <ListRow
          bare
          leading={<Avatar name={caller.displayName} />}
          title={`${caller.displayName} is calling`}
          detail={title}
        />
        <View style={styles.choices}>
          <Button
            kind="neutral"
            label="Decline"
            onPress={onDecline}
            style={styles.choice}
          />
          <Button
            label="Leave and answer"
            onPress={onAccept}
            style={styles.choice}
          />
        </View>
      </Card>
    </View>
  );
}
