import { files } from '../../src/platform/browser/files';
import { createDeviceStore } from '../deviceStore/store';

export const deviceStore = createDeviceStore(async (uri, type) =>
  URL.createObjectURL(
    new Blob([(await files.readBytes(uri)) as BlobPart], { type }),
  ),
);
