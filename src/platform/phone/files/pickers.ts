import { CachesDirectoryPath, stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { pause } from '../../../../core/serial';
import { DISMISSAL_MS, modals } from '../../../services/modals';
import type { Files, LocalFile } from '../../../types/files';
import { Problem } from '../../../utils/errors';
import { addressOf, pathOf } from './paths';

interface Choice {
  uri?: string;
  name?: string | null;
  type?: string | null;
}

export function unlessCancelled(error: unknown) {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
}

async function fromLibrary(multiple: boolean): Promise<Choice[]> {
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launchImageLibrary({
    mediaType: 'mixed',
    selectionLimit: multiple ? 0 : 1,
    // The server converts, so the phone need not.
    assetRepresentationMode: 'current',
  });
  if (errorCode) {
    throw new Problem(
      errorCode === 'permission'
        ? 'Allow access to your photos in Settings.'
        : 'Your photos could not be opened.',
      { cause: errorMessage },
    );
  }
  return assets.map(({ uri, fileName, type }) => ({
    uri,
    name: fileName,
    type,
  }));
}

const fromDocuments = (allowMultiSelection: boolean): Promise<Choice[]> =>
  pick({
    allowMultiSelection,
    type: [types.pdf, types.docx, types.xlsx, types.plainText],
  }).catch(unlessCancelled);

/** The app deletes a picked file once it is sent, so it must be a copy. Android may only lend the original. */
async function ownCopy(uri: string) {
  if (Platform.OS === 'ios' || uri.startsWith(addressOf(CachesDirectoryPath))) {
    return uri;
  }
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Problem('This file is empty or cannot be read.', {
      cause: copy.copyError,
    });
  }
  return copy.localUri;
}

async function adopt({ uri = '', name, type }: Choice): Promise<LocalFile> {
  const own = await ownCopy(uri);
  const { size } = await stat(pathOf(own));
  return {
    uri: own,
    name: name || 'Untitled',
    mime: type ?? '',
    sizeBytes: size,
  };
}

export const pickFiles: Files['pick'] = async (source, multiple) => {
  const choose = source === 'library' ? fromLibrary : fromDocuments;
  const choices = await choose(multiple);
  // iOS answers while the picker is still leaving, when the sheet under it cannot close yet.
  if (modals.open > 0) {
    await pause(DISMISSAL_MS);
  }
  return Promise.all(choices.map(adopt));
};
