import { EXTENSIONS } from '../../../../core/media/formats';
import type { Files, LocalFile } from '../../../types/files';
import { Problem } from '../../../utils/errors';
import { listen } from '../listen';
import { createShelf, inMemory, onDisk } from './shelves';
import { sendBlob } from './transfers';

const KEPT = 'kept:';
const dotted = (extensions: string[]) => extensions.map(each => `.${each}`);
const ACCEPTED = {
  library: [
    'image/*',
    'video/*',
    ...dotted([...EXTENSIONS.photo, ...EXTENSIONS.video]),
  ],
  documents: dotted(EXTENSIONS.document),
};

const kept = onDisk('outbox');
const picked = inMemory();
const placeOf = (uri: string) => (uri.startsWith(KEPT) ? kept : picked);
let pickCount = 0;

function adopt(file: File): LocalFile {
  const uri = `picked:${++pickCount}`;
  void picked.put(uri, file);
  return { uri, name: file.name, mime: file.type, sizeBytes: file.size };
}

const pick: Files['pick'] = (source, multiple) =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: ACCEPTED[source].join(),
      multiple,
      hidden: true,
    });
    listen(input, ['change', 'cancel'], () => {
      resolve([...(input.files ?? [])].map(adopt));
      input.remove();
    });
    // Safari tells nothing of an input that is not in the page.
    document.body.appendChild(input).click();
  });

const watchDrops: Files['watchDrops'] = ({ onHover, onDrop }) => {
  let depth = 0;
  return listen<DragEvent>(
    window,
    ['dragenter', 'dragover', 'dragleave', 'drop'],
    event => {
      if (!event.dataTransfer?.types.includes('Files')) {
        return;
      }
      event.preventDefault();
      if (event.type === 'drop') {
        depth = 0;
        onDrop([...event.dataTransfer.files].map(adopt));
      } else if (event.type !== 'dragover') {
        // Each element under the pointer is entered and left.
        depth += event.type === 'dragenter' ? 1 : -1;
      }
      onHover(depth > 0);
    },
  );
};

/** A request would report a folder or a moved file as a network failure, and be tried for ever. */
async function readable(uri: string) {
  const blob = await placeOf(uri).get(uri);
  try {
    await blob!.slice(0, 1).arrayBuffer();
    return blob!;
  } catch (cause) {
    throw new Problem(
      'This file cannot be read. It may be a folder, or have been moved.',
      { cause },
    );
  }
}

export const files: Files = {
  pick,
  watchDrops,
  async keep(id, bytes) {
    await kept.put(KEPT + id, new Blob([bytes as BlobPart]));
    return KEPT + id;
  },
  release: uri => placeOf(uri).remove(uri),
  send: async (uri, grant, transfer) =>
    sendBlob(await readable(uri), grant, transfer),
  // In memory, so that a shared PC keeps nothing once the tab is closed.
  recent: createShelf(inMemory()),
  offline: createShelf(onDisk('offline')),
  async readBytes(file) {
    const content = (await placeOf(file).get(file)) ?? (await fetch(file));
    return new Uint8Array(await content.arrayBuffer());
  },
  readText: async address => (await fetch(address)).text(),
  save: async (href, download) =>
    Object.assign(document.createElement('a'), { href, download }).click(),
};
