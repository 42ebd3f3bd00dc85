import * as z from 'zod';
import { emailField } from '../accounts/model';
import { takes } from '../api';
import { idField } from '../fields';
import { phoneField } from './model';

const ofCall = z.object({ sessionId: idField });
const toMember = ofCall.extend({ uid: idField });

export const ringingApi = {
  ring: takes(toMember).gives(),
  /** Stops a ring. If it had run its time, the link is mailed. */
  hangUp: takes(toMember).gives<{ missed: boolean }>(),
  answer: takes(
    ofCall.extend({ answer: z.enum(['accepted', 'declined', 'dismissed']) }),
  ).gives(),

  channels: takes(z.object({})).gives<{ sms: boolean }>(),
  mailGuest: takes(ofCall.extend({ email: emailField })).gives(),
  textGuest: takes(ofCall.extend({ phone: phoneField })).gives(),
};
export type RingingApi = typeof ringingApi;
