import type { Ports } from '../../backend/ports';
import { originOf } from '../addresses';
import { localRelay } from '../stack/relay';
import { createDiskStore } from '../blobs/diskStore';
import { outboxSender } from '../outbox/sender';
import { currentStack } from '../stack/stack';
import { LOCAL_CHAT_SECRET } from './chatSecret';

export const localPorts: Ports = {
  appUrl: () => originOf(currentStack(), 'app'),
  mail: outboxSender,
  sms: outboxSender,
  relay: () => localRelay(currentStack()),
  chatSecret: () => LOCAL_CHAT_SECRET,
  blobs: () => createDiskStore(currentStack()),
};
