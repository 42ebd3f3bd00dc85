import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { joinCall, type LiveCall } from '../../redux/call/joinCall';
import {
  prepareAhead,
  prepareJoin,
  type JoinRequest,
} from '../../services/call/admission';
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
  const ahead = useRef<ReturnType<typeof prepareAhead>>(null);
  const announce = useEffectEvent(onOver);
  const prepare = useEffectEvent((from: LocalMedia) =>
    prepareAhead(request, from),
  );

  useEffect(() => {
    const opened = new LocalMedia();
    open.current = true;
    setMedia(opened);
    let current = true;
    // A browser tells its real addresses only once it may use the microphone.
    void opened
      .start()
      .then(() => current && (ahead.current = prepare(opened)));
    return () => {
      open.current = current = false;
      ahead.current?.discard();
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
    const prepared = ahead.current?.take() ?? prepareJoin(request, from);
    const joined = await send(joinCall(prepared, title));
    if (open.current) {
      setCall(joined);
    } else {
      joined.leave();
    }
  }

  return { media, call, join };
}
