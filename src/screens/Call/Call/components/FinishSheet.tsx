import { runningRecording } from '../../../../../core/recording/model';
import { AppText } from '../../../../components/AppText/AppText';
import { Button } from '../../../../components/Button/Button';
import { Sheet } from '../../../../components/Sheet/Sheet';
import { useCall, useSession } from '../../../../hooks/call/useCall';

/** Takes the place of Leave in self-assistance. */
export function FinishSheet({ onClose }: { onClose(): void }) {
  const recording = runningRecording(useSession());
  return (
    <Sheet title="Finish self-assistance?" onClose={onClose}>
      <AppText color="secondary">
        {recording ? 'The recording stops and is saved. ' : ''}
        You can then share or discard what you saved.
      </AppText>
      <Button label="Finish now" onPress={useCall().leave} />
      <Button kind="neutral" label="Keep going" onPress={onClose} />
    </Sheet>
  );
}
