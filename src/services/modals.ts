// iOS presents one thing at a time for an app.
import type { Unsubscribe } from '../../core/fields';
import { createSerialQueue, deferred, pause } from '../../core/serial';
import { device } from './environment';

/** How many modals show, or wait to. */
export const modals = { open: 0 };

/** How long iOS takes to put away a modal or a picker. */
export const DISMISSAL_MS = 450;

const inTurn = createSerialQueue();

/** Calls `show` once every earlier modal is gone. Call the result when this one closes. */
export function presentInTurn(show: () => void): Unsubscribe {
  const closed = deferred();
  let wanted = true;
  modals.open++;
  void inTurn(async () => {
    if (wanted) {
      show();
      await closed.promise;
      await pause(DISMISSAL_MS);
      await device().dismissStrayModal?.();
    }
  });
  return () => {
    wanted = false;
    modals.open--;
    closed.resolve();
  };
}
