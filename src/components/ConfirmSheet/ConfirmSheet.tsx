import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useTask } from '../../hooks/useTask';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { ErrorText } from '../ErrorText/ErrorText';
import { Sheet } from '../Sheet/Sheet';
import { styles } from './ConfirmSheet.styles';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  /** The sheet closes when this succeeds, and shows its failure otherwise. */
  onConfirm(): unknown;
  onClose(): void;
}

/** Asks before something is destroyed or cannot be taken back. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: Props) {
  const { across } = useLayout();
  const confirm = useTask(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="secondary">{message}</AppText>
      <ErrorText message={confirm.error} />
      <View style={[styles.answers, across && styles.across]}>
        <Button
          kind="danger"
          label={confirmLabel}
          busy={confirm.busy}
          onPress={confirm.run}
          style={styles.answer}
        />
        <Button
          kind="neutral"
          label="Cancel"
          onPress={onClose}
          style={styles.answer}
        />
      </View>
    </Sheet>
  );
}
