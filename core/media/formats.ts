import * as z from 'zod';
import { tidyLine } from '../fields';
import { FILE_NAME_MAX, MAX_BYTES } from './limits';
import type { MediaKind } from './model';

const OFFICE = 'application/vnd.openxmlformats-officedocument';

/** The types that items are served as, by their extension. */
export const SERVED_TYPES = {
  jpg: 'image/jpeg',
  png: 'image/png',
  mp4: 'video/mp4',
  pdf: 'application/pdf',
  docx: `${OFFICE}.wordprocessingml.document`,
  xlsx: `${OFFICE}.spreadsheetml.sheet`,
  txt: 'text/plain',
};
export type ServedFormat = keyof typeof SERVED_TYPES;

/** What can be uploaded. */
export const EXTENSIONS: Record<MediaKind, string[]> = {
  photo: ['jpg', 'jpeg', 'png', 'heic', 'heif', 'webp', 'avif', 'gif'],
  video: ['mp4', 'm4v', 'mov', 'webm', 'mkv', '3gp'],
  document: ['pdf', 'docx', 'xlsx', 'txt'],
};

export const TYPE_NOT_ALLOWED =
  'This type of file is not allowed. Use a photo, a video, or a PDF, DOCX, XLSX or TXT document.';

export const extensionOf = (name: string) =>
  /\.([a-z][a-z0-9]{0,4}|3gp)$/i.exec(name)?.[1].toLowerCase() ?? '';

export const kindOfExtension = (extension: string) =>
  (Object.keys(EXTENSIONS) as MediaKind[]).find(kind =>
    EXTENSIONS[kind].includes(extension),
  );

export function withoutExtension(name: string) {
  const extension = extensionOf(name);
  return kindOfExtension(extension)
    ? name.slice(0, -extension.length - 1)
    : name;
}

/** The name that an item is saved under: safe on any disk, and ending as its content does. */
export function fileNameFor({ name, mime }: { name: string; mime: string }) {
  const format = Object.entries(SERVED_TYPES).find(([, type]) => type === mime);
  const stem = withoutExtension(name).replace(/[\\/:*?"<>|]|^\./g, '-');
  // A disk allows 255 bytes, and a letter can take four.
  return `${[...stem].slice(0, 62).join('') || 'file'}.${format?.[0] ?? 'bin'}`;
}

export const sizeLimit = (kind: MediaKind) => `${MAX_BYTES[kind] / 2 ** 20} MB`;

export function sizeProblem(kind: MediaKind, sizeBytes: number) {
  if (sizeBytes === 0) {
    return 'This file is empty.';
  }
  return sizeBytes > MAX_BYTES[kind]
    ? `This file is too large. A ${kind} can be at most ${sizeLimit(kind)}.`
    : null;
}

/**
 * What can be told before any byte is sent. The server then judges by content, so a
 * file with no extension, or with an unusual one for a picture, is given its chance.
 */
export function uploadProblem(file: {
  name: string;
  mime: string;
  sizeBytes: number;
}) {
  const extension = extensionOf(file.name);
  const kind =
    kindOfExtension(extension) ??
    kindOfExtension(file.mime.split('/')[1]) ??
    (extension ? null : 'video');
  return kind ? sizeProblem(kind, file.sizeBytes) : TYPE_NOT_ALLOWED;
}

/** A long name loses its middle, which keeps its extension. */
function shortened(name: string) {
  const letters = [...tidyLine(name)];
  if (letters.length > FILE_NAME_MAX) {
    letters.splice(FILE_NAME_MAX - 20, letters.length - FILE_NAME_MAX + 1, '…');
  }
  return letters.join('');
}

export const fileNameField = z
  .string()
  .max(4096, 'The name of this file is too long.')
  .overwrite(shortened)
  .min(1, 'This file has no name.');
