// The signed-in member's uploads. They carry on whichever screen is open.
import { v4 as uuid } from 'uuid';
import { createWatchable } from '../../../core/emitter';
import type { UploadSource } from '../../../core/media/api';
import type { LocalFile } from '../../types/files';
import type { Still } from '../../types/frames';
import type { UploadRequest } from '../../types/media';
import { currentUid } from '../account/session';
import { keepStill, readOutbox, saveInOutbox } from './outbox';
import { Upload, type UploadOptions } from './upload';

const AT_ONCE = 2;

export const uploads = createWatchable<Upload[]>([]);

const at = (stage: Upload['stage']) =>
  uploads.get().filter(upload => upload.stage === stage);

function add(request: UploadRequest, options: UploadOptions) {
  const upload = new Upload(request, options);
  upload.progress.subscribe(({ stage }) => {
    if (stage === 'over') {
      uploads.set(uploads.get().filter(other => other !== upload));
    }
    if (at('sending').length < AT_ONCE) {
      void at('queued')[0]?.send();
    }
  });
  uploads.set([...uploads.get(), upload]);
  return upload;
}

export function uploadFiles(
  files: LocalFile[],
  source: UploadSource,
  options: UploadOptions,
) {
  files.forEach(file =>
    add({ key: uuid(), file, source, tags: [] }, options).queue(),
  );
}

/** Saves a picture on the device, and gives its upload, still held. */
export async function holdStill(
  still: Still,
  { name, ...details }: { name: string; source: UploadSource; tags: string[] },
) {
  const keptFor = currentUid();
  const request = {
    ...details,
    key: uuid(),
    file: await keepStill(name, still),
  };
  await saveInOutbox(keptFor, request);
  return add(request, { keptFor });
}

export async function resumeUploads(uid: string) {
  for (const request of await readOutbox(uid)) {
    const running = uploads
      .get()
      .some(upload => upload.request.key === request.key);
    if (!running && currentUid() === uid) {
      add(request, { keptFor: uid }).queue();
    }
  }
}

export const retryStalledUploads = () =>
  at('stalled').forEach(upload => upload.queue());

/** The list is emptied first, so that ending one upload does not start the next. */
export async function suspendUploads() {
  const all = uploads.get();
  uploads.set([]);
  await Promise.all(all.map(upload => upload.suspend()));
}
