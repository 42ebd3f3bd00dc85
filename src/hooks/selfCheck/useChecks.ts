import { useCallback, useEffect, useState } from 'react';
import { LocalMedia } from '../../services/call/localMedia';
import { checkConnection, watchLevel } from '../../services/selfCheck/checks';
import { useLoaded } from '../useLoaded';
import { useWatched } from '../useWatched';

/** How many of `steps` the microphone's level reaches, or null while it is off. */
export function useMicLevel(media: LocalMedia, steps: number) {
  const { microphone, muted } = useWatched(media.state);
  const live = muted ? null : microphone;
  const [heard, setHeard] = useState(0);
  useEffect(
    () =>
      live
        ? watchLevel(live, level => setHeard(Math.round(level * steps)))
        : undefined,
    [live, steps],
  );
  return live ? heard : null;
}

/** Whether this network can carry a call. */
export const useConnectionCheck = (sessionId: string, media: LocalMedia) =>
  useLoaded(
    useCallback(() => checkConnection(sessionId, media), [sessionId, media]),
  );
