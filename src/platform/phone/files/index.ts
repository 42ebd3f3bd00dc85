import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  readFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { saveDocuments } from '@react-native-documents/picker';
import { fromByteArray, toByteArray } from 'base64-js';
import { Platform, Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { modals } from '../../../services/modals';
import type { Files } from '../../../types/files';
import { Problem } from '../../../utils/errors';
import { addressOf, pathOf, removeIfThere } from './paths';
import { pickFiles, unlessCancelled } from './pickers';
import { createShelf, makeFolder } from './shelves';
import { sendFile } from './transfers';

const RECENT = `${CachesDirectoryPath}/media`;
const OUTBOX = `${DocumentDirectoryPath}/outbox`;
/** A kept file goes by its name alone, since iOS moves the app's folders at each update. */
const KEPT = 'kept:';

const locate = (uri: string) =>
  uri.startsWith(KEPT) ? `${OUTBOX}/${uri.slice(KEPT.length)}` : pathOf(uri);

/** A copy under the name that people know it by. The next one replaces it, and a sign-out clears it. */
async function namedCopy(address: string, name: string) {
  const folder = `${RECENT}/named`;
  await removeIfThere(folder);
  await makeFolder(folder);
  await copyFile(pathOf(address), `${folder}/${name}`);
  return `${folder}/${name}`;
}

/** The library presents its preview from the root, which iOS refuses under a modal. The share sheet offers other apps. */
const openOnIos = (path: string) =>
  modals.open > 0
    ? Share.share({ url: addressOf(path) })
    : BlobUtil.ios.openDocument(path);

export const files: Files = {
  pick: pickFiles,
  async keep(id, bytes) {
    await makeFolder(OUTBOX);
    await writeFile(locate(KEPT + id), fromByteArray(bytes), 'base64');
    return KEPT + id;
  },
  release: uri => removeIfThere(locate(uri)),
  send: (uri, grant, transfer) => sendFile(locate(uri), grant, transfer),
  recent: createShelf(RECENT),
  offline: createShelf(`${DocumentDirectoryPath}/offline`),
  readBytes: async address =>
    toByteArray(await readFile(locate(address), 'base64')),
  readText: address => BlobUtil.fs.readFile(locate(address), 'utf8'),
  async save(address, fileName, mimeType) {
    const copy = await namedCopy(address, fileName);
    const [saved] = await saveDocuments({
      sourceUris: [addressOf(copy)],
      fileName,
      mimeType,
      copy: true,
    })
      .catch(unlessCancelled)
      .finally(() => removeIfThere(copy));
    if (saved?.error) {
      throw new Problem('The file could not be saved there.', {
        cause: saved.error,
      });
    }
  },
  async openOutside(address, name, mime) {
    const path = await namedCopy(address, name);
    try {
      await (Platform.OS === 'ios'
        ? openOnIos(path)
        : BlobUtil.android.actionViewIntent(path, mime));
    } catch (cause) {
      throw new Problem(
        'No app on this phone opens this file. Save it instead.',
        { cause },
      );
    }
  },
};
