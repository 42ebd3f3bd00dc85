import Focus from 'lucide-react-native/icons/focus';
import { Pill } from '../../../../components/Pill/Pill';
import { useCall } from '../../../../hooks/call/useCall';
import { useWatched } from '../../../../hooks/useWatched';

/** On a weak link a sharp still takes seconds, and nobody should give up on the blurred one meanwhile. */
export function SharpeningPill() {
  const { freezer, sharpener } = useCall();
  const frozen = useWatched(freezer.shown);
  const delayed = useWatched(sharpener.delayed);
  return frozen && delayed.includes(frozen.id) ? (
    <Pill tone="onPicture" icon={Focus} label="Sharpening…" />
  ) : null;
}
