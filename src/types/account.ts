import type { User } from '../../core/accounts/model';
import type { WithId } from '../../core/fields';

export type Member = WithId<User> & { orgName: string };

export interface Guest {
  id: string;
  name: string;
  sessionId: string;
}

export type Account =
  | { status: 'starting' }
  | { status: 'signedOut'; reason?: string }
  | { status: 'guest'; guest: Guest }
  | { status: 'member'; member: Member };
