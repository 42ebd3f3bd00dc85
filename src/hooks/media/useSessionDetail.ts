import { useCallback, useEffect, useMemo } from 'react';
import type {
  Participant,
  Session,
  SessionEvent,
} from '../../../core/calls/model';
import { queries as callQueries } from '../../../core/calls/queries';
import type { WithId } from '../../../core/fields';
import { queries } from '../../../core/media/queries';
import {
  readSessionCopy,
  saveSessionCopy,
} from '../../services/media/sessionCopies';
import { useDocument } from '../useDocument';
import { useLoaded } from '../useLoaded';
import { usePagedList, type PagedList } from '../usePagedList';
import { useSessionMedia } from './useSessionMedia';

const orCopy = <T>(list: PagedList<T>, items?: WithId<T>[]): PagedList<T> =>
  list.loading && items ? { ...list, items, loading: false } : list;

/** A call with its people, files and actions: live, or from this device's copy until the server answers. */
export function useSessionDetail(sessionId: string) {
  const { value: session, error } = useDocument<Session>(
    `sessions/${sessionId}`,
  );
  const people = usePagedList<Participant>(
    useMemo(() => callQueries.participants(sessionId), [sessionId]),
    { pageSize: 100 },
  );
  const log = usePagedList<SessionEvent>(
    useMemo(() => queries.actionLog(sessionId), [sessionId]),
    { pageSize: 50 },
  );
  const files = useSessionMedia(sessionId);
  const copy = useLoaded(
    useCallback(() => readSessionCopy(sessionId), [sessionId]),
  ).value;

  const whole = [people, log, files].every(
    list => !list.loading && !list.error,
  );
  useEffect(() => {
    if (session && whole) {
      void saveSessionCopy({
        session,
        people: people.items,
        log: log.items,
        files: files.items,
      });
    }
  }, [session, whole, people.items, log.items, files.items]);

  return {
    session: error ? undefined : (session ?? copy?.session),
    error,
    people: orCopy(people, copy?.people),
    log: orCopy(log, copy?.log),
    files: orCopy(files, copy?.files),
  };
}
