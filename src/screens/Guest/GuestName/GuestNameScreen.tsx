import { useEffect } from 'react';
import { AppText } from '../../../components/AppText/AppText';
import { Button } from '../../../components/Button/Button';
import { CallUnavailable } from '../../../components/CallUnavailable/CallUnavailable';
import { ErrorText } from '../../../components/ErrorText/ErrorText';
import { TextField } from '../../../components/TextField/TextField';
import { WelcomePage } from '../../../components/WelcomePage/WelcomePage';
import { useGuestEntry } from '../../../hooks/call/useGuest';
import type { InviteScreenProps } from '../../../types/navigation';

export default function GuestNameScreen({
  navigation,
  route,
}: InviteScreenProps) {
  const { call, form, isGuest, alreadyAdmitted, keepForSignIn } = useGuestEntry(
    route.params.token,
  );

  // A guest who opens the same link again keeps their name and their marks.
  useEffect(() => {
    if (alreadyAdmitted) {
      navigation.goBack();
    }
  }, [alreadyAdmitted, navigation]);

  function signInInstead() {
    keepForSignIn();
    navigation.goBack();
  }

  if (!call.value || alreadyAdmitted) {
    return <CallUnavailable lookUp={call} onBack={navigation.goBack} />;
  }
  return (
    <WelcomePage
      title="Join as a guest"
      below={
        !isGuest && (
          <Button
            kind="link"
            label="I have an account"
            onPress={signInInstead}
          />
        )
      }
    >
      <AppText color="secondary">
        You are invited to{' '}
        {call.value.title ? `“${call.value.title}”` : 'a call'}. The others will
        see this name.
      </AppText>
      <TextField
        label="Your name"
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="go"
        onSubmitEditing={form.submit}
        {...form.field('name')}
      />
      <ErrorText message={form.error} />
      <Button label="Continue" busy={form.busy} onPress={form.submit} />
    </WelcomePage>
  );
}
