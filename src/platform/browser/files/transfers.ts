import type { Grant } from '../../../../core/media/model';
import type { Transfer } from '../../../types/files';
import { checkStoreStatus } from '../../../utils/transfer';

// Unlike fetch, XMLHttpRequest tells how far it has come.
async function askStore(
  { url, headers }: Grant,
  { onProgress, signal }: Transfer,
  body?: Blob,
): Promise<Blob> {
  signal?.throwIfAborted();
  const request = new XMLHttpRequest();
  await new Promise(ended => {
    request.open(body ? 'PUT' : 'GET', url);
    request.responseType = 'blob';
    Object.entries(headers).forEach(header =>
      request.setRequestHeader(...header),
    );
    (body ? request.upload : request).onprogress = ({ loaded, total }) =>
      total > 0 && onProgress?.(loaded / total);
    request.onloadend = ended;
    signal?.addEventListener('abort', () => request.abort());
    request.send(body);
  });
  checkStoreStatus(request.status);
  return request.response;
}

export const fetchBlob = (grant: Grant, transfer: Transfer) =>
  askStore(grant, transfer);

export async function sendBlob(blob: Blob, grant: Grant, transfer: Transfer) {
  await askStore(grant, transfer, blob);
}
