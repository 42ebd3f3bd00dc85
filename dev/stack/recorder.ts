import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  STANDARD_PLAN,
  type Plan,
  type RecorderSettings,
} from '../../backend/recording/settings';
import type { Stack } from './stack';

const planFile = ({ folder }: Stack) => path.join(folder, 'recorder.json');

/** Changes the plan of the recordings that start from now on. Gives the way to undo that. */
export function handInPlan(stack: Stack, plan: Partial<Plan>) {
  writeFileSync(planFile(stack), JSON.stringify(plan));
  return () => rmSync(planFile(stack), { force: true });
}

/** The real recorder, kept to the stack's own address. */
export const localRecorder = (stack: Stack): RecorderSettings => ({
  plan: {
    ...STANDARD_PLAN,
    ...(existsSync(planFile(stack)) &&
      JSON.parse(readFileSync(planFile(stack), 'utf8'))),
  },
  network: {
    iceUseIpv4: false,
    iceUseIpv6: false,
    iceAdditionalHostAddresses: [stack.host],
    iceInterfaceAddresses: { udp4: stack.bind },
  },
});
