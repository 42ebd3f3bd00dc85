import { accountsApi } from '../../core/accounts/api';
import type { Ports } from '../ports';
import { serve, type Domain } from '../shared/domain';
import { adminHandlers } from './admin';
import { mailLinkTask, requestLink } from './linkMail';
import { linkHandlers } from './redeem';

export const accountsDomain = (ports: Ports): Domain => ({
  functions: {
    accounts: serve(
      accountsApi,
      { requestLink, ...linkHandlers, ...adminHandlers },
      ports,
    ),
    mailLink: mailLinkTask(ports),
  },
});
