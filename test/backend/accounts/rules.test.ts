import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { findableBy } from '../../../core/accounts/search';
import { MEMBERS, ORG, rulesWorld } from '../../support/rules';

const { seed, whoMay, isAllowed, as } = rulesWorld();

const named = (displayName: string) => ({
  displayName,
  ...findableBy(displayName, `${'long'.repeat(10)}@plant.test`),
});
const ofOrganisation = (db, name: string) =>
  getDocs(query(collection(db, name), where('orgId', '==', ORG)));

test('only active members read their organisation and its people', async () => {
  expect(await whoMay(db => getDoc(doc(db, 'organisations', ORG)))).toEqual(
    MEMBERS,
  );
  expect(await whoMay(db => getDoc(doc(db, 'users/owner')))).toEqual(MEMBERS);
  expect(await whoMay(db => ofOrganisation(db, 'users'))).toEqual(MEMBERS);
  expect(await whoMay(db => getDocs(collection(db, 'users')))).toEqual([]);
});

test('a deactivated member can read that they are', async () => {
  expect(await whoMay(db => getDoc(doc(db, 'users/deactivated')))).toEqual([
    ...MEMBERS,
    'deactivated',
  ]);
});

test('only its active owner changes a name', async () => {
  const rename = (uid: string) =>
    whoMay(db => updateDoc(doc(db, 'users', uid), named('Zoë Ng')));
  expect(await rename('owner')).toEqual(['owner']);
  expect(await rename('deactivated')).toEqual([]);
});

test.each([
  [
    'the longest name',
    named('ab cd ef gh ij kl mnopqrstuvwxyz'.padEnd(60, 'é')),
    true,
  ],
  [
    'a name of astral letters',
    named('𠀀 𠀁 𠀂 𠀃 𠀄 ' + '𠀅'.repeat(22)),
    true,
  ],
  ['an empty name', named(''), false],
  ['a blank name', named('  '), false],
  ['a name of two lines', named('Farah\nBcc: x'), false],
  ['too long a name', named('a'.repeat(61)), false],
  ['too many keys', { searchKeys: Array(169).fill('a') }, false],
  ['a huge key', { searchKeys: ['a'.repeat(5000)] }, false],
  ['a sort name that is no text', { sortName: null }, false],
])('a user document with %s', async (_, changes, allowed) => {
  expect(
    await isAllowed(updateDoc(doc(as('owner'), 'users/owner'), changes)),
  ).toBe(allowed);
});

test.each([
  { role: 'admin' },
  { active: false },
  { orgId: 'other-org' },
  { email: 'new@plant.test' },
  { plan: 'paid' },
])('no client writes %j, not even an admin', async changes => {
  expect(
    await whoMay(db => updateDoc(doc(db, 'users/owner'), changes)),
  ).toEqual([]);
});

test('no client makes or removes a user or an organisation', async () => {
  const admin = { orgId: ORG, role: 'admin', active: true, ...named('Eve') };
  expect(
    await whoMay((db, uid) => setDoc(doc(db, 'users', uid), admin)),
  ).toEqual([]);
  expect(await whoMay(db => deleteDoc(doc(db, 'users/owner')))).toEqual([]);
  expect(
    await whoMay(db => setDoc(doc(db, 'organisations', ORG), { name: 'Mine' })),
  ).toEqual([]);
});

test('admins read their invitations, and nobody reads a link', async () => {
  await seed({
    'invitations/one': { orgId: ORG },
    'accountLinks/one': { orgId: ORG, subjectId: 'owner' },
  });
  expect(await whoMay(db => ofOrganisation(db, 'invitations'))).toEqual([
    'admin',
  ]);
  expect(
    await whoMay(db => setDoc(doc(db, 'invitations/two'), { orgId: ORG })),
  ).toEqual([]);
  expect(await whoMay(db => getDoc(doc(db, 'accountLinks/one')))).toEqual([]);
  expect(
    await whoMay(db =>
      setDoc(doc(db, 'accountLinks/two'), { subjectId: 'admin' }),
    ),
  ).toEqual([]);
});
