import { manualsApi } from '../../core/manuals/api';
import type { Ports } from '../ports';
import { serve, type Domain } from '../shared/domain';
import { manualHandlers } from './handlers';

export const manualsDomain = (ports: Ports): Domain => ({
  functions: {
    // A save may copy many videos.
    manuals: serve(manualsApi, manualHandlers, ports, { timeoutSeconds: 300 }),
  },
});
