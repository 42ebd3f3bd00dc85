// Brings items' bytes to this device, once each, and takes them away again.
import { fileNameFor } from '../../../core/media/formats';
import { GRANT_MARGIN_MS } from '../../../core/media/limits';
import type { Grant, Item, MediaPart } from '../../../core/media/model';
import { createSerialQueue } from '../../../core/serial';
import type { Shelf, Transfer } from '../../types/files';
import { Problem } from '../../utils/errors';
import { whileMoving } from '../../utils/transfer';
import { device, environment } from '../environment';

const RECENT_BYTES = 150 * 2 ** 20;
const THUMBNAIL_BYTES = 30 * 1024;
const THUMBNAIL = 'thumbnail.webp';
const THUMBNAILS_KEPT_OVER_A_RESTART = 1000;

/** By name, the least recently used first. */
const recent = new Map<string, { address: Promise<string>; bytes: number }>();
const offlineChanges = createSerialQueue();
let recentBytes = 0;
let signOuts = 0;

const nameOf = ({ ownerId, id, mime }: Item, part: MediaPart = 'original') =>
  `${ownerId}.${id}.` +
  (part === 'original' ? fileNameFor({ name: part, mime }) : THUMBNAIL);

const warn = (error: unknown) =>
  console.warn('A downloaded file could not be removed.', error);

async function bringTo(
  shelf: Shelf,
  item: Item,
  part: MediaPart,
  transfer?: Transfer,
) {
  const name = nameOf(item, part);
  const before = signOuts;
  async function download() {
    const grant = await environment().media.getSignedUrl(item.id, part);
    return whileMoving(
      watched => shelf.download(name, grant, watched),
      transfer,
    );
  }
  const address = (await shelf.find(name)) ?? (await download());
  if (signOuts !== before) {
    await shelf.remove(name);
    throw new Problem('You have signed out.');
  }
  return address;
}

function forget(name: string) {
  recentBytes -= recent.get(name)?.bytes ?? 0;
  recent.delete(name);
}

/** The local address of an item's file, which is downloaded if need be. */
export function addressOf(
  item: Item,
  part: MediaPart = 'original',
  transfer?: Transfer,
) {
  const { files } = device();
  const name = nameOf(item, part);
  const find = async () =>
    (part === 'original' && (await files.offline.find(name))) ||
    bringTo(files.recent, item, part, transfer);
  const entry = recent.get(name) ?? {
    bytes: part === 'original' ? item.sizeBytes : THUMBNAIL_BYTES,
    address: find().catch(error => {
      forget(name);
      throw error;
    }),
  };
  forget(name);
  for (const oldest of recent.keys()) {
    if (recentBytes <= RECENT_BYTES) {
      break;
    }
    forget(oldest);
    files.recent.remove(oldest).catch(warn);
  }
  recent.set(name, entry);
  recentBytes += entry.bytes;
  return entry.address;
}

/** Keeps a player supplied: with the offline copy, or with a grant that is renewed before it lapses. */
export function grantsFor(item: Item) {
  const inTurn = createSerialQueue();
  let current: Grant | undefined;
  return () =>
    inTurn(async () => {
      if (!current || current.expiresAt - Date.now() <= GRANT_MARGIN_MS) {
        const url = await device().files.offline.find(nameOf(item));
        current = url
          ? { url, headers: {}, expiresAt: Infinity }
          : await environment().media.getSignedUrl(item.id);
      }
      return current;
    });
}

async function keepOnly(shelf: Shelf, kept: string[]) {
  const wanted = new Set(kept);
  const unwanted = (await shelf.names()).filter(name => !wanted.has(name));
  unwanted.forEach(forget);
  await Promise.all(unwanted.map(name => shelf.remove(name)));
}

/** The limit counts only this run's files, so those of earlier runs go. */
export async function trimEarlierDownloads() {
  const shelf = device().files.recent;
  try {
    const thumbnails = (await shelf.names())
      .filter(name => name.endsWith(THUMBNAIL))
      .slice(0, THUMBNAILS_KEPT_OVER_A_RESTART);
    await keepOnly(shelf, [...thumbnails, ...recent.keys()]);
  } catch (error) {
    warn(error);
  }
}

/** Makes exactly these items open without a network. */
export function keepOffline(items: Item[]) {
  const before = signOuts;
  return offlineChanges(async () => {
    const { offline } = device().files;
    await keepOnly(
      offline,
      items.map(item => nameOf(item)),
    );
    for (const item of items) {
      if (signOuts === before) {
        await bringTo(offline, item, 'original');
      }
    }
  });
}

export async function clearDownloadsOf(ownerId: string) {
  const shelf = device().files.recent;
  for (const name of await shelf.names()) {
    if (name.startsWith(`${ownerId}.`)) {
      forget(name);
      await shelf.remove(name);
    }
  }
}

export function clearDownloads() {
  const { files } = device();
  signOuts += 1;
  [...recent.keys()].forEach(forget);
  [files.recent, files.offline].forEach(shelf =>
    keepOnly(shelf, []).catch(warn),
  );
}
