import { useRef } from 'react';
import { View, type TextInput } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { Button } from '../../../components/Button/Button';
import { Card } from '../../../components/Card/Card';
import { ErrorText } from '../../../components/ErrorText/ErrorText';
import { JoinWithCode } from '../../../components/JoinWithCode/JoinWithCode';
import { EMAIL_INPUT } from '../../../components/TextField/emailInput';
import { PasswordField } from '../../../components/TextField/PasswordField';
import { TextField } from '../../../components/TextField/TextField';
import { WelcomePage } from '../../../components/WelcomePage/WelcomePage';
import { useSignInForm } from '../../../hooks/accounts/useSignIn';
import type { SignedOutScreenProps } from '../../../types/navigation';
import { styles } from './SignIn.styles';

export default function SignInScreen({
  navigation,
}: SignedOutScreenProps<'SignIn'>) {
  const passwordInput = useRef<TextInput>(null);
  const form = useSignInForm();

  const typed = form.field('email').value;
  const carried = typed ? { email: typed } : undefined;

  return (
    <WelcomePage
      title="Sign in"
      below={
        <Card>
          <AppText role="heading" variant="section">
            Invited as a guest?
          </AppText>
          <AppText color="secondary">
            Enter the 9-digit code or paste the link. You need no account.
          </AppText>
          <JoinWithCode
            onFound={({ token }) => navigation.navigate('Invite', { token })}
          />
        </Card>
      }
    >
      <TextField
        {...EMAIL_INPUT}
        label="Email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
        {...form.field('email')}
      />
      <PasswordField
        ref={passwordInput}
        label="Password"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <ErrorText message={form.error} />
      <Button label="Sign in" busy={form.busy} onPress={form.submit} />
      <View style={styles.otherWays}>
        <Button
          kind="link"
          label="Email me a link"
          onPress={() => navigation.navigate('MagicLink', carried)}
          style={styles.otherWay}
        />
        <Button
          kind="link"
          label="Forgot password?"
          onPress={() => navigation.navigate('ForgotPassword', carried)}
          style={styles.otherWay}
        />
      </View>
    </WelcomePage>
  );
}
