import { gatewaySender } from '../../backend/delivery/sms';
import { originOf } from '../addresses';
import { currentStack } from '../stack/stack';

export const outboxUrl = () => originOf(currentStack(), 'outbox');

/** The outbox speaks the SMS gateway's protocol, and takes mails the same way. */
export const outboxSender = () =>
  gatewaySender(`${outboxUrl()}/messages`, 'local');
