import Hourglass from 'lucide-react-native/icons/hourglass';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { Button } from '../../../../components/Button/Button';
import { Card } from '../../../../components/Card/Card';
import { ConfirmSheet } from '../../../../components/ConfirmSheet/ConfirmSheet';
import { ErrorText } from '../../../../components/ErrorText/ErrorText';
import { IconTile } from '../../../../components/IconTile/IconTile';
import { ListRow } from '../../../../components/ListRow/ListRow';
import { useOwnDeletion } from '../../../../hooks/deletion/useDeletionRequests';
import { dayAndTime } from '../../../../utils/format';

/** Lets a member ask for their data to be deleted, and shows where that request stands. */
export function OwnDeletion() {
  const { request, error, send, withdraw } = useOwnDeletion();
  const [asking, setAsking] = useState(false);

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
          // Not before it is known that there is none already.
          onPress={request === null ? () => setAsking(true) : undefined}
        />
      )}
      <ErrorText message={error} />
      {asking && (
        <ConfirmSheet
          title="Request data deletion?"
          message="Once an admin completes it, your account, files, messages and text marks are removed for good, and your name reads “Deleted user”. Copies in manuals, and other people’s snapshots and recordings, stay. Until then you can withdraw it."
          confirmLabel="Send request"
          onConfirm={send}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
