import * as z from 'zod';
import { takes } from '../api';
import { idField } from '../fields';
import { GROUP_MAX, KEYS_AT_ONCE } from './limits';
import { groupForm } from './model';

export const GROUP_FULL = `A group holds up to ${GROUP_MAX} people.`;

const inConversation = z.object({ conversationId: idField });
const peopleField = z
  .array(idField)
  .min(1, 'Choose at least one person')
  .max(GROUP_MAX - 1, GROUP_FULL);

type Started = { conversationId: string };

export const chatApi = {
  /** Two people have one direct conversation, whoever starts it. */
  startDirect: takes(z.object({ uid: idField })).gives<Started>(),
  /** Asking again with the same `requestId` gives the same group. */
  startGroup: takes(
    groupForm.extend({ requestId: z.uuid(), uids: peopleField }),
  ).gives<Started>(),
  add: takes(inConversation.extend({ uids: peopleField })).gives(),
  rename: takes(inConversation.extend(groupForm.shape)).gives(),
  leave: takes(inConversation).gives(),
  /** Base64 keys, by conversation. Those that the caller may not read are left out. */
  keys: takes(
    z.object({ conversationIds: z.array(idField).min(1).max(KEYS_AT_ONCE) }),
  ).gives<Record<string, string | undefined>>(),
  /** Opens a private file to the conversation. A message's `mediaId` alone opens nothing. */
  attach: takes(inConversation.extend({ mediaId: idField })).gives(),
  /** Copies the newest message onto its conversation, for everyone's list. */
  announce: takes(inConversation).gives(),
};
export type ChatApi = typeof chatApi;
