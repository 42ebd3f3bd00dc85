import { writeFileSync } from 'node:fs';
import path from 'node:path';
import type { StackAddress } from '../addresses';

/** Tells debug builds of the phone app where the stack is. Metro serves them this file. */
export const announceToPhones = ({ host, ports }: StackAddress) =>
  writeFileSync(
    path.join(__dirname, '../phone/stack.local.json'),
    JSON.stringify({ host, ports }),
  );
