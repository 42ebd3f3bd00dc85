import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { accountsApi, type OpenLink } from '../../../../../core/accounts/api';
import { PASSWORD_MIN } from '../../../../../core/accounts/limits';
import { Button } from '../../../../components/Button/Button';
import { ErrorText } from '../../../../components/ErrorText/ErrorText';
import { PasswordField } from '../../../../components/TextField/PasswordField';
import { TextField } from '../../../../components/TextField/TextField';
import type { Redeem } from '../../../../hooks/accounts/useMailedLink';
import { useForm } from '../../../../hooks/useForm';
import { useTask } from '../../../../hooks/useTask';
import { LinkPage } from './LinkPage';

interface Props {
  link: OpenLink;
  token: string;
  redeem: Redeem;
}

const NEW_PASSWORD = {
  autoComplete: 'new-password',
  placeholder: `At least ${PASSWORD_MIN} characters`,
  returnKeyType: 'go',
} as const;

export function JoinForm({ link, token, redeem }: Props) {
  const passwordInput = useRef<TextInput>(null);
  const form = useForm(
    accountsApi.join.input,
    { token, name: link.name, password: '' },
    values => redeem('join', values),
  );
  return (
    <LinkPage link={link}>
      <TextField
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
        {...form.field('name')}
      />
      <PasswordField
        {...NEW_PASSWORD}
        ref={passwordInput}
        label="Choose a password"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <ErrorText message={form.error} />
      <Button label="Create account" busy={form.busy} onPress={form.submit} />
    </LinkPage>
  );
}

export function ResetForm({ link, token, redeem }: Props) {
  const form = useForm(
    accountsApi.reset.input,
    { token, password: '' },
    values => redeem('reset', values),
  );
  return (
    <LinkPage link={link}>
      <PasswordField
        {...NEW_PASSWORD}
        label="New password"
        autoFocus
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <ErrorText message={form.error} />
      <Button label="Save and sign in" busy={form.busy} onPress={form.submit} />
    </LinkPage>
  );
}

export function SignInForm({ link, token, redeem }: Props) {
  const signIn = useTask(() => redeem('signIn', { token }));
  return (
    <LinkPage link={link}>
      <ErrorText message={signIn.error} />
      <Button
        label={`Continue as ${link.name}`}
        busy={signIn.busy}
        onPress={signIn.run}
      />
    </LinkPage>
  );
}
