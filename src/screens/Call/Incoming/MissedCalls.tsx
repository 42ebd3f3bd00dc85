import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import X from 'lucide-react-native/icons/x';
import type { Ring } from '../../../../core/ringing/model';
import { Button } from '../../../components/Button/Button';
import { IconButton } from '../../../components/Button/IconButton';
import { Card } from '../../../components/Card/Card';
import { ErrorText } from '../../../components/ErrorText/ErrorText';
import { IconTile } from '../../../components/IconTile/IconTile';
import { ListRow } from '../../../components/ListRow/ListRow';
import {
  useMissedCall,
  useMissedRings,
} from '../../../hooks/ringing/useMissedCalls';
import { useLayout } from '../../../hooks/useLayout';
import { dayAndTime } from '../../../utils/format';

function MissedCall({ ring }: { ring: Ring }) {
  const { across } = useLayout();
  const call = useMissedCall(ring);
  if (!call) {
    return null;
  }

  const { caller, session, awaited, dismiss, callBack } = call;
  const action = awaited ? (
    <Button label="Join now" onPress={call.accept} />
  ) : (
    caller.active && (
      <Button
        kind="soft"
        label="Call back"
        busy={callBack.busy}
        onPress={callBack.run}
      />
    )
  );
  return (
    <Card>
      <ListRow
        bare
        leading={<IconTile icon={PhoneMissed} tone="red" />}
        title={`Missed call from ${caller.displayName}`}
        detail={[dayAndTime(ring.rungAt), session.title]
          .filter(Boolean)
          .join(' · ')}
        trailing={
          <>
            {across && action}
            <IconButton
              icon={X}
              label="Dismiss"
              disabled={dismiss.busy}
              onPress={dismiss.run}
            />
          </>
        }
      />
      <ErrorText message={callBack.error ?? dismiss.error} />
      {!across && action}
    </Card>
  );
}

export function MissedCalls() {
  return useMissedRings().map(ring => <MissedCall key={ring.id} ring={ring} />);
}
