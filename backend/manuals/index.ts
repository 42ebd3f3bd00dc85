import { manualsApi } from '../../core/manuals/api';
import { SAVE_SECONDS } from '../../core/manuals/limits';
import type { Ports } from '../ports';
import { serve, type Domain } from '../shared/domain';
import { manualHandlers } from './handlers';

export const manualsDomain = (ports: Ports): Domain => ({
  functions: {
    manuals: serve(manualsApi, manualHandlers, ports, {
      timeoutSeconds: SAVE_SECONDS,
    }),
  },
});
