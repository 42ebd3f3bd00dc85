import * as z from 'zod';
import { useForm } from '../../hooks/useForm';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { ErrorText } from '../ErrorText/ErrorText';
import { Sheet } from '../Sheet/Sheet';
import { TextField, type TextFieldProps } from '../TextField/TextField';

interface Props {
  title: string;
  /** Above the field. */
  note?: string;
  name: string;
  rule: z.ZodType<string>;
  input: TextFieldProps;
  /** The sheet closes when this succeeds, and shows its failure otherwise. */
  onSave(name: string): Promise<unknown>;
  onClose(): void;
}

export function RenameSheet({
  title,
  note,
  name,
  rule,
  input,
  onSave,
  onClose,
}: Props) {
  const form = useForm(z.object({ name: rule }), { name }, values =>
    onSave(values.name).then(onClose),
  );
  return (
    <Sheet title={title} onClose={onClose}>
      {!!note && <AppText color="secondary">{note}</AppText>}
      <TextField
        {...input}
        {...form.field('name')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <ErrorText message={form.error} />
      <Button label="Save" busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}
