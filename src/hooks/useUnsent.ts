import { countUnsentMessages } from '../services/chat/outbox';
import { ledger } from '../services/manuals/progress';
import { useWatched } from './useWatched';

/** How many messages, and how many manuals' ticks, only this device has. */
export const useUnsent = () => ({
  messages: countUnsentMessages(),
  manuals: Object.keys(useWatched(ledger).unsent).length,
});
