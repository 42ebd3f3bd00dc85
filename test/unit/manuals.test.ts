import fc from 'fast-check';
import { mergeDrafts } from '../../core/manuals/merge';
import { manualForm } from '../../core/manuals/model';
import { applyMoves, NOT_STARTED } from '../../core/manuals/progress';
import {
  longestWord,
  titleKeys,
  titleMatches,
} from '../../core/manuals/search';

const step = (id: string, text = id, mediaId = null) => ({
  id,
  text,
  mediaId,
  media: null,
});
const draft = (...steps) => ({ title: 'Pump', steps });
const BASE = draft(...[...'abcd'].map(id => step(id)));
let ids = 0;
const merge = (mine, theirs) =>
  mergeDrafts(BASE, mine, theirs, () => `new-${ids++}`);

describe('two admins’ edits', () => {
  const editBy = (who: string) =>
    fc
      .tuple(
        fc.shuffledSubarray([...'abcd', `${who}1`, `${who}2`]),
        fc.subarray([...'abcd']),
      )
      .map(([order, reworded]) =>
        draft(
          ...order.map(id => step(id, reworded.includes(id) ? who + id : id)),
        ),
      );

  test('nothing that either wrote is lost, and an edit that met no other stands as it is', () => {
    fc.assert(
      fc.property(editBy('me'), editBy('you'), (mine, theirs) => {
        const { steps } = merge(mine, theirs).draft;
        const written = [...mine.steps, ...theirs.steps]
          .map(({ text }) => text)
          .filter(text => text.length > 1);
        expect(steps.map(({ text }) => text)).toEqual(
          expect.arrayContaining(written),
        );
        expect(new Set(steps.map(({ id }) => id)).size).toBe(steps.length);
        expect(merge(mine, BASE).draft).toEqual(mine);
        expect(merge(BASE, theirs).draft).toEqual(theirs);
        expect(merge(mine, mine)).toEqual({ draft: mine, clashIds: [] });
      }),
      { seed: 8 },
    );
  });

  test('one’s words join the other’s file, and a lost title is reported', () => {
    expect(
      merge(
        { ...draft(step('a', 'Stop')), title: 'Mine' },
        { ...draft(step('a', 'a', 'photo')), title: 'Yours' },
      ),
    ).toEqual({
      draft: { title: 'Mine', steps: [step('a', 'Stop', 'photo')] },
      clashIds: [],
      lostTitle: 'Yours',
    });
  });
});

describe('progress', () => {
  const tick = (run, stepId, done = true) => ({ run, tick: { stepId, done } });
  const after = (saved, ...moves) =>
    applyMoves(saved, { stepIds: ['a', 'b'], moves });

  test('each run finishes once, even if its moves are sent twice', () => {
    const moves = [
      tick(1, 'a'),
      tick(1, 'b'),
      tick(1, 'b', false),
      tick(1, 'b'),
      { run: 2 },
      tick(2, 'a'),
      tick(2, 'b'),
    ];
    const once = after(NOT_STARTED, ...moves);
    expect(once).toMatchObject({ run: 2, finishes: 2 });
    expect(after(once, ...moves)).toEqual(once);
  });

  test('two devices’ ticks add up, unless one has started again', () => {
    expect(after(after(NOT_STARTED, tick(1, 'b')), tick(1, 'a'))).toMatchObject(
      { doneIds: ['a', 'b'], finishes: 1 },
    );
    expect(after(after(NOT_STARTED, { run: 2 }), tick(1, 'a')).doneIds).toEqual(
      [],
    );
  });
});

test.each([
  ['Válvula de entrada', ' ENTR  valv'],
  ['Pump P-101', 'p101'],
  ['更换齿轮箱', '齿轮'],
  ['Замена ремня', 'рем'],
])('“%s” is found by “%s”', (title, typed) => {
  expect(titleKeys(title)).toContain(longestWord(typed));
  expect(titleMatches(title, typed)).toBe(true);
  expect(titleMatches(title, `${typed} x`)).toBe(false);
});

test('pasted text keeps its lines and loses what is invisible', () => {
  const pasted = draft(
    step('a', '\uFEFF1.\tStop \r\n\r\n\r\n2.\u00A0Lock\v3. Tag\n'),
  );
  const { steps } = manualForm.parse({
    ...pasted,
    id: 'm',
    revision: 0,
    published: true,
  });
  expect(steps[0].text).toBe('1. Stop\n\n2. Lock\n3. Tag');
});
