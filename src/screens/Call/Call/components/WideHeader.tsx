import Copy from 'lucide-react-native/icons/copy';
import { View } from 'react-native';
import { formatCode } from '../../../../../core/calls/invite';
import { sessionTitle } from '../../../../../core/calls/model';
import { AppText } from '../../../../components/AppText/AppText';
import { Button } from '../../../../components/Button/Button';
import { useCall, useSession } from '../../../../hooks/call/useCall';
import { copyCode, useInvite } from '../../../../hooks/call/useInvite';
import { useStyles } from '../../../../hooks/usePalette';
import { useWatched } from '../../../../hooks/useWatched';
import type { Control } from '../../../../types/control';
import { callStyles } from '../Call.styles';
import { CallClock } from './CallClock';
import { QualityPill } from './QualityPill';

function CodeButton() {
  const { invite } = useInvite(useCall().seat.sessionId);
  const code = invite && formatCode(invite.code);
  return (
    code && (
      <Button
        kind="surface"
        icon={Copy}
        label={code}
        aria-label={`Copy ${code}`}
        onPress={() => copyCode(invite)}
      />
    )
  );
}

export function WideHeader({ controls }: { controls: Control[] }) {
  const styles = useStyles(callStyles);
  const session = useSession();
  const underway = useWatched(useCall().underway);
  return (
    <View style={styles.wideHeader}>
      <AppText
        role="heading"
        variant="section"
        numberOfLines={1}
        style={styles.shrink}
      >
        {sessionTitle(session)}
      </AppText>
      <AppText color="secondary">
        <CallClock />
      </AppText>
      <View style={styles.words} />
      <QualityPill evenIfGood />
      {underway && controls.some(({ id }) => id === 'invite') && <CodeButton />}
      {controls.map(({ id, label, icon, onPress }) => (
        <Button
          key={id}
          kind={id === 'invite' ? 'primary' : 'surface'}
          label={label}
          icon={icon}
          onPress={onPress}
        />
      ))}
    </View>
  );
}
