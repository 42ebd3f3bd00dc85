import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share-2';
import { View } from 'react-native';
import { formatCode, type Invite } from '../../../../../core/calls/invite';
import { AppText } from '../../../../components/AppText/AppText';
import { Button } from '../../../../components/Button/Button';
import { ErrorText } from '../../../../components/ErrorText/ErrorText';
import { Loading } from '../../../../components/Loading/Loading';
import { copyCode, shareLink } from '../../../../hooks/call/useInvite';
import { useStyles } from '../../../../hooks/usePalette';
import { inviteStyles } from '../Invite.styles';

export function CallCode({
  invite,
  error,
}: {
  invite: Invite | null;
  error?: string;
}) {
  const styles = useStyles(inviteStyles);
  if (!invite) {
    return error ? <ErrorText message={error} /> : <Loading />;
  }
  return (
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
          Anyone with the code or link can join this call.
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
  );
}
