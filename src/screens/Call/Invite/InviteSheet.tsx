import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share-2';
import { View } from 'react-native';
import { formatCode } from '../../../../core/calls/invite';
import { AppText } from '../../../components/AppText/AppText';
import { Button } from '../../../components/Button/Button';
import { ErrorText } from '../../../components/ErrorText/ErrorText';
import { Loading } from '../../../components/Loading/Loading';
import { Sheet } from '../../../components/Sheet/Sheet';
import { copyCode, shareLink, useInvite } from '../../../hooks/call/useInvite';
import { useStyles } from '../../../hooks/usePalette';
import { inviteStyles } from './Invite.styles';

export function InviteSheet({
  sessionId,
  onClose,
}: {
  sessionId: string;
  onClose(): void;
}) {
  const styles = useStyles(inviteStyles);
  const { invite, error } = useInvite(sessionId);
  return (
    <Sheet title="Invite" onClose={onClose}>
      <ErrorText message={error} />
      {!invite && !error && <Loading />}
      {invite && (
        <>
          <View style={styles.codeCard}>
            <AppText
              testID="invite-code"
              variant="hero"
              selectable
              maxFontSizeMultiplier={1.2}
              style={styles.code}
            >
              {formatCode(invite.code)}
            </AppText>
            <AppText variant="meta" color="secondary" centered>
              Anyone with the code or the link can join until the call ends.
            </AppText>
          </View>
          <View style={styles.buttons}>
            <Button
              kind="soft"
              icon={Copy}
              label="Copy code"
              onPress={() => copyCode(invite)}
              style={styles.button}
            />
            <Button
              icon={Share}
              label="Share link"
              onPress={() => shareLink(invite)}
              style={styles.button}
            />
          </View>
        </>
      )}
    </Sheet>
  );
}
