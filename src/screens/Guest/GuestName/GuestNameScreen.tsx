import { useCallback, useEffect } from 'react';
import * as z from 'zod';
import { nameField } from '../../../../core/accounts/model';
import { AppText } from '../../../components/AppText/AppText';
import { Button } from '../../../components/Button/Button';
import { CallUnavailable } from '../../../components/CallUnavailable/CallUnavailable';
import { ErrorText } from '../../../components/ErrorText/ErrorText';
import { TextField } from '../../../components/TextField/TextField';
import { WelcomePage } from '../../../components/WelcomePage/WelcomePage';
import { useAccount } from '../../../hooks/useAccount';
import { useForm } from '../../../hooks/useForm';
import { useLoaded } from '../../../hooks/useLoaded';
import { enterAsGuest, findCallByLink } from '../../../services/call/entry';
import { openAfterSignIn } from '../../../services/destination';
import type { InviteScreenProps } from '../../../types/navigation';

const guestForm = z.object({ name: nameField });

export default function GuestNameScreen({
  navigation,
  route,
}: InviteScreenProps) {
  const { token } = route.params;
  const account = useAccount();
  const guest = account.status === 'guest' ? account.guest : null;
  const call = useLoaded(useCallback(() => findCallByLink(token), [token]));
  const form = useForm(guestForm, { name: guest?.name ?? '' }, ({ name }) =>
    enterAsGuest(token, name),
  );

  // A guest who opens the same link again keeps their name and their marks.
  const alreadyAdmitted = !!guest && guest.sessionId === call.value?.sessionId;
  useEffect(() => {
    if (alreadyAdmitted) {
      navigation.goBack();
    }
  }, [alreadyAdmitted, navigation]);

  function signInInstead() {
    openAfterSignIn(`/join/${token}`);
    navigation.goBack();
  }

  if (!call.value || alreadyAdmitted) {
    return <CallUnavailable lookUp={call} onBack={navigation.goBack} />;
  }
  return (
    <WelcomePage
      title="Join as a guest"
      below={
        !guest && (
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
