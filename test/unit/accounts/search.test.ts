import fc from 'fast-check';
import { nameField } from '../../../core/accounts/model';
import { findableBy, searchKey } from '../../../core/accounts/search';

const { searchKeys } = findableBy(
  'Zoë Anne-Marie O’Østby',
  'z.ostby@a-rather-long-company.test',
);

test.each([
  'z',
  'ZOE',
  'Zoë an',
  'marie',
  'anne marie',
  "o'ost",
  ' z.ostby@',
  'z.ostby@a-rather-long-company.test',
])('"%s" finds her', typed => {
  expect(searchKeys).toContain(searchKey(typed));
});

test.each(['oe', 'company', 'zoe b'])('"%s" does not', typed => {
  expect(searchKeys).not.toContain(searchKey(typed));
});

test('names sort without regard to case or accents', () => {
  const keys = ['adam', 'Émile', 'Eva', 'Łukasz', 'Zoë'].map(
    name => findableBy(name, '').sortName,
  );
  expect([...keys].sort()).toEqual(keys);
});

test('any name is found by itself, within the bounds that the rules set', () => {
  fc.assert(
    fc.property(
      fc.array(fc.string({ unit: 'grapheme', maxLength: 5 })),
      fc.emailAddress(),
      (words, email) => {
        const name = nameField.safeParse(words.join(' ')).data;
        fc.pre(!!name && !!searchKey(name));
        const found = findableBy(name, email);
        expect(found.searchKeys).toContain(searchKey(name));
        expect(found.searchKeys.length).toBeLessThanOrEqual(168);
        expect(found.searchKeys.join('').length).toBeLessThanOrEqual(4200);
        expect(found.sortName.length).toBeLessThanOrEqual(48);
      },
    ),
    { seed: 8 },
  );
});
