import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Film from 'lucide-react-native/icons/film';
import type { Session } from '../../../core/calls/model';
import {
  runningRecording,
  unfinishedRecordings,
  type RecordingStatus,
} from '../../../core/recording/model';
import { clockTime } from '../../utils/format';
import { IconTile } from '../IconTile/IconTile';
import { ListRow } from '../ListRow/ListRow';
import { Pill } from '../Pill/Pill';

const LOOKS = {
  running: {
    label: 'Recording',
    tone: 'red',
    icon: Film,
    detail: 'Still under way.',
  },
  processing: {
    label: 'Processing',
    tone: 'amber',
    icon: Film,
    detail: 'It will be in the gallery shortly.',
  },
  failed: {
    label: 'Not recorded',
    tone: 'red',
    icon: CircleAlert,
    detail: 'The recording failed.',
  },
} as const;

function lookOf(session: Session, recording: RecordingStatus) {
  if (recording.state === 'failed') {
    return LOOKS.failed;
  }
  return recording === runningRecording(session)
    ? LOOKS.running
    : LOOKS.processing;
}

/** For a history row. It shows nothing unless `session.recordings` has entries. */
export function RecordingPill({ session }: { session: Session }) {
  const [recording] = [...unfinishedRecordings(session), ...session.recordings];
  const look = recording && lookOf(session, recording);
  return look ? <Pill label={look.label} tone={look.tone} /> : null;
}

/** A row for each of a session's recordings that is not in the gallery. */
export function PendingRecordings({ session }: { session: Session }) {
  return session.recordings.map(recording => {
    const { label, tone, icon, detail } = lookOf(session, recording);
    const { id, startedAt } = recording;
    return (
      <ListRow
        key={id}
        leading={<IconTile icon={icon} tone={tone} />}
        title={startedAt ? `Video from ${clockTime(startedAt)}` : 'Video'}
        detail={detail}
        trailing={<Pill label={label} tone={tone} />}
      />
    );
  });
}
