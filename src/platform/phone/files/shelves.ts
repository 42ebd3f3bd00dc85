import { exists, mkdir, moveFile, readdir } from '@dr.pogodin/react-native-fs';
import type { Shelf } from '../../../types/files';
import { addressOf, removeIfThere } from './paths';
import { fetchTo } from './transfers';

/** The organisation's files are not for a person's iCloud backup. */
export const makeFolder = (path: string) =>
  mkdir(path, { NSURLIsExcludedFromBackupKey: true });

export function createShelf(folder: string): Shelf {
  const pathFor = (name: string) => `${folder}/${name}`;
  return {
    find: async name =>
      (await exists(pathFor(name))) ? addressOf(pathFor(name)) : null,
    async download(name, grant, transfer) {
      // Named only once it is whole, since a refusal's body is written too.
      const draft = pathFor(`${name}.part`);
      await makeFolder(folder);
      try {
        await fetchTo(draft, grant, transfer);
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
