import fc from 'fast-check';
import {
  extensionOf,
  fileNameField,
  fileNameFor,
  uploadProblem,
} from '../../../core/media/formats';
import { FILE_NAME_MAX } from '../../../core/media/limits';
import {
  prefixesOf,
  searchKey,
  splitTags,
  suggestTags,
  tagsField,
  tidyTag,
} from '../../../core/media/tags';
import { rowsByDay, textBlocks } from '../../../src/utils/media';

const SEEDED = { seed: 5, numRuns: 300 };
const anyText = fc.string({ unit: 'grapheme', maxLength: 12 });

describe('tags', () => {
  test('one tag can be written many ways', () => {
    expect(
      tagsField.parse([
        ' Pump',
        'PUMP',
        '#pump',
        '# pump\u00A0',
        'ＰＵＭＰ',
        'pu\u200Bmp',
      ]),
    ).toEqual(['pump']);
    expect(tagsField.parse(['Válvula', 'va\u0301lvula'])).toEqual(['válvula']);
  });

  test('limits count letters, and distinct tags', () => {
    expect(tagsField.safeParse(['𠮷'.repeat(30)]).success).toBe(true);
    expect(tagsField.safeParse(['a'.repeat(31)]).success).toBe(false);
    expect(tagsField.safeParse(['#']).success).toBe(false);
    expect(tagsField.safeParse([...'abcdefghijA']).success).toBe(true);
    expect(tagsField.safeParse([...'abcdefghijk']).success).toBe(false);
  });

  test('a line is split where people split it', () => {
    expect(splitTags('Pump, line 2;; #seal #leak，pump #4')).toEqual([
      'pump',
      'line 2',
      'seal',
      'leak',
      'pump #4',
    ]);
  });

  test.each([
    ['pump', ' #PU'],
    ['válvula', 'valv'],
    ['valvula', 'VÁL'],
    ['насос', 'НАС'],
    ['ポンプ', 'ﾎﾟﾝ'],
    ['οδοστρωτήρας', 'ΟΔΟΣ'],
    ['مضخة', 'مض'],
    ['izmir', 'İZ'],
  ])('"%s" is found by "%s"', (tag, typed) => {
    expect(prefixesOf([tag])).toContain(searchKey(typed));
  });

  test('a tidy tag stays as it is, and is found by itself', () => {
    fc.assert(
      fc.property(anyText, text => {
        const tag = tidyTag(text);
        fc.pre(searchKey(tag) !== '');
        expect(tidyTag(tag)).toBe(tag);
        expect(prefixesOf([tag])).toContain(searchKey(text));
      }),
      SEEDED,
    );
  });

  test('the most used tag is suggested first', () => {
    const items = [
      { tags: ['pulley', 'seal'] },
      { tags: ['pump'] },
      { tags: ['pump'] },
    ];
    expect(suggestTags(items, 'PU')).toEqual(['pump', 'pulley']);
  });
});

describe('file names', () => {
  test('any name fits, and keeps its extension', () => {
    fc.assert(
      fc.property(anyText, fc.nat(40), (text, times) => {
        const name = fileNameField.parse(`${text.repeat(times)}.HEIC`);
        expect([...name].length).toBeLessThanOrEqual(FILE_NAME_MAX);
        expect(extensionOf(name)).toBe('heic');

        const saved = fileNameFor({ name, mime: 'image/jpeg' });
        expect(saved).toMatch(/^[^./\\][^/\\]*\.jpg$/);
        expect(Buffer.byteLength(saved)).toBeLessThanOrEqual(255);
      }),
      SEEDED,
    );
  });

  test.each([
    ['scan 12.03.2026', ''],
    ['photo.jfif', 'image/jpeg'],
  ])('"%s" is left for the server to judge', (name, mime) => {
    expect(uploadProblem({ name, mime, sizeBytes: 9 })).toBeNull();
  });
});

test('the grid keeps every item in order, with one heading for each day', () => {
  const dayOf = ({ createdAt }) => new Date(createdAt).toDateString();
  fc.assert(
    fc.property(
      fc.array(fc.nat(4e8), { maxLength: 40 }),
      fc.integer({ min: 3, max: 6 }),
      (times, columns) => {
        const items = times
          .sort((a, b) => b - a)
          .map(createdAt => ({ createdAt }));
        const rows = rowsByDay(items, columns);
        expect(rows.flatMap(row => row.items)).toEqual(items);
        expect(rows.filter(row => row.startsDay)).toHaveLength(
          new Set(items.map(dayOf)).size,
        );
        expect(
          rows.filter(
            row =>
              row.items.length > columns ||
              new Set(row.items.map(dayOf)).size > 1,
          ),
        ).toEqual([]);
      },
    ),
    SEEDED,
  );
});

test('a long text is shown whole, in short pieces', () => {
  const lines = Array.from({ length: 900 }, (_, index) => `Line ${index}`);
  const blocks = textBlocks(`\uFEFF${lines.join('\r\n')}`);
  expect(blocks.length).toBeGreaterThan(3);
  expect(blocks.join('\n')).toBe(lines.join('\n'));
  expect(textBlocks('𠮷'.repeat(4500)).map(block => [...block].length)).toEqual(
    [2000, 2000, 500],
  );
});
