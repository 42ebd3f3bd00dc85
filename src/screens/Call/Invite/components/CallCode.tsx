import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share-2';
import { View } from 'react-native';
import { formatCode, type Invite } from '../../../../../core/calls/invite';
import { AppText } from '../../../../components/AppText/AppText';
import { Button } from '../../../../components/Button/Button';
import { ErrorText } from '../../../../components/ErrorText/ErrorText';
import { copyCode, shareLink } from '../../../../hooks/call/useInvite';
import { useStyles } from '../../../../hooks/usePalette';
import { inviteStyles } from '../Invite.styles';

/** Has its full height before the code arrives, so that nothing below it jumps. */
export function CallCode({
  invite,
  error,
}: {
  invite: Invite | null;
  error?: string;
}) {
  const styles = useStyles(inviteStyles);
  if (error && !invite) {
    return <ErrorText message={error} />;
  }
  return (
    <>
      <View aria-busy={!invite} style={styles.codeCard}>
        <AppText
          testID={invite ? 'invite-code' : undefined}
          variant="hero"
          selectable
          maxFontSizeMultiplier={1.2}
          style={styles.code}
        >
          {invite ? formatCode(invite.code) : '··· ··· ···'}
        </AppText>
        <AppText variant="meta" color="secondary" centered>
          Anyone with the code or link can join this call.
        </AppText>
      </View>
      <View style={styles.buttons}>
        <Button
          kind="soft"
          icon={Copy}
          label="Copy code"
          disabled={!invite}
          onPress={() => invite && copyCode(invite)}
          style={styles.button}
        />
        <Button
          icon={Share}
          label="Share link"
          disabled={!invite}
          onPress={() => invite && shareLink(invite)}
          style={styles.button}
        />
      </View>
    </>
  );
}
