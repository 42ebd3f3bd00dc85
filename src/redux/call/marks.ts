import { MAX_MARKS } from '../../../core/marks/limits';
import type { Mark } from '../../../core/marks/model';
import { askCalls } from '../../services/call/entry';
import {
  deleteOwnMark,
  readMark,
  saveMark,
} from '../../services/marks/annotations';
import { Problem } from '../../utils/errors';
import {
  markFinished,
  markRefused,
  marksHidden,
  marksStored,
  marksUnhidden,
  nextToUndo,
} from '../slices/board';
import type { Thunk } from '../store';
import type { LiveCall } from './joinCall';

/**
 * What became of a mark whose write was refused. A write that is sent again after a cut is refused because
 * the first one arrived, and while it waited, it kept the mark's deletion from the listener.
 */
const lookUp =
  (
    { seat }: LiveCall,
    id: string,
  ): Thunk<Promise<'deleted' | 'missing' | 'standing'>> =>
  dispatch =>
    readMark(seat.sessionId, id).then(
      stored => {
        if (stored?.deleted) {
          dispatch(marksStored([stored]));
          return 'deleted';
        }
        return stored ? 'standing' : 'missing';
      },
      // Without a seat it cannot be read, and gets the benefit of the doubt.
      () => 'standing',
    );

/** Stores a finished mark. While offline the write waits, and its id makes it arrive once. */
export const storeMark =
  (call: LiveCall, mark: Mark): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { sessionId } = call.seat;
    const withdraw = (why?: string) => {
      dispatch(markRefused(mark.id));
      call.mesh.tellAll({ kind: 'drop', id: mark.id });
      if (why) {
        call.report(new Problem(why));
      }
    };

    dispatch(markFinished(mark));
    if (Object.keys(getState().board.marks).length > MAX_MARKS) {
      withdraw(`A call holds up to ${MAX_MARKS} marks. Erase some first.`);
    } else if (mark.freezeId && !(await call.freezer.stands(mark.freezeId))) {
      withdraw(
        mark.text
          ? `The view was unfrozen before “${mark.text}” was added.`
          : undefined,
      );
    } else {
      await saveMark(sessionId, mark).catch(async () => {
        if ((await dispatch(lookUp(call, mark.id))) === 'missing') {
          withdraw(mark.freezeId ? undefined : 'That mark could not be saved.');
        }
      });
    }
  };

/** Hides marks for everyone at once, and deletes them. Only the server may delete another's. */
export const eraseMarks =
  (call: LiveCall, wanted: string[]): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { sessionId, uid } = call.seat;
    const { marks, unconfirmed, hidden } = getState().board;
    const ids = wanted
      .filter(id => marks[id] && !(id in unconfirmed) && !(id in hidden))
      .slice(0, MAX_MARKS);
    if (ids.length === 0) {
      return;
    }
    call.mesh.tellAll({ kind: 'hide', ids });
    dispatch(marksHidden({ ids, heardAt: null }));

    const restore = (failed: string[]) => (error: unknown) => {
      dispatch(marksUnhidden(failed));
      call.report(error);
    };
    async function deleteOwn({ id, freezeId }: Mark) {
      // A mark on a new freeze is written only once the freeze stands, and its deletion after that.
      if (!freezeId || (await call.freezer.stands(freezeId))) {
        await deleteOwnMark(sessionId, id).catch(async () => {
          if ((await dispatch(lookUp(call, id))) === 'standing') {
            restore([id])(new Problem('That mark could not be erased.'));
          }
        });
      }
    }
    const markIds = ids.filter(id => marks[id].authorId !== uid);
    await Promise.all([
      ...ids
        .filter(id => marks[id].authorId === uid)
        .map(id => deleteOwn(marks[id])),
      markIds.length > 0 &&
        askCalls('erase', { sessionId, markIds }).catch(restore(markIds)),
    ]);
  };

export const undoMark =
  (call: LiveCall): Thunk =>
  (dispatch, getState) => {
    const id = nextToUndo(
      getState(),
      call.freezer.shown.get() ? 'frozen' : 'live',
    );
    if (id) {
      void dispatch(eraseMarks(call, [id]));
    }
  };
