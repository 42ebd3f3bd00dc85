import type {
  Participant,
  Session,
  SessionEvent,
} from '../../../core/calls/model';
import type { WithId } from '../../../core/fields';
import type { Item } from '../../../core/media/model';
import { readCopy, saveCopy } from '../copies';

const COPY = 'sessions';
const KEPT = 10;

interface SessionCopy {
  session: WithId<Session>;
  people: WithId<Participant>[];
  log: WithId<SessionEvent>[];
  files: Item[];
}

const opened = async () => (await readCopy<SessionCopy[]>(COPY)) ?? [];

/** Keeps the calls that were opened last. */
export async function saveSessionCopy(copy: SessionCopy) {
  const others = (await opened()).filter(
    ({ session }) => session.id !== copy.session.id,
  );
  saveCopy(COPY, [copy, ...others].slice(0, KEPT));
}

/** All of a call that was opened lately, or else what the history's copy knows of it. */
export async function readSessionCopy(
  id: string,
): Promise<Partial<SessionCopy>> {
  const history = await readCopy<WithId<Session>[]>('history');
  return (
    (await opened()).find(({ session }) => session.id === id) ?? {
      session: history?.find(session => session.id === id),
    }
  );
}
