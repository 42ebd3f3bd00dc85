import Hash from 'lucide-react-native/icons/hash';
import { useState } from 'react';
import { formatWithMask } from 'react-native-mask-input';
import { digitsIn, readInviteKey } from '../../../core/calls/invite';
import { useTask } from '../../hooks/useTask';
import { findCall } from '../../services/call/entry';
import { Button } from '../Button/Button';
import { TextField } from '../TextField/TextField';

const THREE = [/\d/, /\d/, /\d/];
const MASK = [...THREE, ' ', ...THREE, ' ', ...THREE];

interface Props {
  onFound(call: { sessionId: string; token: string }): void;
}

/** The 3-3-3 code field. A pasted link opens its call at once. */
export function JoinWithCode({ onFound }: Props) {
  const [code, setCode] = useState('');
  const find = useTask(async (text: string) => {
    const { sessionId, token } = await findCall(text);
    setCode('');
    onFound({ sessionId, token });
  });

  function change(text: string) {
    const key = readInviteKey(text);
    if (key && 'token' in key) {
      void find.run(text);
    } else {
      find.clearError();
      setCode(
        formatWithMask({ text: key?.code ?? digitsIn(text), mask: MASK })
          .masked,
      );
    }
  }

  return (
    <TextField
      compact
      label="Join with code"
      icon={Hash}
      inputMode="numeric"
      autoComplete="off"
      returnKeyType="go"
      value={code}
      error={find.error}
      onChangeText={change}
      onSubmitEditing={() => find.run(code)}
      action={
        <Button
          kind="soft"
          label="Join"
          busy={find.busy}
          onPress={() => find.run(code)}
        />
      }
    />
  );
}
