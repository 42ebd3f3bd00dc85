import type { Quality } from '../../../core/peer/health';
import { useWatched } from '../useWatched';
import { useCall } from './useCall';

const BEST_FIRST: Quality[] = ['good', 'fair', 'weak'];

/** One's own connection is as good as one's best link, since a poor one may be the other's doing. */
export function useQuality() {
  const connected = useWatched(useCall().mesh.peers).filter(
    peer => peer.state === 'connected',
  );
  return BEST_FIRST.find(quality =>
    connected.some(peer => peer.quality === quality),
  );
}
