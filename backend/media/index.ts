import { mediaApi } from '../../core/media/api';
import type { Ports } from '../ports';
import { serve, type Domain } from '../shared/domain';
import { checkUploadTask } from './checkUpload';
import { intakeHandlers } from './intake';
import { libraryHandlers } from './library';
import { sweepUploads } from './uploads';

export const mediaDomain = (ports: Ports): Domain => ({
  functions: {
    media: serve(mediaApi, { ...intakeHandlers, ...libraryHandlers }, ports),
    checkUpload: checkUploadTask(ports),
  },
  sweep: async () => sweepUploads(ports.blobs()),
});
