import { functionUrl } from '../addresses';
import { currentStack } from './stack';

/** The emulator never fires a schedule, so the sweep is asked for. */
export async function runSweep() {
  const response = await fetch(`${functionUrl(currentStack(), 'dev')}/sweep`, {
    method: 'POST',
  });
  if (!response.ok) {
    throw new Error(
      `The sweep answered ${response.status}: ${await response.text()}`,
    );
  }
}
