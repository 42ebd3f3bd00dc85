import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'react-native';
import {
  extensionOf,
  kindOfExtension,
  TYPE_NOT_ALLOWED,
  uploadProblem,
} from '../../core/media/formats';
import { GRANT_LIFETIME_MS } from '../../core/media/limits';
import { FILE_GONE } from '../../core/media/model';
import { createSerialQueue } from '../../core/serial';
import { device } from '../../src/services/environment';
import { askMedia } from '../../src/services/media/requests';
import { serverDomain } from '../../src/services/server';
import type { MediaStore } from '../../src/types/media';
import { Problem } from '../../src/utils/errors';
import type { deviceItemsApi } from './api';

const askDeviceItems = serverDomain<typeof deviceItemsApi>('deviceItems');
const inTurn = createSerialQueue();
const keyOf = (id: string) => `deviceStore/${id}`;

async function openItem(id: string) {
  const [item] = await askMedia('describe', { ids: [id] });
  if (!item) {
    throw new Problem(FILE_GONE);
  }
  return item;
}

/**
 * A `MediaStore` that keeps files on this device, unconverted, with their metadata in
 * Firestore. `addressOf` turns a kept file into an address that views can show.
 */
export const createDeviceStore = (
  addressOf: (uri: string, mime: string) => Promise<string>,
): MediaStore => ({
  async upload({ uri, ...file }, { key, source, tags, onProgress }) {
    const { files } = device();
    const kind = kindOfExtension(extensionOf(file.name));
    const problem = uploadProblem(file);
    if (!kind || problem) {
      throw new Problem(problem ?? TYPE_NOT_ALLOWED);
    }
    const kept = await files.keep(`stored-${key}`, await files.readBytes(uri));
    const address = await addressOf(kept, file.mime);
    const size =
      kind === 'photo'
        ? await new Promise<{ width: number; height: number }>(
            (resolve, reject) =>
              Image.getSize(
                address,
                (width, height) => resolve({ width, height }),
                reject,
              ),
          )
        : undefined;
    onProgress?.(1);
    return inTurn(async () => {
      const { id } = await askDeviceItems('record', {
        ...file,
        key,
        source,
        tags,
        kind,
        size,
      });
      await AsyncStorage.setItem(keyOf(id), kept);
      return openItem(id);
    });
  },

  async getSignedUrl(id) {
    // The item is listed a moment before this device has noted where its file is.
    const [{ mime }] = await Promise.all([openItem(id), inTurn(() => {})]);
    const kept = await AsyncStorage.getItem(keyOf(id));
    if (!kept) {
      throw new Problem('This file is not on this device.');
    }
    return {
      url: await addressOf(kept, mime),
      headers: {},
      expiresAt: Date.now() + GRANT_LIFETIME_MS,
    };
  },

  async remove(id) {
    await askMedia('remove', { id });
    const kept = await AsyncStorage.getItem(keyOf(id));
    if (kept) {
      await device().files.release(kept);
      await AsyncStorage.removeItem(keyOf(id));
    }
  },
});
