// Ticks are kept on the device first, because Firestore's own queue ends with the process.
import { serverTimestamp } from 'firebase/firestore';
import { createWatchable } from '../../../core/emitter';
import type { WithId } from '../../../core/fields';
import type { Manual } from '../../../core/manuals/model';
import {
  applyMoves,
  NOT_STARTED,
  type Move,
  type Moves,
  type Progress,
} from '../../../core/manuals/progress';
import { createSerialQueue } from '../../../core/serial';
import type { Member } from '../../types/account';
import { errorCode } from '../../utils/errors';
import { currentUid } from '../account/session';
import { readCopy, saveCopy } from '../copies';
import { docAt, watchDocument, writeNow, type OnError } from '../documents';

const COPY = 'manuals/progress';

/** Both by manual id. */
export interface Ledger {
  saved: Partial<Record<string, Progress>>;
  unsent: Record<string, Moves>;
}

export const EMPTY_LEDGER: Ledger = { saved: {}, unsent: {} };
export const ledger = createWatchable(EMPTY_LEDGER);

const changing = createSerialQueue();
const sending = createSerialQueue();

const pathOf = (uid: string, manualId: string) =>
  `users/${uid}/progress/${manualId}`;

const restore = async () =>
  ledger.set((await readCopy<Ledger>(COPY)) ?? EMPTY_LEDGER);

export const restoreLedger = () => changing(restore);

const change = (edit: (draft: Ledger) => void) =>
  changing(async () => {
    // A screen can ask for a change before the ledger is restored.
    if (ledger.get() === EMPTY_LEDGER) {
      await restore();
    }
    const { saved, unsent } = ledger.get();
    const draft = { saved: { ...saved }, unsent: { ...unsent } };
    edit(draft);
    ledger.set(draft);
    saveCopy(COPY, draft);
  });

export function progressIn({ saved, unsent }: Ledger, manualId: string) {
  const progress = saved[manualId] ?? NOT_STARTED;
  return manualId in unsent ? applyMoves(progress, unsent[manualId]) : progress;
}

function adopt({ saved }: Ledger, manualId: string, progress: Progress) {
  if (progress.revision >= (saved[manualId]?.revision ?? 0)) {
    saved[manualId] = progress;
  }
}

export const noteSaved = (documents: WithId<Progress>[]) =>
  change(draft => documents.forEach(stored => adopt(draft, stored.id, stored)));

export const watchProgress = (manualId: string, onError: OnError) =>
  watchDocument<Progress>(
    pathOf(currentUid(), manualId),
    stored => noteSaved([stored ?? { ...NOT_STARTED, id: manualId }]),
    onError,
  );

export const addMove = ({ id, steps }: WithId<Manual>, move: Move) =>
  change(({ unsent }) => {
    unsent[id] = {
      stepIds: steps.map(step => step.id),
      moves: [...(unsent[id]?.moves ?? []), move],
    };
  });

/** Gives null if the manual has been withdrawn, so that its moves can never be saved. */
async function write({ id, orgId }: Member, manualId: string, moves: Moves) {
  const ref = docAt(pathOf(id, manualId));
  try {
    return await writeNow(async transaction => {
      const saved = ((await transaction.get(ref)).data() ??
        NOT_STARTED) as Progress;
      const next = {
        ...applyMoves(saved, moves),
        revision: saved.revision + 1,
      };
      transaction.set(
        ref,
        {
          ...next,
          orgId,
          manualId,
          counted: false,
          updatedAt: serverTimestamp(),
        },
        { merge: true },
      );
      return next;
    });
  } catch (error) {
    if (errorCode(error) === 'permission-denied') {
      return null;
    }
    throw error;
  }
}

export const sendMoves = (member: Member) =>
  sending(async () => {
    for (const [manualId, sent] of Object.entries(ledger.get().unsent)) {
      const saved = await write(member, manualId, sent);
      if (currentUid() !== member.id) {
        return;
      }
      await change(draft => {
        const { stepIds, moves } = draft.unsent[manualId];
        const later = moves.slice(sent.moves.length);
        if (later.length > 0) {
          draft.unsent[manualId] = { stepIds, moves: later };
        } else {
          delete draft.unsent[manualId];
        }
        if (saved) {
          adopt(draft, manualId, saved);
        }
      });
    }
  });
