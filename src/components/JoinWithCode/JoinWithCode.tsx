import Hash from 'lucide-react-native/icons/hash';
import { useCodeEntry, type OnFound } from '../../hooks/call/useEntry';
import { Button } from '../Button/Button';
import { TextField } from '../TextField/TextField';

/** The 3-3-3 code field, which also takes a pasted link. */
export function JoinWithCode({ onFound }: { onFound: OnFound }) {
  const { code, type, submit, busy, error } = useCodeEntry(onFound);
  return (
    <TextField
      compact
      label="Join with code"
      icon={Hash}
      inputMode="numeric"
      autoComplete="off"
      returnKeyType="go"
      value={code}
      error={error}
      onChangeText={type}
      onSubmitEditing={submit}
      action={<Button kind="soft" label="Join" busy={busy} onPress={submit} />}
    />
  );
}
