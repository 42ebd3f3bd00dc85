import { useCallback, useState } from 'react';
import type { CallPreview } from '../../../core/calls/api';
import { previewCall } from '../../services/call/entry';
import { useLoaded } from '../useLoaded';

/** Looks a call up for its Lobby. The first answer is kept, so that opening its link again does not close the room. */
export function useCallPreview(sessionId: string, token?: string) {
  const lookUp = useLoaded(
    useCallback(() => previewCall(sessionId, token), [sessionId, token]),
  );
  const [preview, setPreview] = useState<CallPreview>();
  if (lookUp.value && !preview) {
    setPreview(lookUp.value);
  }
  return { preview, lookUp };
}
