import Hourglass from 'lucide-react-native/icons/hourglass';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import {
  requestPath,
  type DeletionRequest,
} from '../../../core/deletion/model';
import { useDocument } from '../../hooks/useDocument';
import { useMember } from '../../hooks/useAccount';
import { useTask } from '../../hooks/useTask';
import {
  askDeletion,
  requestOwnDeletion,
} from '../../services/deletion/requests';
import { dayAndTime } from '../../utils/format';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { ConfirmSheet } from '../ConfirmSheet/ConfirmSheet';
import { ErrorText } from '../ErrorText/ErrorText';
import { IconTile } from '../IconTile/IconTile';
import { ListRow } from '../ListRow/ListRow';

/** Lets a member ask for their data to be deleted, and shows where that request stands. */
export function OwnDeletion() {
  const member = useMember();
  const { value: request, error } = useDocument<DeletionRequest>(
    requestPath(member.id),
  );
  const [asking, setAsking] = useState(false);
  const withdraw = useTask(() =>
    askDeletion('withdraw', { userId: member.id }),
  );

  return (
    <Card>
      {request ? (
        <>
          <ListRow
            bare
            leading={<IconTile icon={Hourglass} tone="amber" />}
            title="Data deletion requested"
            detail={`${dayAndTime(request.createdAt)} · Waiting for an admin`}
          />
          <Button
            kind="neutral"
            label="Withdraw request"
            busy={withdraw.busy}
            onPress={withdraw.run}
          />
        </>
      ) : (
        <ListRow
          bare
          leading={<IconTile icon={UserX} tone="red" />}
          title="Request data deletion"
          onPress={() => setAsking(true)}
        />
      )}
      <ErrorText message={withdraw.error ?? error} />
      {asking && (
        <ConfirmSheet
          title="Request data deletion?"
          message="Once an admin completes it, your account, files, messages and text marks are removed for good, and your name reads “Deleted user”. Copies in manuals, and other people’s snapshots and recordings, stay. Until then you can withdraw it."
          confirmLabel="Send request"
          onConfirm={() => requestOwnDeletion(member)}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
