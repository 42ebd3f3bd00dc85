import Bell from 'lucide-react-native/icons/bell';
import { useWatched } from '../../hooks/useWatched';
import { device } from '../../services/environment';
import { notifyError } from '../../services/notices';
import type { CallAlerts } from '../../types/ringer';
import { Button } from '../Button/Button';
import { IconTile } from '../IconTile/IconTile';
import { ListRow } from '../ListRow/ListRow';
import { Pill } from '../Pill/Pill';

interface Props {
  /** Shows nothing once the person has said yes or no. */
  untilAnswered?: boolean;
}

function Permission({ alerts, untilAnswered }: Props & { alerts: CallAlerts }) {
  const permission = useWatched(alerts.permission);
  if (untilAnswered && permission !== 'default') {
    return null;
  }
  const ask = () => alerts.ask().catch(notifyError);
  return (
    <ListRow
      leading={<IconTile icon={Bell} tone="amber" />}
      title="Call notifications"
      detail={
        permission === 'denied'
          ? 'Allow notifications in this browser’s site settings.'
          : 'For when this tab is in the background.'
      }
      trailing={
        {
          default: <Button kind="soft" label="Turn on" onPress={ask} />,
          granted: <Pill tone="green" label="On" />,
          denied: <Pill label="Blocked" />,
        }[permission]
      }
    />
  );
}

/** Turns on notifications of calls, on a device that has them. */
export function CallAlertsRow(props: Props) {
  const { alerts } = device().ringer;
  return alerts && <Permission alerts={alerts} {...props} />;
}
