import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { takeSnapshot, type Snapshot } from '../../redux/call/snapshot';
import { device } from '../../services/environment';
import { notifyError } from '../../services/notices';
import type { Control } from '../../types/control';
import { useCall } from '../call/useCall';
import { useSend } from '../useStore';
import { useWatched } from '../useWatched';

/** The shutter. Lay a `SnapshotFeedback` with the result over the large tile. */
export function useSnapshot() {
  const call = useCall();
  const send = useSend();
  const frozen = useWatched(call.freezer.shown);
  const picture = useWatched(call.anchoring.picture);
  const [presses, setPresses] = useState(0);
  const [latest, setLatest] = useState<Snapshot>();

  async function take({ measurementMm }: { measurementMm?: number } = {}) {
    const taking = send(takeSnapshot(call, measurementMm));
    device().haptic();
    setPresses(count => count + 1);
    setLatest(await taking);
  }

  const control: Control = {
    id: 'snapshot',
    label: 'Snapshot',
    icon: Camera,
    shortcut: 's',
    disabled: !frozen && !picture,
    onPress: () => take().catch(notifyError),
  };
  return { control, take, presses, latest };
}

export type Shutter = ReturnType<typeof useSnapshot>;
