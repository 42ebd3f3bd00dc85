import BookPlus from 'lucide-react-native/icons/book-plus';
import type { Session } from '../../../../../core/calls/model';
import type { WithId } from '../../../../../core/fields';
import { Button } from '../../../../components/Button/Button';
import { ErrorText } from '../../../../components/ErrorText/ErrorText';
import { useManualFromCall } from '../../../../hooks/manuals/useManualFromCall';
import { useMember } from '../../../../hooks/useAccount';

/** Lets an admin turn a finished call's snapshots into a draft manual. */
export function MakeManualButton({ session }: { session: WithId<Session> }) {
  const { role } = useMember();
  const make = useManualFromCall(session.id);

  if (role !== 'admin' || !session.endedAt || session.snapshotCount === 0) {
    return null;
  }
  return (
    <>
      <Button
        kind="soft"
        icon={BookPlus}
        label="Make a manual"
        busy={make.busy}
        onPress={make.run}
      />
      <ErrorText message={make.error} />
    </>
  );
}
