import { queries } from '../../core/analytics/queries';
import type { Domain } from '../shared/domain';
import { progressActivity, sessionActivity } from './activity';
import { rollUp } from './rollUp';

export const analyticsDomain = (): Domain => ({
  functions: {},
  async sweep() {
    await rollUp(queries.uncountedSessions(), sessionActivity);
    await rollUp(queries.uncountedProgress(), progressActivity);
  },
});
