import { bestOf } from '../../../core/peer/health';
import { useWatched } from '../useWatched';
import { useCall } from './useCall';

/** One's own connection is as good as one's best link, since a poor one may be the other's doing. */
export const useQuality = () =>
  bestOf(
    useWatched(useCall().mesh.peers)
      .filter(peer => peer.state === 'connected')
      .map(peer => peer.quality),
  );
