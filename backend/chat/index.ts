import { chatApi } from '../../core/chat/api';
import type { Ports } from '../ports';
import { serve, type Domain } from '../shared/domain';
import { keyHandlers } from './keys';
import { membershipHandlers } from './membership';
import { previewHandlers, sweepPreviews } from './previews';

export const chatDomain = (ports: Ports): Domain => ({
  functions: {
    chat: serve(
      chatApi,
      { ...membershipHandlers, ...keyHandlers, ...previewHandlers },
      ports,
    ),
  },
  sweep: sweepPreviews,
});
