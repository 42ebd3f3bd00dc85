import type { Ports } from '../../backend/ports';
import { originOf } from '../addresses';
import { localRelay } from '../stack/relay';
import { createDiskStore } from '../blobs/diskStore';
import { currentStack } from '../stack/stack';

export const localPorts: Ports = {
  appUrl: () => originOf(currentStack(), 'app'),
  relay: () => localRelay(currentStack()),
  blobs: () => createDiskStore(currentStack()),
};
