import { httpsCallable } from 'firebase/functions';
import type { Api, ReplyOf, Sent } from '../../core/api';
import { ANSWER_LIMIT_MS } from '../utils/transfer';
import { environment } from './environment';

/** A typed way to ask one domain's Cloud Function for an action. */
export const serverDomain =
  <A extends Api>(name: string, timeout = ANSWER_LIMIT_MS) =>
  async <Name extends keyof A>(action: Name, input: Sent<A[Name]>) => {
    const ask = httpsCallable(environment().firebase.functions, name, {
      timeout,
    });
    // The library would send a missing field as null, so JSON drops those first.
    const reply = await ask(JSON.parse(JSON.stringify({ action, input })));
    return reply.data as ReplyOf<A[Name]>;
  };
