import CircleDot from 'lucide-react-native/icons/circle-dot';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { LIMIT_WARNING_MS } from '../../../../../core/recording/limits';
import { runningRecording } from '../../../../../core/recording/model';
import { Pill } from '../../../../components/Pill/Pill';
import { useCall, useSession } from '../../../../hooks/call/useCall';
import { useNow } from '../../../../hooks/useNow';
import { useSelect } from '../../../../hooks/useStore';
import { useWatched } from '../../../../hooks/useWatched';
import { stopwatch } from '../../../../utils/format';

function Clock({ startedAt, endsAt }: { startedAt: number; endsAt: number }) {
  const now = useNow() + useSelect(state => state.call.clockOffset);
  const minutesLeft = Math.max(1, Math.ceil((endsAt - now) / 60_000));
  return (
    <>
      {/* A screen reader must not read out every second. */}
      <View aria-live="off">
        <Pill
          tone="danger"
          icon={CircleDot}
          label={`REC ${stopwatch(now - startedAt)}`}
        />
      </View>
      {endsAt - now <= LIMIT_WARNING_MS && (
        <Pill
          tone="amber"
          icon={Timer}
          label={`Recording stops in ${minutesLeft} min`}
        />
      )}
    </>
  );
}

/** Tells everyone in the call that it is being recorded, and what the recording is missing. */
export function RecordingBadge() {
  const recording = runningRecording(useSession());
  const participants = useSelect(state => state.call.participants);
  const lost = useWatched(useCall().mesh.recorderLost);
  if (!recording) {
    return null;
  }
  const { state, startedAt, endsAt, missingIds } = recording;
  if (startedAt === null || endsAt === null) {
    return <Pill tone="red" icon={CircleDot} label="Starting…" />;
  }
  if ((lost || state === 'interrupted') && missingIds.length === 0) {
    return (
      <Pill tone="amber" icon={TriangleAlert} label="Recording interrupted" />
    );
  }
  return (
    <>
      <Clock startedAt={startedAt} endsAt={endsAt} />
      {missingIds.map(uid => (
        <Pill
          key={uid}
          tone="amber"
          icon={TriangleAlert}
          label={`Not recording ${participants[uid]?.name ?? 'someone'}`}
        />
      ))}
    </>
  );
}
