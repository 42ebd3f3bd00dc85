import { deletionApi } from '../../core/deletion/api';
import type { Ports } from '../ports';
import { serve, type Domain } from '../shared/domain';
import { eraseUserTask, resumeStalled } from './queue';
import { deletionHandlers } from './requests';

export const deletionDomain = (ports: Ports): Domain => ({
  functions: {
    deletion: serve(deletionApi, deletionHandlers, ports),
    eraseUser: eraseUserTask(ports),
  },
  sweep: resumeStalled,
});
