import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { TagSheet } from '../../../../components/TagEditor/TagSheet';
import { MemberThread } from '../../../../components/MemberThread/MemberThread';
import {
  useCall,
  usePowers,
  useSessionKind,
} from '../../../../hooks/call/useCall';
import { useMeasureControl } from '../../../../hooks/measure/useMeasureControl';
import { useSnapshot } from '../../../../hooks/media/useSnapshot';
import { useRecordControl } from '../../../../hooks/recording/useRecordControl';
import { available } from '../../../../utils/controls';
import { useSelfCheck } from '../../../Self/Check/useSelfCheck';
import { CallScreen } from '../../Call/CallScreen';
import { InviteSheet } from '../../Invite/InviteSheet';
import { useCallManuals } from '../../Manuals/useCallManuals';
import { MeasureOverlay } from '../../Measure/MeasureOverlay';
import { SnapshotFeedback } from '../../Snapshot/SnapshotFeedback';

/** The call, with what only members of its organisation can do in it. */
function OwnOrganisationCall() {
  const { sessionId } = useCall().seat;
  const kind = useSessionKind();
  const [inviting, setInviting] = useState(false);

  const shutter = useSnapshot();
  const manuals = useCallManuals();
  const record = useRecordControl();
  const check = useSelfCheck();
  const measure = useMeasureControl();

  const controls = available([
    // The measuring panel takes the shutter's place.
    !measure.measurer && shutter.control,
    record.control,
    !!check && check.control,
    manuals.control,
    measure.control,
    kind === 'call' && {
      id: 'invite',
      label: 'Invite',
      icon: UserPlus,
      shortcut: 'i',
      onPress: () => setInviting(true),
    },
  ]);

  return (
    <>
      <CallScreen
        ThreadView={MemberThread}
        extraControls={controls}
        badges={check?.badge}
        panel={manuals.panel}
        overlay={
          <>
            {measure.measurer && (
              <MeasureOverlay
                measurer={measure.measurer}
                shutter={shutter}
                onClose={measure.close}
              />
            )}
            <SnapshotFeedback shutter={shutter} raised={!!measure.measurer} />
          </>
        }
      />
      {record.tagging && <TagSheet {...record.tagging} />}
      {check?.sheet}
      {inviting && (
        <InviteSheet sessionId={sessionId} onClose={() => setInviting(false)} />
      )}
    </>
  );
}

/** In another organisation's call, a member has a guest's rights. */
export function MemberCall() {
  return usePowers().isMember ? <OwnOrganisationCall /> : <CallScreen />;
}
