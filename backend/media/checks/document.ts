import { isUtf8 } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import {
  SERVED_TYPES,
  TYPE_NOT_ALLOWED,
  type ServedFormat,
} from '../../../core/media/formats';
import { CUT_OFF, Unusable, type Checked } from './checked';

export const isPlainText = (bytes: Buffer) =>
  isUtf8(bytes) && !bytes.includes(0);

function wholePdf(bytes: Buffer): ServedFormat {
  // A PDF can have several ends, one for each time it was saved. Only padding follows the last.
  const end = bytes.lastIndexOf('%%EOF');
  if (end < 0 || bytes.includes(' obj', end)) {
    throw new Unusable(CUT_OFF);
  }
  return 'pdf';
}

/** Reads only the list of contents, which is at an archive's end, and unpacks nothing. */
async function wholeOfficeFile(bytes: Buffer): Promise<ServedFormat> {
  const { unzipSync } = await import('fflate');
  const names: string[] = [];
  try {
    unzipSync(bytes, { filter: ({ name }) => names.push(name) < 0 });
  } catch (cause) {
    throw new Unusable(CUT_OFF, { cause });
  }
  const has = (part: RegExp) => names.some(name => part.test(name));
  if (has(/vbaProject\.bin$/i)) {
    throw new Unusable(
      'This document has macros. Save it as a plain DOCX or XLSX.',
    );
  }
  if (has(/^word\/document\d*\.xml$/)) {
    return 'docx';
  }
  if (has(/^xl\/workbook\.xml$/)) {
    return 'xlsx';
  }
  throw new Unusable(TYPE_NOT_ALLOWED);
}

/** A document is served as it came. */
export async function checkDocument(
  path: string,
  format: string,
): Promise<Checked> {
  const whole = format === 'pdf' ? wholePdf : wholeOfficeFile;
  const served = format === 'txt' ? format : await whole(await readFile(path));
  return { kind: 'document', mime: SERVED_TYPES[served], path };
}
