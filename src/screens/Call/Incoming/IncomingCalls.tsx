import type { Ring } from '../../../../core/ringing/model';
import { darkPalette } from '../../../constants/theme';
import { useIncomingRing } from '../../../hooks/ringing/useIncomingRing';
import { useRinging } from '../../../hooks/ringing/useRinging';
import { PaletteContext } from '../../../hooks/usePalette';
import { useSelect } from '../../../hooks/useStore';
import { CallWaiting } from './components/CallWaiting';
import { IncomingScreen } from './IncomingScreen';

function Ringing({ ring, onOver }: { ring: Ring; onOver(): void }) {
  const call = useRinging(ring, onOver);
  const busy = useSelect(state => state.call.session !== null);
  if (!call) {
    return null;
  }
  const Prompt = busy ? CallWaiting : IncomingScreen;
  return (
    <PaletteContext value={darkPalette}>
      <Prompt {...call} />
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
