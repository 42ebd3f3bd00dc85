import Ruler from 'lucide-react-native/icons/ruler';
import { useEffect, useState } from 'react';
import { device } from '../../services/environment';
import { Measurer } from '../../services/measure/measurer';
import { notify } from '../../services/notices';
import type { Control } from '../../types/control';
import { useCall, useSessionPart } from '../call/useCall';
import { useWatched } from '../useWatched';

/** The Measure button, where the device can measure, and the measurer while the tool is open. */
export function useMeasureControl() {
  const { seat, media, freezer, report } = useCall();
  const presenterId = useSessionPart(session => session.presenterId);
  const { camera } = useWatched(media.state);
  const [measurer, setMeasurer] = useState<Measurer | null>(null);
  const { surfaces } = device();
  const track =
    presenterId === seat.uid && camera?.inputId === 'back' && camera.track;
  const close = () => setMeasurer(null);

  useEffect(() => {
    if (!measurer || !track) {
      setMeasurer(null);
      return;
    }
    // The torch goes out whenever the camera changes hands, so its button must too.
    const dropTorch = () =>
      media.state.get().torchOn && media.toggleTorch().catch(report);
    dropTorch();
    measurer
      .run(track, () => !!freezer.shown.get())
      .catch(error => {
        setMeasurer(null);
        report(error);
      });
    return () => {
      dropTorch();
      measurer.stop();
    };
  }, [measurer, track, media, freezer, report]);

  const control: Control | false = !!surfaces && {
    id: 'measure',
    label: 'Measure',
    icon: Ruler,
    state: measurer ? 'on' : undefined,
    onPress: () =>
      track
        ? setMeasurer(measurer ? null : new Measurer(surfaces))
        : notify('To measure, show your back camera in the large view.'),
  };
  return { control, measurer, close };
}
