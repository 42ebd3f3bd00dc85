import { callsApi } from '../../core/calls/api';
import type { Ports } from '../ports';
import { serve, type Domain } from '../shared/domain';
import { entryHandlers } from './entry';
import { hostHandlers } from './host';
import { sweepCalls } from './sweep';
import { viewHandlers } from './view';

export const callsDomain = (ports: Ports): Domain => ({
  functions: {
    calls: serve(
      callsApi,
      { ...entryHandlers, ...hostHandlers, ...viewHandlers },
      ports,
    ),
  },
  sweep: sweepCalls,
});
