import { ChoiceList } from '../../../components/ChoiceList/ChoiceList';
import { Sheet } from '../../../components/Sheet/Sheet';
import { useWatched } from '../../../hooks/useWatched';
import type { LocalMedia } from '../../../services/call/localMedia';
import { InputProblems } from './InputProblems';

export function DevicesSheet({
  media,
  onClose,
}: {
  media: LocalMedia;
  onClose(): void;
}) {
  const { cameras, microphones, camera, microphone } = useWatched(media.state);
  return (
    <Sheet title="Devices" onClose={onClose}>
      <InputProblems media={media} />
      <ChoiceList
        label="Camera"
        choices={cameras}
        chosenId={camera?.inputId}
        onChoose={id => media.openCamera(id)}
      />
      <ChoiceList
        label="Microphone"
        choices={microphones}
        chosenId={microphone?.inputId}
        onChoose={id => media.openMicrophone(id)}
      />
    </Sheet>
  );
}
