import { sessionOfChat } from '../../../core/chat/model';
import type { LiveThread } from '../../hooks/chat/useThread';
import { currentUid } from '../../services/account/session';
import type { Names } from '../../types/chat';
import { inOneRun, sameDay, senderName } from '../../utils/chat';
import { MessageRow, type EnclosureView } from './MessageRow';

export interface ThreadLook {
  names: Names;
  /** Whether others' messages say who sent them. */
  withNames: boolean;
  /** Shows a file or an invitation. Without it they read "Members only". */
  Enclosure?: EnclosureView;
}

/** One message of a thread, shaped by its neighbours. */
export function ThreadMessage({
  thread,
  index,
  names,
  withNames,
  Enclosure,
}: ThreadLook & { thread: LiveThread; index: number }) {
  const {
    [index - 1]: newer,
    [index]: entry,
    [index + 1]: older,
  } = thread.items;
  const inCall = !!sessionOfChat(thread.conversationId);
  const mine = entry.senderId === currentUid();
  const startsRun = !inOneRun(older, entry);
  const isNamed = startsRun && !mine && (withNames || entry.senderId === null);
  return (
    <MessageRow
      entry={entry}
      mine={mine}
      name={isNamed ? senderName(entry.senderId, names) : undefined}
      startsDay={older ? !sameDay(older.sentAt, entry.sentAt) : !inCall}
      startsRun={startsRun}
      endsRun={!inOneRun(entry, newer)}
      onSurface={inCall}
      outbox={thread.outbox}
      Enclosure={Enclosure}
    />
  );
}
