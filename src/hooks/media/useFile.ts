import { useCallback } from 'react';
import type { Item } from '../../../core/media/model';
import { device } from '../../services/environment';
import { addressOf } from '../../services/media/downloads';
import { openOutside, saveToDevice } from '../../services/media/items';
import { notify, notifyError } from '../../services/notices';
import { fileSize, textBlocks } from '../../utils/media';
import { useLoaded } from '../useLoaded';
import { useTask } from '../useTask';
import { useSameFile } from './useAddress';

/** Saves an item to this device, with notices of its progress and failure. */
export const useSaving = (item: Item) =>
  useTask(() => {
    // A video is streamed, so it is not on the device yet.
    if (item.kind === 'video') {
      notify(`Downloading ${fileSize(item.sizeBytes)}…`);
    }
    return saveToDevice(item).catch(notifyError);
  });

/** Hands a document to another app, or downloads it where the device has no way to. */
export function useHandOver(item: Item) {
  const opens = !!device().files.openOutside;
  return {
    ...useTask(() => (opens ? openOutside : saveToDevice)(item)),
    opens,
  };
}

/** A text file's content, in blocks for a list. */
export function useTextBlocks(item: Item) {
  const file = useSameFile(item);
  return useLoaded(
    useCallback(
      async () =>
        textBlocks(await device().files.readText(await addressOf(file))),
      [file],
    ),
  );
}
