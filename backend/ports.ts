import type { RelaySettings } from './calls/relay';
import type { MailSender } from './delivery/mail';
import type { SmsSender } from './delivery/sms';
import type { BlobStore } from './media/blobs';
import type { RecorderSettings } from './recording/settings';

/**
 * What an entry point hands to the functions. Each is a function because settings
 * and secrets exist only at run time, and so that a function loads only what it uses.
 */
export interface Ports {
  /** Where the PC client is served. Links in invitations point there. */
  appUrl(): string;
  blobs(): BlobStore;
  /** Wraps every conversation's key. */
  chatSecret(): string;
  recorder(): RecorderSettings;
  relay(): RelaySettings;
  mail(): MailSender;
  /** Null where the operator has no gateway. */
  sms(): SmsSender | null;
}
