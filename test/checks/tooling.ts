import assert from 'node:assert/strict';
import path from 'node:path';
import { PROJECT_ID } from '../../dev/addresses';
import { LOGINS, SAMPLE_ORGANISATION } from '../../dev/logins';

export interface Bundle {
  /** The files that went into it. */
  sources: string[];
  text: string;
}

const DEV_VALUES = [
  PROJECT_ID,
  SAMPLE_ORGANISATION.name,
  ...Object.values(LOGINS).map(({ email }) => email),
];

export const projectPath = (file: string) =>
  path.relative('.', file).replaceAll(path.sep, '/');

/** The files of dev/, test/ and bench/ in a bundle, and the values of theirs that it repeats. */
export const toolingIn = ({ sources, text }: Bundle) => [
  ...sources.map(projectPath).filter(file => /^(dev|test|bench)\//.test(file)),
  ...DEV_VALUES.filter(value => text.includes(value)),
];

/** `expected` shows that the list of sources is the real one. */
export function assertOnlyProduct(bundle: Bundle, ...expected: string[]) {
  const sources = bundle.sources.map(projectPath);
  assert.deepEqual(
    expected.filter(file => !sources.includes(file)),
    [],
  );
  assert.deepEqual(toolingIn(bundle), []);
}
