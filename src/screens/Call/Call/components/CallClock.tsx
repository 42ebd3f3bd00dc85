import { useSession } from '../../../../hooks/call/useCall';
import { useNow } from '../../../../hooks/useNow';
import { useSelect } from '../../../../hooks/useStore';
import { stopwatch } from '../../../../utils/format';

/** How long the call has run, for use inside a text. */
export function CallClock() {
  const clockOffset = useSelect(state => state.call.clockOffset);
  return stopwatch(useNow() + clockOffset - useSession().startedAt);
}
