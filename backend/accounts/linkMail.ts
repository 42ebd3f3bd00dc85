import { onTaskDispatched } from 'firebase-functions/tasks';
import type { AccountsApi } from '../../core/accounts/api';
import type { Received } from '../../core/api';
import { composeMail } from '../delivery/mail';
import type { Ports } from '../ports';
import type { Caller } from '../shared/caller';
import { hourly, limitRate } from '../shared/rateLimit';
import { ACCESS_LETTERS } from './letters';
import { drawLink, linkAddress, linkRef } from './links';
import { organisationName, userAt } from './users';

type LinkRequest = Received<AccountsApi['requestLink']>;

const LINKS_PER_ADDRESS = 5;
/** A whole factory may share one address. */
const LINKS_PER_NETWORK = 200;

/** Only queues the request, so that neither the answer nor its timing tells who is registered. */
export async function requestLink(request: LinkRequest, caller: Caller) {
  await limitRate(
    [
      hourly(`links-to:${request.email}`, LINKS_PER_ADDRESS),
      hourly(`links-from:${caller.network}`, LINKS_PER_NETWORK),
    ],
    'Too many links were asked for. Use the newest mail, or try again in an hour.',
  );
  const { getFunctions } = await import('firebase-admin/functions');
  await getFunctions().taskQueue<LinkRequest>('mailLink').enqueue(request);
}

export const mailLinkTask = (ports: Ports) =>
  onTaskDispatched<LinkRequest>(
    {
      retryConfig: { maxAttempts: 5, minBackoffSeconds: 10 },
      rateLimits: { maxConcurrentDispatches: 3 },
    },
    async ({ data: { email, purpose } }) => {
      const user = await userAt(email);
      if (user?.active) {
        const { token, linkId, link } = drawLink(purpose, user.id);
        await linkRef(linkId).create(link);
        const letter = ACCESS_LETTERS[purpose](
          linkAddress(ports.appUrl(), token),
          await organisationName(user.orgId),
        );
        await ports.mail().send(composeMail(email, letter));
      }
    },
  );
