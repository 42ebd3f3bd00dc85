import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  STANDARD_PLAN,
  type Plan,
  type RecorderSettings,
} from '../../backend/recording/settings';
import type { Stack } from './stack';

const settingsFile = ({ folder }: Stack) => path.join(folder, 'recorder.json');

/** Changes the recordings that start from now on. Gives the way to undo that. */
export function handInPlan(
  stack: Stack,
  plan: Partial<Plan>,
  network?: RecorderSettings['network'],
) {
  writeFileSync(settingsFile(stack), JSON.stringify({ plan, network }));
  return () => rmSync(settingsFile(stack), { force: true });
}

/** The real recorder, kept to the stack's own address. */
export function localRecorder(stack: Stack): RecorderSettings {
  const file = settingsFile(stack);
  const given: Partial<RecorderSettings> = existsSync(file)
    ? JSON.parse(readFileSync(file, 'utf8'))
    : {};
  return {
    plan: { ...STANDARD_PLAN, ...given.plan },
    network: {
      iceUseIpv4: false,
      iceUseIpv6: false,
      iceAdditionalHostAddresses: [stack.host],
      iceInterfaceAddresses: { udp4: stack.bind },
      ...given.network,
    },
  };
}
