import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import type { User } from '../../../../../core/accounts/model';
import type { DeletionRequest } from '../../../../../core/deletion/model';
import { Avatar } from '../../../../components/Avatar/Avatar';
import { IconTile } from '../../../../components/IconTile/IconTile';
import { ListRow } from '../../../../components/ListRow/ListRow';
import { Pill } from '../../../../components/Pill/Pill';
import { useDocument } from '../../../../hooks/useDocument';
import { dayAndTime } from '../../../../utils/format';
import { ReviewSheet } from './ReviewSheet';

export function RequestRow({ request }: { request: DeletionRequest }) {
  const { userId, createdAt, startedAt, doneAt } = request;
  const { value: user, error } = useDocument<User>(`users/${userId}`);
  const [reviewing, setReviewing] = useState(false);
  const title = user?.displayName ?? error ?? '…';
  const opened = `Opened: ${dayAndTime(createdAt)}`;

  if (startedAt) {
    return (
      <ListRow
        leading={<IconTile icon={UserX} tone="grey" />}
        title={title}
        detail={doneAt ? `${opened}\nDone: ${dayAndTime(doneAt)}` : opened}
        trailing={
          doneAt ? (
            <Pill tone="green" label="Done" />
          ) : (
            <Pill tone="amber" label="Deleting…" />
          )
        }
      />
    );
  }
  return (
    <>
      <ListRow
        stripe="warning"
        leading={<Avatar name={title} />}
        title={title}
        detail={opened}
        trailing={<Pill tone="blue" label="Review" />}
        onPress={() => setReviewing(true)}
      />
      {reviewing && user && (
        <ReviewSheet user={user} onClose={() => setReviewing(false)} />
      )}
    </>
  );
}
