import type {
  Content,
  Conversation,
  Message,
  MessageStatus,
} from '../../core/chat/model';
import type { WithId } from '../../core/fields';

export type Chat = WithId<Conversation>;

/** A message as a thread shows it: stored and decrypted, or still on its way. */
export interface Entry extends WithId<
  Pick<Message, 'senderId' | 'mediaId' | 'sentAt'>
> {
  /** Null for a tombstone, and for a message that does not decrypt. */
  content: Content | null;
  status: MessageStatus;
}

export type SharedFile = NonNullable<Content['file']> & { mediaId: string };

/** By uid. */
export type Names = Record<string, string | undefined>;
