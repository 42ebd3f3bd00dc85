import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { readRelaySettings } from '../../backend/calls/relay';
import type { Stack } from './stack';

/** While a test runs a coturn, this file holds the settings that an operator would give. */
export const relayFile = ({ folder }: Stack) => path.join(folder, 'relay.json');

/** That coturn if there is one, and else the stack's own STUN server. */
export const localRelay = (stack: Stack) =>
  readRelaySettings(
    existsSync(relayFile(stack))
      ? JSON.parse(readFileSync(relayFile(stack), 'utf8'))
      : {
          ICE_URLS: `stun:${stack.host}:${stack.ports.stun}`,
          TURN_SECRET: 'local',
        },
  );
