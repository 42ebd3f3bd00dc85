import { useCallback, useMemo } from 'react';
import {
  requestPath,
  type DeletionRequest,
} from '../../../core/deletion/model';
import { queries } from '../../../core/deletion/queries';
import {
  askDeletion,
  requestOwnDeletion,
} from '../../services/deletion/requests';
import { notify } from '../../services/notices';
import { useMember } from '../useAccount';
import { useDocument } from '../useDocument';
import { useLoaded } from '../useLoaded';
import { usePagedList } from '../usePagedList';
import { useTask } from '../useTask';

/** The member's own request, if one is open. */
export function useOwnDeletion() {
  const member = useMember();
  const { value: request, error } = useDocument<DeletionRequest>(
    requestPath(member.id),
  );
  const withdraw = useTask(() =>
    askDeletion('withdraw', { userId: member.id }),
  );
  return {
    request,
    error: withdraw.error ?? error,
    send: () => requestOwnDeletion(member),
    withdraw,
  };
}

/** The organisation's requests in one state, and the way to open one for someone who has left. */
export function useDeletionRequests(state: DeletionRequest['state']) {
  const { orgId } = useMember();
  return {
    requests: usePagedList<DeletionRequest>(
      useMemo(() => queries.requests(orgId, state), [orgId, state]),
    ),
    openFor: (userId: string) => askDeletion('open', { userId }),
  };
}

/** What deleting a user would do, and the two ways to decide. */
export function useDeletionReview(userId: string) {
  return {
    review: useLoaded(
      useCallback(() => askDeletion('review', { userId }), [userId]),
    ),
    complete: useTask(async () => {
      await askDeletion('complete', { userId });
      notify('Deletion started. It moves to Done when it has finished.');
    }),
    withdraw: useTask(() => askDeletion('withdraw', { userId })),
  };
}
