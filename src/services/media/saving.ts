// Takes items out of the app: into the device's files, or into another app.
import { createWatchable } from '../../../core/emitter';
import { fileNameFor } from '../../../core/media/formats';
import type { Item } from '../../../core/media/model';
import { device } from '../environment';
import { addressOf } from './downloads';

interface Saving {
  /** From 0 to 1, once bytes arrive. */
  fraction?: number;
  cancel(): void;
}

/** By item id. A save goes on when its screen is closed. */
export const savings = createWatchable<Partial<Record<string, Saving>>>({});

/** Cancelling is no failure. */
export async function saveToDevice(item: Item) {
  if (savings.get()[item.id]) {
    return;
  }
  const controller = new AbortController();
  const { signal } = controller;
  const tell = (saving?: Saving) =>
    savings.set({ ...savings.get(), [item.id]: saving });
  const onProgress = (fraction?: number) =>
    tell({ fraction, cancel: () => controller.abort() });
  try {
    onProgress();
    const address = await addressOf(item, 'original', { onProgress, signal });
    if (!signal.aborted) {
      await device().files.save(address, fileNameFor(item), item.mime);
    }
  } catch (error) {
    if (!signal.aborted) {
      throw error;
    }
  } finally {
    tell();
  }
}

export const cancelSavings = () =>
  Object.values(savings.get()).forEach(saving => saving?.cancel());

export const openOutside = async (item: Item) =>
  device().files.openOutside?.(
    await addressOf(item),
    fileNameFor(item),
    item.mime,
  );
