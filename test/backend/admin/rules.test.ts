import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { openRequest, requestPath } from '../../../core/deletion/model';
import { ORG, rulesWorld } from '../../support/rules';

const { whoMay, isAllowed, as } = rulesWorld();

test.each(['days', 'lastActive'])(
  'only admins read %s, and nobody writes them',
  async name => {
    const path = `organisations/${ORG}/${name}`;
    expect(await whoMay(db => getDocs(collection(db, path)))).toEqual([
      'admin',
    ]);
    expect(await whoMay(db => setDoc(doc(db, path, 'owner'), {}))).toEqual([]);
  },
);

test('a member opens only their own deletion request, and no client changes it', async () => {
  const request = db => doc(db, requestPath('owner'));
  const open =
    (changes = {}) =>
    db =>
      setDoc(request(db), {
        ...openRequest({ id: 'owner', orgId: ORG }, serverTimestamp()),
        ...changes,
      });
  for (const changes of [
    { state: 'done' },
    { startedAt: new Date(0) },
    { userId: 'admin' },
    { orgId: 'other-org' },
  ]) {
    expect(await isAllowed(open(changes)(as('owner')))).toBe(false);
  }
  expect(await isAllowed(open()(as('admin')))).toBe(false);
  expect(await whoMay(open())).toEqual(['owner']);
  expect(await whoMay(db => getDoc(request(db)))).toEqual(['owner', 'admin']);
  expect(await whoMay(db => updateDoc(request(db), { state: 'done' }))).toEqual(
    [],
  );
  expect(await whoMay(db => deleteDoc(request(db)))).toEqual([]);
});
