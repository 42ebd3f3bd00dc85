import type { Shelf } from '../../../types/files';
import { fetchBlob } from './transfers';

interface BlobPlace {
  get(name: string): Promise<Blob | undefined>;
  put(name: string, blob: Blob): Promise<void>;
  names(): Promise<string[]>;
  remove(name: string): Promise<void>;
}

export function inMemory(): BlobPlace {
  const blobs = new Map<string, Blob>();
  return {
    get: async name => blobs.get(name),
    async put(name, blob) {
      blobs.set(name, blob);
    },
    names: async () => [...blobs.keys()],
    async remove(name) {
      blobs.delete(name);
    },
  };
}

/** In the browser's Cache Storage, under paths that nothing serves. */
export function onDisk(cacheName: string): BlobPlace {
  const cache = () => caches.open(cacheName);
  return {
    get: async name => (await caches.match(`/${name}`, { cacheName }))?.blob(),
    put: async (name, blob) =>
      (await cache()).put(`/${name}`, new Response(blob)),
    names: async () =>
      (await (await cache()).keys()).map(({ url }) =>
        new URL(url).pathname.slice(1),
      ),
    async remove(name) {
      await (await cache()).delete(`/${name}`);
    },
  };
}

export function createShelf(place: BlobPlace): Shelf {
  const addresses = new Map<string, string>();
  function addressOf(name: string, blob: Blob) {
    const address = addresses.get(name) ?? URL.createObjectURL(blob);
    addresses.set(name, address);
    return address;
  }

  return {
    async find(name) {
      const blob = await place.get(name);
      return blob ? addressOf(name, blob) : null;
    },
    async download(name, grant, transfer) {
      const blob = await fetchBlob(grant, transfer);
      await place.put(name, blob);
      return addressOf(name, blob);
    },
    names: place.names,
    remove(name) {
      URL.revokeObjectURL(addresses.get(name) ?? '');
      addresses.delete(name);
      return place.remove(name);
    },
  };
}
