import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { WithId } from '../../../core/fields';
import { UNDO_DEPTH } from '../../../core/marks/limits';
import {
  layerOf,
  type Annotation,
  type Layer,
  type Mark,
} from '../../../core/marks/model';
import { callJoined, callLeft } from './call';

/** What a peer said lapses after this long, unless Firestore confirms it. */
export const LAPSE_MS = 10_000;
/** Unconfirmed marks that one peer may have on the board. */
const UNCONFIRMED_LIMIT = 50;

/** The marks of a call. Firestore holds the truth; peers only say what is coming. */
export interface Board {
  uid: string;
  /** In the order that they appeared. */
  marks: Record<string, Mark>;
  /** Marks that are not stored: when a peer last spoke of each, or null for one's own sketch. */
  unconfirmed: Record<string, number | null>;
  /** Deletions that are not stored, in the same way. */
  hidden: Record<string, number | null>;
  /** A deletion wins over anything that arrives later. */
  deleted: Record<string, true>;
  undo: Record<Layer, string[]>;
}

const initialState: Board = {
  uid: '',
  marks: {},
  unconfirmed: {},
  hidden: {},
  deleted: {},
  undo: { live: [], frozen: [] },
};

/** `newer` is how many of one's marks on its layer were drawn after it. */
function settle(board: Board, mark: Mark, newer = 0) {
  const isNew = !board.marks[mark.id] || mark.id in board.unconfirmed;
  if (!isNew || board.deleted[mark.id]) {
    return;
  }
  board.marks[mark.id] = mark;
  delete board.unconfirmed[mark.id];
  if (mark.authorId === board.uid) {
    const stack = board.undo[layerOf(mark)];
    stack.splice(Math.max(0, stack.length - newer), 0, mark.id);
    board.undo[layerOf(mark)] = stack.slice(-UNDO_DEPTH);
  }
}

function remove(board: Board, id: string) {
  const mark = board.marks[id];
  if (mark?.authorId === board.uid) {
    board.undo[layerOf(mark)] = board.undo[layerOf(mark)].filter(
      entry => entry !== id,
    );
  }
  delete board.marks[id];
  delete board.unconfirmed[id];
  delete board.hidden[id];
}

function bury(board: Board, id: string) {
  remove(board, id);
  board.deleted[id] = true;
}

export const boardSlice = createSlice({
  name: 'board',
  initialState,
  reducers: {
    /** Ink in progress. Its points replace those from `offset` on. */
    sketched(
      board,
      {
        payload: { mark, offset, heardAt },
      }: PayloadAction<{ mark: Mark; offset: number; heardAt: number | null }>,
    ) {
      const known = board.marks[mark.id];
      const mayWrite = known
        ? mark.id in board.unconfirmed && known.authorId === mark.authorId
        : !board.deleted[mark.id] &&
          Object.keys(board.unconfirmed).filter(
            id => board.marks[id].authorId === mark.authorId,
          ).length < UNCONFIRMED_LIMIT;
      if (mayWrite && offset <= (known?.points.length ?? 0)) {
        board.marks[mark.id] = {
          ...mark,
          points: [...(known?.points.slice(0, offset) ?? []), ...mark.points],
        };
        board.unconfirmed[mark.id] = heardAt;
      }
    },
    sketchDropped(
      board,
      {
        payload: { id, authorId },
      }: PayloadAction<{ id: string; authorId: string }>,
    ) {
      if (id in board.unconfirmed && board.marks[id]?.authorId === authorId) {
        remove(board, id);
      }
    },
    markFinished: (board, { payload }: PayloadAction<Mark>) =>
      settle(board, payload),
    /** The server would not store it. */
    markRefused: (board, { payload }: PayloadAction<string>) =>
      remove(board, payload),
    marksStored(board, { payload }: PayloadAction<WithId<Annotation>[]>) {
      // One's own marks that are new here date from before this join.
      const newer = {
        live: board.undo.live.length,
        frozen: board.undo.frozen.length,
      };
      payload.forEach(mark =>
        mark.deleted
          ? bury(board, mark.id)
          : settle(board, mark, newer[layerOf(mark)]),
      );
    },
    marksHidden(
      board,
      {
        payload: { ids, heardAt },
      }: PayloadAction<{ ids: string[]; heardAt: number | null }>,
    ) {
      ids
        .filter(id => board.marks[id] && !(id in board.hidden))
        .forEach(id => (board.hidden[id] = heardAt));
    },
    marksUnhidden(board, { payload }: PayloadAction<string[]>) {
      payload.forEach(id => delete board.hidden[id]);
    },
    freezeEnded(board, { payload: freezeId }: PayloadAction<string>) {
      Object.values(board.marks)
        .filter(mark => mark.freezeId === freezeId)
        .forEach(mark => bury(board, mark.id));
    },
    timePassed(board, { payload: now }: PayloadAction<number>) {
      const lapsed = (said: Board['hidden']) =>
        Object.keys(said).filter(id => now - (said[id] ?? now) > LAPSE_MS);
      lapsed(board.unconfirmed).forEach(id => remove(board, id));
      lapsed(board.hidden).forEach(id => delete board.hidden[id]);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(callJoined, (_, { payload }) => ({
        ...initialState,
        uid: payload.uid,
      }))
      .addCase(callLeft, () => initialState),
  selectors: {
    standingMarks: createSelector(
      [(board: Board) => board.marks, (board: Board) => board.hidden],
      (marks, hidden) =>
        Object.values(marks).filter(mark => !(mark.id in hidden)),
    ),
    /** One's newest mark on a layer, skipping what someone has already erased. */
    nextToUndo: (board, layer: Layer) =>
      board.undo[layer].filter(id => !(id in board.hidden)).pop(),
  },
});

export const {
  sketched,
  sketchDropped,
  markFinished,
  markRefused,
  marksStored,
  marksHidden,
  marksUnhidden,
  freezeEnded,
  timePassed,
} = boardSlice.actions;
export const { standingMarks, nextToUndo } = boardSlice.selectors;
