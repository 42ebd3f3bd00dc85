import { createSerialQueue, pause } from '../../../core/serial';
import type { OnError } from '../documents';
import { perUser } from '../perUser';

const BURST_MS = 200;

/** For what follows a message. It lets the message show first, and runs once for all that came meanwhile. */
export function afterBurst<Value = void>(
  work: (conversationId: string, newest: Value) => unknown,
  onError: OnError,
) {
  const myChores = perUser(() => ({
    waiting: new Map<string, Value>(),
    inTurn: createSerialQueue(),
  }));
  return (conversationId: string, value: Value) => {
    const chores = myChores();
    const { waiting, inTurn } = chores;
    if (!waiting.has(conversationId)) {
      inTurn(async () => {
        await pause(BURST_MS);
        const newest = waiting.get(conversationId) as Value;
        waiting.delete(conversationId);
        // Unless its user has signed out.
        return chores === myChores() && work(conversationId, newest);
      }).catch(onError);
    }
    waiting.set(conversationId, value);
  };
}
