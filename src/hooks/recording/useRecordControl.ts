import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useState } from 'react';
import type { RecordingKey } from '../../../core/recording/api';
import { runningRecording } from '../../../core/recording/model';
import { notifyError } from '../../services/notices';
import {
  askRecording,
  tagRecording,
} from '../../services/recording/recordings';
import type { Control } from '../../types/control';
import { useCall, useSessionPart } from '../call/useCall';

/** The Record button. After this person has stopped a recording, `tagging` holds the props of its tag sheet. */
export function useRecordControl() {
  const { sessionId } = useCall().seat;
  const running = useSessionPart(runningRecording);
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
  const tagging = stopped && {
    tags: [],
    onSave: (tags: string[]) => tagRecording(stopped, tags),
    onClose: () => setStopped(undefined),
  };
  return { control, tagging };
}
