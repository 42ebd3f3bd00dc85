/**
 * Queries are data, declared in core/DOMAIN/queries.ts, so that a test can hold
 * each one against the composite indexes, which the emulator ignores.
 */
export interface QuerySpec {
  /** A collection's path, or with `group` the name shared by subcollections. */
  path: string;
  group?: boolean;
  where?: Filter[];
  orderBy?: [field: string, direction: 'asc' | 'desc'];
}

export type Filter = [
  field: string,
  operator: '==' | 'in' | 'array-contains' | '<' | '<=' | '>' | '>=',
  value: unknown,
];

export type Queries = Record<string, (...values: never[]) => QuerySpec>;
