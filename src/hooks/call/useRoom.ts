import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { joinCall, type LiveCall } from '../../redux/call/joinCall';
import type { JoinRequest } from '../../services/call/admission';
import { LocalMedia } from '../../services/call/localMedia';
import type { CallEnding } from '../../types/call';
import { useSend } from '../useStore';

/** Owns the camera and the microphone from the Lobby on, and the call once it is joined. */
export function useRoom(
  request: JoinRequest,
  onOver: (ending: CallEnding) => void,
) {
  const send = useSend();
  const [media, setMedia] = useState<LocalMedia>();
  const [call, setCall] = useState<LiveCall>();
  const open = useRef(false);
  const announce = useEffectEvent(onOver);

  useEffect(() => {
    const opened = new LocalMedia();
    open.current = true;
    setMedia(opened);
    void opened.start();
    return () => {
      open.current = false;
      opened.close();
    };
  }, []);

  useEffect(() => {
    const stopListening = call?.onOver(ending => announce(ending));
    return () => {
      stopListening?.();
      call?.leave();
    };
  }, [call]);

  async function join(from: LocalMedia, title?: string) {
    const joined = await send(joinCall({ ...request, title }, from));
    if (open.current) {
      setCall(joined);
    } else {
      joined.leave();
    }
  }

  return { media, call, join };
}
