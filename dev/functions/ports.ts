import type { Ports } from '../../backend/ports';
import { originOf } from '../addresses';
import { stoppable } from '../stack/outage';
import { localRecorder } from '../stack/recorder';
import { localRelay } from '../stack/relay';
import { createDiskStore } from '../blobs/diskStore';
import { outboxSender } from '../outbox/sender';
import { currentStack } from '../stack/stack';
import { LOCAL_CHAT_SECRET } from './chatSecret';

/** Grants are signed without asking the store, so only the rest fails while it is stopped. */
function localStore() {
  const { grantRead, grantWrite, ...asking } = createDiskStore(currentStack());
  return {
    grantRead,
    grantWrite,
    ...stoppable('store', asking, () =>
      Promise.reject(new Error('The store is stopped.')),
    ),
  };
}

export const localPorts: Ports = {
  appUrl: () => originOf(currentStack(), 'app'),
  mail: outboxSender,
  sms: outboxSender,
  recorder: () => localRecorder(currentStack()),
  relay: () => localRelay(currentStack()),
  chatSecret: () => LOCAL_CHAT_SECRET,
  blobs: localStore,
};
