import { useEffect, useEffectEvent } from 'react';
import type { Ring } from '../../../../core/ringing/model';
import { darkPalette } from '../../../constants/theme';
import { useIncomingRing } from '../../../hooks/ringing/useIncomingRing';
import { useRungCall } from '../../../hooks/ringing/useRungCall';
import { PaletteContext } from '../../../hooks/usePalette';
import { useSelect } from '../../../hooks/useStore';
import { device } from '../../../services/environment';
import { notifyError } from '../../../services/notices';
import { answerRing } from '../../../services/ringing/rings';
import { CallWaiting } from './components/CallWaiting';
import { IncomingScreen } from './IncomingScreen';

function Ringing({ ring, onOver }: { ring: Ring; onOver(): void }) {
  const call = useRungCall(ring);
  const busy = useSelect(state => state.call.session !== null);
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
  const Prompt = busy ? CallWaiting : IncomingScreen;
  return (
    <PaletteContext value={darkPalette}>
      <Prompt
        caller={call.caller}
        title={call.session.title}
        onAccept={() => {
          onOver();
          call.accept();
        }}
        onDecline={() => {
          onOver();
          answerRing(ring.sessionId, 'declined').catch(notifyError);
        }}
      />
    </PaletteContext>
  );
}

/** Mounted once, above all of a member's screens. */
export function IncomingCalls() {
  const incoming = useIncomingRing();
  return (
    incoming && (
      <Ringing
        key={incoming.key}
        ring={incoming.ring}
        onOver={incoming.silence}
      />
    )
  );
}
