import Mic from 'lucide-react-native/icons/mic';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { IconButton } from '../../../components/Button/IconButton';
import { IconTile } from '../../../components/IconTile/IconTile';
import { ListRow } from '../../../components/ListRow/ListRow';
import type { Tone } from '../../../constants/theme';
import { useConnectionCheck } from '../../../hooks/selfCheck/useChecks';
import { useStyles } from '../../../hooks/usePalette';
import type { LocalMedia } from '../../../services/call/localMedia';
import type { ConnectionVerdict } from '../../../services/selfCheck/checks';
import { checkStyles } from './Check.styles';
import { MicLevel } from './MicLevel';

type Look = [tone: Tone, title: string, advice: string];

const CHECKING: Look = [
  'grey',
  'Checking the connection…',
  'This takes a few seconds.',
];
const VERDICTS: Record<ConnectionVerdict['outcome'], Look> = {
  good: ['green', 'Good connection', 'Video and sound will be clear.'],
  fair: [
    'amber',
    'Fair connection',
    'Video may blur. Freeze it to show detail.',
  ],
  weak: [
    'red',
    'Weak connection',
    'Move closer to the Wi-Fi, or try mobile data.',
  ],
  blocked: [
    'red',
    'Calls may be blocked',
    'The relay cannot be reached. Try another network.',
  ],
  direct: [
    'green',
    'Server reached',
    'There is no relay, so calls need a direct path.',
  ],
};

/** The microphone's level, and whether this network can carry a call. */
export function SelfCheck({
  sessionId,
  media,
}: {
  sessionId: string;
  media: LocalMedia;
}) {
  const { value, error, retry } = useConnectionCheck(sessionId, media);
  const failed: Look | undefined = error
    ? ['red', 'No connection', error]
    : undefined;
  const [tone, title, advice] =
    failed ?? (value ? VERDICTS[value.outcome] : CHECKING);
  return (
    <View style={useStyles(checkStyles).checks}>
      <ListRow
        bare
        leading={<IconTile icon={Mic} />}
        title="Microphone"
        detail="Speak, and watch the bars."
        trailing={<MicLevel media={media} />}
      />
      <View aria-live="polite">
        <ListRow
          bare
          leading={<IconTile icon={failed ? WifiOff : Wifi} tone={tone} />}
          title={
            value?.roundTripMs ? `${title} · ${value.roundTripMs} ms` : title
          }
          detail={advice}
          trailing={
            <IconButton
              kind="neutral"
              icon={RotateCw}
              label="Check again"
              disabled={!value && !error}
              onPress={retry}
            />
          }
        />
      </View>
    </View>
  );
}
