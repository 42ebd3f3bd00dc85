import * as z from 'zod';
import { nameField } from '../../../../../core/accounts/model';
import { AppText } from '../../../../components/AppText/AppText';
import { Button } from '../../../../components/Button/Button';
import { ErrorText } from '../../../../components/ErrorText/ErrorText';
import { Sheet } from '../../../../components/Sheet/Sheet';
import { TextField } from '../../../../components/TextField/TextField';
import { useMember } from '../../../../hooks/useAccount';
import { useForm } from '../../../../hooks/useForm';
import { saveOwnName } from '../../../../services/account/access';

const nameForm = z.object({ name: nameField });

export function NameSheet({ onClose }: { onClose(): void }) {
  const member = useMember();
  const form = useForm(nameForm, { name: member.displayName }, ({ name }) =>
    saveOwnName(member, name).then(onClose),
  );
  return (
    <Sheet title="Edit your name" onClose={onClose}>
      <AppText color="secondary">
        Colleagues and guests see this name. Past calls keep the old one.
      </AppText>
      <TextField
        {...form.field('name')}
        label="Name"
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <ErrorText message={form.error} />
      <Button label="Save" busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}
