import { useEffect } from 'react';
import { followDeletions } from '../../services/deletion/copies';
import { useMember } from '../useAccount';

/** Keeps this device free of deleted colleagues' names and files, whichever screen is open. */
export function useDeletions() {
  const { orgId } = useMember();
  useEffect(() => {
    const following = followDeletions(orgId);
    return () => {
      void following.then(stop => stop());
    };
  }, [orgId]);
}
