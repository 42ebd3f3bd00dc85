// The emulator ignores composite indexes, so every declared query is held against them here.
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import type { QuerySpec } from '../../core/query';
import { assembleIndexes } from '../../scripts/functionsBundle';

const CORE = path.join(__dirname, '../../core');
const { indexes, fieldOverrides } = assembleIndexes();

/** Each query, with every mix of its arguments given or left out. */
const specs = readdirSync(CORE)
  .filter(domain => existsSync(path.join(CORE, domain, 'queries.ts')))
  .flatMap(domain =>
    Object.entries<(...values: unknown[]) => QuerySpec>(
      require(path.join(CORE, domain, 'queries.ts')).queries,
    ).map(([name, make]) => [
      `${domain}.${name}`,
      Array.from({ length: 2 ** make.length }, (_, mix) =>
        make(
          ...Array.from({ length: make.length }, (__, at) =>
            mix & (1 << at) ? undefined : 'x',
          ),
        ),
      ),
    ]),
  );

function isServed({ path: queried, group, where = [], orderBy }: QuerySpec) {
  const collectionGroup = queried.split('/').pop();
  const queryScope = group ? 'COLLECTION_GROUP' : 'COLLECTION';
  const matches = where.filter(([, operator]) =>
    ['==', 'in', 'array-contains'].includes(operator),
  );
  const range = where.find(filter => !matches.includes(filter));
  const sort = orderBy ?? (range && [range[0], 'asc']);
  const kindOf = entry => entry.arrayConfig ?? entry.order;
  const needed = [
    ...matches.map(([field, operator]) => [
      field,
      operator === 'array-contains' ? 'CONTAINS' : 'ASCENDING',
    ]),
    ...(sort
      ? [[sort[0], sort[1] === 'asc' ? 'ASCENDING' : 'DESCENDING']]
      : []),
  ];
  if (range && range[0] !== sort[0]) {
    return false;
  }
  if (!sort || matches.length === 0) {
    // Single-field indexes are automatic within a collection, unless they are overridden.
    return needed.every(([field, kind]) => {
      const override = fieldOverrides.find(
        entry =>
          entry.collectionGroup === collectionGroup &&
          entry.fieldPath === field,
      );
      return override
        ? override.indexes.some(
            index => index.queryScope === queryScope && kindOf(index) === kind,
          )
        : !group;
    });
  }
  const signature = (fields: string[][]) =>
    [...fields.slice(0, -1).map(String).sort(), fields.at(-1)].join();
  return indexes.some(
    index =>
      index.collectionGroup === collectionGroup &&
      index.queryScope === queryScope &&
      signature(index.fields.map(field => [field.fieldPath, kindOf(field)])) ===
        signature(needed),
  );
}

test.each(specs)('%s has its indexes', (_, variants: QuerySpec[]) => {
  expect(variants.filter(spec => !isServed(spec))).toEqual([]);
});

test('a query without its index is noticed', () => {
  expect(
    isServed({
      path: 'sessions',
      where: [['title', '==', 'x']],
      orderBy: ['startedAt', 'desc'],
    }),
  ).toBe(false);
  expect(
    isServed({ path: 'signals', group: true, where: [['to', '==', 'x']] }),
  ).toBe(false);
  expect(
    isServed({ path: 'sessions/x/signals', where: [['body', '==', 'x']] }),
  ).toBe(false);
});
