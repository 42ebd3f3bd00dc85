import { onSchedule } from 'firebase-functions/scheduler';
import { accountsDomain } from './accounts';
import { analyticsDomain } from './analytics';
import { callsDomain } from './calls';
import { chatDomain } from './chat';
import { deletionDomain } from './deletion';
import { manualsDomain } from './manuals';
import { mediaDomain } from './media';
import type { Ports } from './ports';
import { recordingDomain } from './recording';
import { ringingDomain } from './ringing';
import type { Domain } from './shared/domain';
import { logFailure } from './shared/errors';

const DOMAINS: ((ports: Ports) => Domain)[] = [
  callsDomain,
  chatDomain,
  mediaDomain,
  accountsDomain,
  ringingDomain,
  recordingDomain,
  manualsDomain,
  analyticsDomain,
  deletionDomain,
];

/** Every Cloud Function by its name, and the sweep that the schedule runs. */
export function mountDomains(ports: Ports) {
  const domains = DOMAINS.map(create => create(ports));
  const sweep = async () => {
    await Promise.all(
      domains.map(domain =>
        domain.sweep?.().catch(logFailure('A sweep failed')),
      ),
    );
  };
  const functions: Domain['functions'] = Object.assign(
    {
      sweep: onSchedule(
        { schedule: 'every 1 minutes', timeoutSeconds: 300 },
        sweep,
      ),
    },
    ...domains.map(domain => domain.functions),
  );
  return { functions, sweep };
}
