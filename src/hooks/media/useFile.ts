import { useCallback } from 'react';
import type { Item } from '../../../core/media/model';
import { device } from '../../services/environment';
import { addressOf } from '../../services/media/downloads';
import {
  openOutside,
  saveToDevice,
  savings,
} from '../../services/media/saving';
import { notifyError } from '../../services/notices';
import { textBlocks } from '../../utils/media';
import { useLoaded } from '../useLoaded';
import { useTask } from '../useTask';
import { useWatched } from '../useWatched';
import { useSameFile } from './useAddress';

/** Saves an item to this device, and follows a save that is under way. */
export const useSaving = (item: Item) => ({
  saving: useWatched(savings)[item.id],
  save() {
    saveToDevice(item).catch(notifyError);
  },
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
