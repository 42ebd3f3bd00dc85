import { notify } from '../../services/notices';
import { participantsChanged } from '../slices/call';
import type { StartListening } from '../store';

/** Nobody enters or leaves a call unnoticed. */
export function announceArrivals(listen: StartListening) {
  listen({
    actionCreator: participantsChanged,
    effect({ payload }, { getOriginalState }) {
      const { call, board } = getOriginalState();
      // Those who were there before oneself are no news.
      if (call.participants[board.uid]?.leftAt !== null) {
        return;
      }
      for (const { id, name, leftAt } of payload.filter(
        person => person.id !== board.uid,
      )) {
        if ((leftAt === null) !== (call.participants[id]?.leftAt === null)) {
          notify(`${name} ${leftAt === null ? 'joined' : 'left'}`);
        }
      }
    },
  });
}
