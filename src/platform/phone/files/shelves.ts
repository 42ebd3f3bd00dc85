import {
  copyFile,
  exists,
  mkdir,
  moveFile,
  readdir,
} from '@dr.pogodin/react-native-fs';
import BlobUtil from 'react-native-blob-util';
import type { Grant } from '../../../../core/media/model';
import type { Shelf } from '../../../types/files';
import { checkStoreStatus, transferBroken } from '../../../utils/transfer';
import { addressOf, pathOf, removeIfThere } from './paths';

/** The organisation's files are not for a person's iCloud backup. */
export const makeFolder = (path: string) =>
  mkdir(path, { NSURLIsExcludedFromBackupKey: true });

export async function finished(request: ReturnType<typeof BlobUtil.fetch>) {
  const response = await request.catch(cause => {
    throw transferBroken(cause);
  });
  checkStoreStatus(response.info().status);
}

const fetchTo = (path: string, { url, headers }: Grant) =>
  url.startsWith('file:')
    ? copyFile(pathOf(url), path)
    : finished(
        BlobUtil.config({ path, followRedirect: false }).fetch(
          'GET',
          url,
          headers,
        ),
      );

export function createShelf(folder: string): Shelf {
  const pathFor = (name: string) => `${folder}/${name}`;
  return {
    find: async name =>
      (await exists(pathFor(name))) ? addressOf(pathFor(name)) : null,
    async download(name, grant) {
      // Named only once it is whole, since a refusal's body is written too.
      const draft = pathFor(`${name}.part`);
      await makeFolder(folder);
      try {
        await fetchTo(draft, grant);
        await moveFile(draft, pathFor(name));
      } finally {
        await removeIfThere(draft);
      }
      return addressOf(pathFor(name));
    },
    names: async () => ((await exists(folder)) ? readdir(folder) : []),
    remove: name => removeIfThere(pathFor(name)),
  };
}
