// Files to and from the store, streamed between the disk and the network.
import {
  copyFile,
  exists,
  stopUpload,
  uploadFiles,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { Grant } from '../../../../core/media/model';
import type { Transfer } from '../../../types/files';
import { Problem } from '../../../utils/errors';
import { checkStoreStatus, transferBroken } from '../../../utils/transfer';
import { pathOf } from './paths';

type Send = (path: string, grant: Grant, transfer: Transfer) => Promise<void>;

async function finished(
  request: ReturnType<typeof BlobUtil.fetch>,
  signal?: AbortSignal,
) {
  signal?.addEventListener('abort', () => request.cancel());
  const response = await request.catch(cause => {
    throw transferBroken(cause);
  });
  checkStoreStatus(response.info().status);
}

export async function fetchTo(
  path: string,
  { url, headers }: Grant,
  { onProgress, signal }: Transfer,
) {
  if (url.startsWith('file:')) {
    return copyFile(pathOf(url), path);
  }
  if (signal?.aborted) {
    throw transferBroken();
  }
  const request = BlobUtil.config({ path, followRedirect: false }).fetch(
    'GET',
    url,
    headers,
  );
  if (onProgress) {
    request.progress(
      (received, total) => total > 0 && onProgress(received / total),
    );
  }
  return finished(request, signal);
}

const sendOnAndroid: Send = (
  path,
  { url, headers },
  { onProgress, signal },
) => {
  const request = BlobUtil.fetch('PUT', url, headers, BlobUtil.wrap(path));
  request.uploadProgress((sent, total) => onProgress?.(sent / total));
  return finished(request, signal);
};

/** Here react-native-blob-util streams only a chunked body, which lacks the length that a grant signs. */
const sendOnIos: Send = async (
  filepath,
  { url, headers },
  { onProgress, signal },
) => {
  const { jobId, promise } = uploadFiles({
    toUrl: url,
    method: 'PUT',
    headers,
    binaryStreamOnly: true,
    files: [{ filepath, filename: 'file', filetype: headers['content-type'] }],
    progress(event) {
      // Each job hears the progress of all.
      if (event.jobId === jobId) {
        onProgress?.(event.totalBytesSent / event.totalBytesExpectedToSend);
      }
    },
  });
  signal?.addEventListener('abort', () => stopUpload(jobId));
  // A refusal rejects with its result, and a broken transfer resolves with no status.
  const result = await promise.catch(cause => {
    if (!cause.result) {
      throw transferBroken(cause);
    }
    return cause.result;
  });
  checkStoreStatus(result.statusCode ?? 0);
};

export const sendFile: Send = async (path, grant, transfer) => {
  if (!(await exists(path))) {
    throw new Problem('This file is no longer on the phone. Choose it again.');
  }
  if (transfer.signal?.aborted) {
    throw transferBroken();
  }
  const send = Platform.OS === 'ios' ? sendOnIos : sendOnAndroid;
  await send(path, grant, transfer);
};
