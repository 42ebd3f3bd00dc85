import { readFile, stat } from 'node:fs/promises';
import {
  extensionOf,
  kindOfExtension,
  sizeProblem,
  TYPE_NOT_ALLOWED,
} from '../../../core/media/formats';
import { CUT_OFF, Unusable } from './checked';
import { checkDocument, isPlainText } from './document';
import { checkPhoto } from './photo';
import { checkVideo } from './video';

const CHECKS = {
  photo: checkPhoto,
  video: checkVideo,
  document: checkDocument,
};

/** Formats that are checked as another. The document check tells what an archive really is. */
const CHECKED_AS: Record<string, string> = {
  apng: 'png',
  zip: 'docx',
  docm: 'docx',
  xlsm: 'xlsx',
};

async function formatOf(path: string, extension: string) {
  // Text has no signature, and a note that starts with "BMW" would pass for a bitmap.
  if (extension === 'txt' && isPlainText(await readFile(path))) {
    return 'txt';
  }
  const { fileTypeFromFile } = await import('file-type/node');
  const found = await fileTypeFromFile(path).catch(cause => {
    throw new Unusable(CUT_OFF, { cause });
  });
  return found ? (CHECKED_AS[found.ext] ?? found.ext) : '';
}

function whyRefused(format: string, extension: string) {
  if (extension === 'txt') {
    return 'This file is not UTF-8 text. Save it with the encoding UTF-8 and try again.';
  }
  if (format === 'cfb') {
    return 'This document has a password or an old Office format. Save it as a plain DOCX or XLSX.';
  }
  return extension
    ? `This file is named .${extension}, but holds something else. ${TYPE_NOT_ALLOWED}`
    : TYPE_NOT_ALLOWED;
}

/** Judges a file by its content, and writes beside it the copy to serve. Fails with `Unusable`. */
export async function checkFile(path: string, name: string) {
  const extension = extensionOf(name);
  const format = await formatOf(path, extension);
  const kind = kindOfExtension(format);
  if (!kind) {
    throw new Unusable(whyRefused(format, extension));
  }
  const problem = sizeProblem(kind, (await stat(path)).size);
  if (problem) {
    throw new Unusable(problem);
  }
  return CHECKS[kind](path, format);
}
