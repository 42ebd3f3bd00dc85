import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import * as z from 'zod';
import { emailField } from '../../../../../core/accounts/model';
import { phoneField } from '../../../../../core/ringing/model';
import { Banner } from '../../../../components/Banner/Banner';
import { Button } from '../../../../components/Button/Button';
import { ErrorText } from '../../../../components/ErrorText/ErrorText';
import { EMAIL_INPUT } from '../../../../components/TextField/emailInput';
import {
  TextField,
  type TextFieldProps,
} from '../../../../components/TextField/TextField';
import { useGuestInvites } from '../../../../hooks/ringing/useGuestInvites';
import { useForm } from '../../../../hooks/useForm';
import { useStyles } from '../../../../hooks/usePalette';
import { inviteStyles } from '../Invite.styles';

interface SendProps extends TextFieldProps {
  rule: z.ZodType<string>;
  sendLabel: string;
  onSend(to: string): Promise<unknown>;
}

function SendField({ rule, sendLabel, onSend, ...input }: SendProps) {
  const [sentTo, setSentTo] = useState<string>();
  const form = useForm(z.object({ to: rule }), { to: '' }, async ({ to }) => {
    setSentTo(undefined);
    await onSend(to);
    setSentTo(to);
    form.field('to').onChangeText('');
  });
  const field = form.field('to');
  return (
    <>
      <TextField
        {...input}
        {...field}
        autoComplete="off"
        returnKeyType="send"
        error={field.error ?? form.error}
        onSubmitEditing={form.submit}
        action={
          <Button
            kind="soft"
            label="Send"
            aria-label={sendLabel}
            busy={form.busy}
            onPress={form.submit}
          />
        }
      />
      {!!sentTo && (
        <Banner icon={Check} tone="green" text={`Sent to ${sentTo}`} />
      )}
    </>
  );
}

/** Sends the code and the link by mail, or by text where the operator has a gateway. Below `children`. */
export function GuestInvites({
  sessionId,
  children,
}: {
  sessionId: string;
  children: ReactNode;
}) {
  const styles = useStyles(inviteStyles);
  const { mail, text, error } = useGuestInvites(sessionId);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
      <SendField
        {...EMAIL_INPUT}
        label="Guest’s email"
        placeholder="name@company.com"
        rule={emailField}
        sendLabel="Send email"
        onSend={mail}
      />
      {text && (
        <SendField
          label="Guest’s mobile number"
          placeholder="+44 7700 900123"
          inputMode="tel"
          rule={phoneField}
          sendLabel="Send text message"
          onSend={text}
        />
      )}
      <ErrorText message={error} />
    </ScrollView>
  );
}
