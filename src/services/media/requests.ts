import type { MediaApi } from '../../../core/media/api';
import { serverDomain } from '../server';

export const askMedia = serverDomain<MediaApi>('media');
