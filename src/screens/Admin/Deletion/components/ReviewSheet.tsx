import type { User } from '../../../../../core/accounts/model';
import type { WithId } from '../../../../../core/fields';
import { AppText } from '../../../../components/AppText/AppText';
import { Button } from '../../../../components/Button/Button';
import { ErrorText } from '../../../../components/ErrorText/ErrorText';
import { Loading } from '../../../../components/Loading/Loading';
import { Sheet } from '../../../../components/Sheet/Sheet';
import { useDeletionReview } from '../../../../hooks/deletion/useDeletionRequests';
import { Outcomes } from './Outcomes';

interface Props {
  user: WithId<User>;
  onClose(): void;
}

/** What a deletion would do, and the buttons that decide it. Either decision removes the sheet with its row. */
export function ReviewSheet({ user, onClose }: Props) {
  const { review, complete, withdraw } = useDeletionReview(user.id);

  return (
    <Sheet title={`Delete ${user.displayName}?`} onClose={onClose}>
      <AppText color="secondary">
        Deleting the account of {user.email} cannot be undone.
      </AppText>
      {review.value ? (
        <Outcomes {...review.value} />
      ) : (
        !review.error && <Loading />
      )}
      <ErrorText message={review.error ?? complete.error ?? withdraw.error} />
      {review.error ? (
        <Button label="Try again" onPress={review.retry} />
      ) : (
        <Button
          kind="danger"
          label="Delete their data"
          disabled={!review.value}
          busy={complete.busy}
          onPress={complete.run}
        />
      )}
      {/* An active member's request is theirs to take back. */}
      {!user.active && (
        <Button
          kind="neutral"
          label="Withdraw request"
          busy={withdraw.busy}
          onPress={withdraw.run}
        />
      )}
    </Sheet>
  );
}
