import fc from 'fast-check';
import { readMessage } from '../../../core/peer/messages';
import {
  boardSlice,
  freezeEnded,
  LAPSE_MS,
  markFinished,
  marksHidden,
  marksStored,
  nextToUndo,
  sketchDropped,
  sketched,
  standingMarks,
  timePassed,
} from '../../../src/redux/slices/board';
import { callJoined } from '../../../src/redux/slices/call';

const mark = (id, changes = {}) => ({
  id,
  authorId: 'me',
  type: 'stroke',
  points: [0.1, 0.2],
  text: null,
  color: '#FACC15',
  width: 7,
  view: 'v',
  freezeId: null,
  keyframeId: null,
  ...changes,
});
const theirs = (id, changes = {}) => mark(id, { authorId: 'them', ...changes });
const ink = (drawn, offset = 0) =>
  sketched({ mark: drawn, offset, heardAt: 0 });
const erased = id => marksStored([{ id, deleted: true }]);

const after = (...actions) => ({
  board: [callJoined({ uid: 'me' }), ...actions].reduce(
    boardSlice.reducer,
    undefined,
  ),
});
const idsAfter = (...actions) =>
  standingMarks(after(...actions)).map(({ id }) => id);

function undoOrder(state, layer) {
  const id = nextToUndo(state, layer);
  return id
    ? [
        id,
        ...undoOrder(
          { board: boardSlice.reducer(state.board, erased(id)) },
          layer,
        ),
      ]
    : [];
}

test('undo reaches one’s own last 50 marks on each layer', () => {
  const sixty = (prefix, changes) =>
    Array.from({ length: 60 }, (_, index) =>
      markFinished(mark(`${prefix}${index}`, changes)),
    );
  const state = after(
    ...sixty('live'),
    ...sixty('frozen', { freezeId: 'f' }),
    marksStored([theirs('other')]),
  );
  for (const layer of ['live', 'frozen']) {
    expect(undoOrder(state, layer)).toEqual(
      Array.from({ length: 50 }, (_, index) => `${layer}${59 - index}`),
    );
  }
});

test('undo skips what another has erased, and an unfreeze empties its layer', () => {
  const drawn = [
    mark('a'),
    mark('b'),
    mark('c'),
    mark('d', { freezeId: 'f' }),
  ].map(markFinished);
  const state = after(
    ...drawn,
    erased('c'),
    marksHidden({ ids: ['b'], heardAt: 0 }),
    freezeEnded('f'),
  );
  expect([undoOrder(state, 'live'), undoOrder(state, 'frozen')]).toEqual([
    ['a'],
    [],
  ]);
});

test('what a peer says lapses unless Firestore confirms it', () => {
  const said = [
    ink(theirs('kept')),
    ink(theirs('lapses')),
    marksStored([theirs('kept')]),
    marksHidden({ ids: ['kept'], heardAt: 0 }),
  ];
  expect(idsAfter(...said, timePassed(LAPSE_MS))).toEqual(['lapses']);
  expect(idsAfter(...said, timePassed(LAPSE_MS + 1))).toEqual(['kept']);
});

test('a peer extends its own sketch, and touches no other mark', () => {
  const moved = { points: [0.9, 0.9] };
  const state = after(
    marksStored([theirs('stored')]),
    ink(mark('mine')),
    ink(theirs('growing')),
    ink(theirs('growing', moved), 2),
    ink(theirs('stored', moved)),
    ink(theirs('mine', moved)),
    ink(theirs('gap'), 4),
    sketchDropped({ id: 'stored', authorId: 'them' }),
    sketchDropped({ id: 'mine', authorId: 'them' }),
  );
  expect(standingMarks(state)).toEqual([
    theirs('stored'),
    mark('mine'),
    theirs('growing', { points: [0.1, 0.2, 0.9, 0.9] }),
  ]);
  expect(
    idsAfter(
      ...Array.from({ length: 200 }, (_, index) =>
        ink(theirs(`flood${index}`)),
      ),
    ),
  ).toHaveLength(50);
});

test('in any order and with any repeats, the board ends as Firestore has it', () => {
  const news = ['a', 'b', 'c'].flatMap(id => [
    ink(theirs(id, { points: [0, 0] })),
    marksStored([theirs(id)]),
    marksHidden({ ids: [id], heardAt: 0 }),
  ]);
  const all = [...news, ...news, erased('b'), ink(theirs('never-stored'))];
  fc.assert(
    fc.property(
      fc.shuffledSubarray(all, { minLength: all.length }),
      actions => {
        const standing = standingMarks(
          after(...actions, timePassed(LAPSE_MS + 1)),
        );
        expect([...standing].sort((x, y) => x.id.localeCompare(y.id))).toEqual([
          theirs('a'),
          theirs('c'),
        ]);
      },
    ),
    { seed: 4 },
  );
});

test('a channel message cannot name its author, and a malformed one is dropped', () => {
  const read = message => readMessage(JSON.stringify(message));
  expect(
    read({ kind: 'ink', mark: mark('a'), offset: 0 }).mark,
  ).not.toHaveProperty('authorId');
  for (const changes of [
    { points: [2, 0] },
    { points: [0.5] },
    { points: [] },
    { color: 'url(x)' },
    { id: '__proto__' },
    { id: 'constructor' },
    { text: 'x'.repeat(201) },
  ]) {
    expect(
      read({ kind: 'ink', mark: mark('a', changes), offset: 0 }),
    ).toBeNull();
  }
  expect(read({ kind: 'ink', mark: mark('a'), offset: 2000 })).toBeNull();
  fc.assert(
    fc.property(
      fc.oneof(fc.json(), fc.anything()),
      data => readMessage(data) === null,
    ),
    { seed: 5 },
  );
});

test('after a rejoin, undo starts with what was drawn before the stored marks came', () => {
  const state = after(
    markFinished(mark('new')),
    marksStored([mark('oldest'), mark('old'), mark('new')]),
  );
  expect(undoOrder(state, 'live')).toEqual(['new', 'old', 'oldest']);
});
