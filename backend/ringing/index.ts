import { ringingApi } from '../../core/ringing/api';
import type { Ports } from '../ports';
import { serve, type Domain } from '../shared/domain';
import { guestHandlers } from './guests';
import { ringHandlers, sweepRings } from './rings';

export const ringingDomain = (ports: Ports): Domain => ({
  functions: {
    ringing: serve(ringingApi, { ...ringHandlers, ...guestHandlers }, ports),
  },
  sweep: () => sweepRings(ports),
});
