// Pictures that exist nowhere else, until they are uploaded. They outlast a restart and a sign-out.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { v4 as uuid } from 'uuid';
import { SERVED_TYPES } from '../../../core/media/formats';
import type { LocalFile } from '../../types/files';
import type { Still } from '../../types/frames';
import type { UploadRequest } from '../../types/media';
import { Problem } from '../../utils/errors';
import { device } from '../environment';

const prefixOf = (uid: string) => `outbox/${uid}/`;

export async function keepStill(
  name: string,
  { jpeg }: Still,
): Promise<LocalFile> {
  const uri = await device()
    .files.keep(uuid(), jpeg)
    .catch(cause => {
      throw new Problem(
        'The picture could not be saved. Is this device full?',
        { cause },
      );
    });
  return { uri, name, mime: SERVED_TYPES.jpg, sizeBytes: jpeg.length };
}

export const saveInOutbox = (
  uid: string,
  { key, file, source, tags }: UploadRequest,
) =>
  AsyncStorage.setItem(
    prefixOf(uid) + key,
    JSON.stringify({ key, file, source, tags }),
  );

export const dropFromOutbox = (uid: string, key: string) =>
  AsyncStorage.removeItem(prefixOf(uid) + key);

export async function readOutbox(uid: string): Promise<UploadRequest[]> {
  const keys = await AsyncStorage.getAllKeys();
  const entries = await AsyncStorage.getMany(
    keys.filter(key => key.startsWith(prefixOf(uid))),
  );
  return Object.values(entries).flatMap(text =>
    text ? [JSON.parse(text)] : [],
  );
}
