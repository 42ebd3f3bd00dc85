import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useState } from 'react';
import type { RecordingKey } from '../../../core/recording/api';
import { runningRecording } from '../../../core/recording/model';
import { notifyError } from '../../services/notices';
import { askRecording } from '../../services/recording/recordings';
import type { Control } from '../../types/control';
import { useCall, useSession } from '../call/useCall';

/** The Record button. `stopped` is the recording that this person has just stopped, until `dismiss`. */
export function useRecordControl() {
  const { sessionId } = useCall().seat;
  const running = runningRecording(useSession());
  const [asking, setAsking] = useState(false);
  const [stopped, setStopped] = useState<RecordingKey>();

  async function toggle() {
    if (!running) {
      await askRecording('start', { sessionId });
      return;
    }
    const key = { sessionId, recordingId: running.id };
    await askRecording('stop', key);
    setStopped(running.state === 'starting' ? undefined : key);
  }

  const control: Control = {
    id: 'record',
    shortcut: 'r',
    disabled: asking,
    ...(running
      ? {
          label: 'Stop recording',
          caption: 'Stop',
          icon: CircleStop,
          state: 'alert',
        }
      : { label: 'Record', icon: CircleDot }),
    onPress() {
      setAsking(true);
      toggle()
        .catch(notifyError)
        .finally(() => setAsking(false));
    },
  };
  return { control, stopped, dismiss: () => setStopped(undefined) };
}
