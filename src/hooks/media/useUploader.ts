import { useId } from 'react';
import type { UploadSource } from '../../../core/media/api';
import type { Item } from '../../../core/media/model';
import { device } from '../../services/environment';
import { uploadFiles, uploads } from '../../services/media/uploads';
import { notifyError } from '../../services/notices';
import type { LocalFile, PickSource } from '../../types/files';
import { useWatched } from '../useWatched';

interface Options {
  source: UploadSource;
  multiple?: boolean;
  /** Names the uploads, so that a screen finds them again after it was closed. */
  group?: string;
  /** Called as it was when the file was picked, even if the screen has closed since. */
  onDone?(item: Item): void;
}

/** Every upload of this member's that is not over. */
export const useAllUploads = () => useWatched(uploads);

/** Picks files and uploads them. Show `uploads` in an `UploadList`. */
export function useUploader({
  source,
  multiple = false,
  group: named,
  onDone,
}: Options) {
  const own = useId();
  const group = named ?? own;
  const upload = (files: LocalFile[]) =>
    uploadFiles(files, source, { group, onDone });
  return {
    uploads: useAllUploads().filter(({ options }) => options.group === group),
    upload,
    pick: (from: PickSource) =>
      device().files.pick(from, multiple).then(upload, notifyError),
  };
}
