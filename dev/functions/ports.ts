import type { Ports } from '../../backend/ports';
import { originOf } from '../addresses';
import { currentStack } from '../stack/stack';

export const localPorts: Ports = {
  appUrl: () => originOf(currentStack(), 'app'),
  relay() {
    const { host, ports } = currentStack();
    return { urls: [`stun:${host}:${ports.stun}`], secret: 'local' };
  },
};
