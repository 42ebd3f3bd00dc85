import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { originOf, PROJECT_ID } from '../../dev/addresses';
import { pathOf } from '../../dev/blobs/diskStore';
import { admin } from '../../dev/stack/admin';
import { currentStack } from '../../dev/stack/stack';

/** Every document, in whatever collection, as text by its path. */
export async function everyDocument() {
  const root = `projects/${PROJECT_ID}/databases/(default)/documents`;
  const response = await fetch(
    `${originOf(currentStack(), 'firestore')}/v1/${root}:runQuery`,
    {
      method: 'POST',
      headers: { authorization: 'Bearer owner' },
      body: JSON.stringify({
        structuredQuery: { from: [{ allDescendants: true }] },
      }),
    },
  );
  return new Map<string, string>(
    (await response.json())
      .flatMap(row => row.document ?? [])
      .map(({ name, fields = {} }) => [
        name.slice(root.length + 1),
        JSON.stringify(fields),
      ]),
  );
}

/** Each place in Firestore, Auth or the store whose name or content has one of these texts. */
export async function placesHolding(texts: string[]) {
  const places: string[] = [];
  function check(place: string, content: string | Buffer) {
    if (texts.some(text => place.includes(text) || content.includes(text))) {
      places.push(place);
    }
  }
  (await everyDocument()).forEach((text, at) => check(`firestore:${at}`, text));
  let pageToken;
  do {
    const page = await admin().auth.listUsers(1000, pageToken);
    page.users.forEach(user => check(`auth:${user.uid}`, JSON.stringify(user)));
    ({ pageToken } = page);
  } while (pageToken);
  const store = pathOf(currentStack(), '');
  for (const entry of readdirSync(store, {
    recursive: true,
    withFileTypes: true,
  })) {
    if (entry.isFile()) {
      const file = path.join(entry.parentPath, entry.name);
      check(`store:${path.relative(store, file)}`, readFileSync(file));
    }
  }
  return places;
}
