import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';
import { presencePath, ringPath } from '../../../core/ringing/model';
import { CALL, MEMBERS, ORG, rulesWorld } from '../../support/rules';

const { seed, whoMay, isAllowed, as } = rulesWorld();

const presence = (db, id = 'owner') =>
  doc(db, presencePath({ orgId: ORG, id }));
const beat = { seenAt: serverTimestamp() };

test('members write their own presence, and read each other’s', async () => {
  expect(await whoMay((db, uid) => setDoc(presence(db, uid), beat))).toEqual(
    MEMBERS,
  );
  expect(await whoMay(db => setDoc(presence(db), beat))).toEqual(['owner']);
  expect(await whoMay(db => getDoc(presence(db)))).toEqual(MEMBERS);
  expect(await whoMay(db => deleteDoc(presence(db)))).toEqual(['owner']);
});

test.each([{ seenAt: new Date('2100-01-01') }, { ...beat, note: 'x' }, {}])(
  'presence holds only the server’s time: %#',
  async data => {
    expect(await isAllowed(setDoc(presence(as('owner')), data))).toBe(false);
  },
);

test('members read rings, and no client writes one', async () => {
  const path = ringPath(ORG, CALL, 'colleague');
  const ring = { fromId: 'owner', toId: 'colleague', state: 'ringing' };
  expect(await whoMay(db => setDoc(doc(db, path), ring))).toEqual([]);
  await seed({ [path]: ring });
  expect(
    await whoMay(db => getDocs(collection(db, `organisations/${ORG}/rings`))),
  ).toEqual(MEMBERS);
  expect(
    await whoMay(db => setDoc(doc(db, path), { ...ring, state: 'accepted' })),
  ).toEqual([]);
});
