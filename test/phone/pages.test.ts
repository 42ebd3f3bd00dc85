import { signInWithEmailAndPassword } from 'firebase/auth';
import { queries } from '../../core/accounts/queries';
import { PASSWORD } from '../../dev/logins';
import { admin } from '../../dev/stack/admin';
import { watchPages } from '../../src/services/pages';
import { newTeam } from '../support/people';
import { environment, tidyUp, waitFor } from './harness/app';

test('a list stays whole while items enter, move within and leave its earlier pages', async () => {
  const { orgId, admin: reader } = await newTeam();
  const entry = (id: string) => admin().db.doc(`invitations/${orgId}-${id}`);
  const put = (id: string, sortName = id) => entry(id).set({ orgId, sortName });
  await Promise.all([...'bdfhkmp'].map(id => put(id)));
  await signInWithEmailAndPassword(
    environment.firebase.auth,
    reader.email,
    PASSWORD,
  );

  let shown = '';
  const expectList = (wanted: string) =>
    waitFor(() => expect(shown).toBe(wanted));
  const pages = watchPages<{ sortName: string }>(
    queries.invitations(orgId),
    2,
    ({ items }) => (shown = items.map(({ sortName }) => sortName).join('')),
    console.error,
  );
  tidyUp.push(pages.stop);
  for (const loaded of ['bd', 'bdfh', 'bdfhkm', 'bdfhkmp']) {
    await expectList(loaded);
    pages.loadMore();
  }

  await put('a');
  await expectList('abdfhkmp');
  // The last of a page moves up, and another arrives in the room that it left.
  await put('h', 'g');
  await put('gg');
  await expectList('abdfgggkmp');
  await entry('k').delete();
  await expectList('abdfgggmp');
});
