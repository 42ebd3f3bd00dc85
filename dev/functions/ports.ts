import type { Ports } from '../../backend/ports';
import { originOf } from '../addresses';
import { localRelay } from '../stack/relay';
import { createDiskStore } from '../blobs/diskStore';
import { currentStack } from '../stack/stack';
import { LOCAL_CHAT_SECRET } from './chatSecret';

export const localPorts: Ports = {
  appUrl: () => originOf(currentStack(), 'app'),
  relay: () => localRelay(currentStack()),
  chatSecret: () => LOCAL_CHAT_SECRET,
  blobs: () => createDiskStore(currentStack()),
};
