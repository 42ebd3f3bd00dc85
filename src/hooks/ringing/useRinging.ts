import { useEffect, useEffectEvent } from 'react';
import type { Ring } from '../../../core/ringing/model';
import { device } from '../../services/environment';
import { notifyError } from '../../services/notices';
import { answerRing } from '../../services/ringing/rings';
import { useRungCall } from './useRungCall';

/** A ring while it waits for an answer. `onOver` is told of an answer, and of the call's end. */
export function useRinging(ring: Ring, onOver: () => void) {
  const call = useRungCall(ring);
  const over = call?.joined || call?.session.state === 'ended';
  const name = call?.caller.displayName;
  const title = call?.session.title;
  const finish = useEffectEvent(onOver);

  useEffect(() => {
    if (over) {
      finish();
    } else if (name) {
      return device().ringer.alerts?.show(
        `${name} is calling`,
        title || 'Open Overshoulder to answer.',
      );
    }
  }, [over, name, title]);

  if (!call || over) {
    return null;
  }
  return {
    caller: call.caller,
    title: call.session.title,
    onAccept() {
      onOver();
      call.accept();
    },
    onDecline() {
      onOver();
      answerRing(ring.sessionId, 'declined').catch(notifyError);
    },
  };
}
