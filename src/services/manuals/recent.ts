// The manuals opened last, kept on the device with their step media.
import { createWatchable } from '../../../core/emitter';
import type { WithId } from '../../../core/fields';
import { RECENT_MANUALS } from '../../../core/manuals/limits';
import type { Manual } from '../../../core/manuals/model';
import { createSerialQueue } from '../../../core/serial';
import { errorCode } from '../../utils/errors';
import { readCopy, saveCopy } from '../copies';
import { watchDocument, type OnError } from '../documents';
import { keepOffline } from '../media/downloads';

const COPY = 'manuals/recent';

type Recent = WithId<Manual>[];

/** Stands in until the device's copy has been read. */
export const NOT_RESTORED: Recent = [];
export const recentManuals = createWatchable(NOT_RESTORED);
const inTurn = createSerialQueue();

function keep(manuals: Recent) {
  recentManuals.set(manuals);
  saveCopy(COPY, manuals);
}

export const restoreRecent = () =>
  inTurn(async () => recentManuals.set((await readCopy<Recent>(COPY)) ?? []));

export const noteOpened = (manual: WithId<Manual>) =>
  inTurn(() =>
    keep(
      [
        manual,
        ...recentManuals.get().filter(({ id }) => id !== manual.id),
      ].slice(0, RECENT_MANUALS),
    ),
  );

/** Gives null for a manual that is deleted, or that this member may no longer read. */
export const watchManual = (
  id: string,
  onChange: (manual: WithId<Manual> | null) => void,
  onError: OnError,
) =>
  watchDocument<Manual>(`manuals/${id}`, onChange, error =>
    errorCode(error) === 'permission-denied' ? onChange(null) : onError(error),
  );

const warn = (error: unknown) =>
  console.warn('A manual could not be readied for offline use.', error);

/** Follows edits to a kept manual, so that nobody works from a withdrawn procedure. */
export const keepCurrent = (id: string) =>
  watchManual(
    id,
    fresh =>
      keep(
        recentManuals
          .get()
          .flatMap(kept => (kept.id === id ? (fresh ?? []) : kept)),
      ),
    warn,
  );

export const keepMediaOf = (manuals: Recent) =>
  keepOffline(
    manuals.flatMap(({ steps }) => steps.flatMap(step => step.media ?? [])),
  ).catch(warn);
