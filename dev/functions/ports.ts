import type { Ports } from '../../backend/ports';
import { originOf } from '../addresses';
import { localRecorder } from '../stack/recorder';
import { localRelay } from '../stack/relay';
import { createDiskStore } from '../blobs/diskStore';
import { outboxSender } from '../outbox/sender';
import { currentStack } from '../stack/stack';
import { LOCAL_CHAT_SECRET } from './chatSecret';

export const localPorts: Ports = {
  appUrl: () => originOf(currentStack(), 'app'),
  mail: outboxSender,
  sms: outboxSender,
  recorder: () => localRecorder(currentStack()),
  relay: () => localRelay(currentStack()),
  chatSecret: () => LOCAL_CHAT_SECRET,
  blobs: () => createDiskStore(currentStack()),
};
