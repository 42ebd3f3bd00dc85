import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/AppText/AppText';
import { Button } from '../../../../components/Button/Button';
import { IconButton } from '../../../../components/Button/IconButton';
import { Card } from '../../../../components/Card/Card';
import { useSession } from '../../../../hooks/call/useCall';
import { useLayout } from '../../../../hooks/useLayout';
import { useStyles } from '../../../../hooks/usePalette';
import { callStyles } from '../Call.styles';

/** Shown to someone who is alone in a call. */
export function InvitePrompt({ onInvite }: { onInvite(): void }) {
  const styles = useStyles(callStyles);
  const { wide } = useLayout();
  const alone = useSession().presentIds.length === 1;
  const [dismissed, setDismissed] = useState(false);
  if (!alone || dismissed) {
    return null;
  }
  return (
    <Card style={[styles.prompt, !wide && styles.floatingPrompt]}>
      <View style={styles.line}>
        <View style={styles.words}>
          <AppText variant="button">You are the only one here</AppText>
          <AppText variant="meta" color="secondary">
            Guests need only the code or the link.
          </AppText>
        </View>
        <IconButton
          icon={X}
          label="Not now"
          onPress={() => setDismissed(true)}
        />
      </View>
      <Button icon={UserPlus} label="Invite someone" onPress={onInvite} />
    </Card>
  );
}
