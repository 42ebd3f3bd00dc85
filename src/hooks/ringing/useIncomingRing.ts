import { useEffect, useState } from 'react';
import type { WithId } from '../../../core/fields';
import type { Ring } from '../../../core/ringing/model';
import { stayPresent } from '../../services/ringing/presence';
import { ringKey, watchRings } from '../../services/ringing/rings';
import { useMember } from '../useAccount';

/** Keeps the member reachable, and gives the ring that has waited longest for their answer. */
export function useIncomingRing() {
  const { id, orgId } = useMember();
  const [rings, setRings] = useState<WithId<Ring>[]>([]);
  // An answer silences the ring at once, however long the server takes.
  const [silenced, setSilenced] = useState<string[]>([]);

  useEffect(() => stayPresent({ id, orgId }), [id, orgId]);
  useEffect(() => watchRings(orgId, id, setRings), [id, orgId]);

  const ring = rings.find(each => !silenced.includes(ringKey(each)));
  return (
    ring && {
      ring,
      key: ringKey(ring),
      silence: () => setSilenced(keys => [...keys, ringKey(ring)]),
    }
  );
}
