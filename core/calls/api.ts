import * as z from 'zod';
import { nameField } from '../accounts/model';
import { takes } from '../api';
import { idField, type WithId } from '../fields';
import { MAX_MARKS } from '../marks/limits';
import type { IceServer } from '../peer/rtc';
import { inviteKeyField, tokenField } from './invite';
import { MAX_PEOPLE, SIGNAL_MAX } from './limits';
import {
  platformField,
  titleField,
  type Participant,
  type Roster,
  type Session,
} from './model';

/** What the Lobby shows to someone who may enter. */
export interface CallPreview {
  sessionId: string;
  kind: Session['kind'];
  title: string;
  /** The others who are in the call. */
  people: WithId<Participant>[];
  isHost: boolean;
  /** With these, a join can bring its offers along. */
  roster: Roster;
  iceServers: IceServer[];
  isRecorded: boolean;
}

export interface Admission {
  session: Session;
  iceServers: IceServer[];
  serverTime: number;
}

const inSession = z.object({ sessionId: idField });
const withPass = inSession.extend({ token: tokenField.optional() });

export const callsApi = {
  create: takes(z.object({ kind: z.enum(['call', 'self']) })).gives<{
    sessionId: string;
  }>(),
  /** Swaps a code or a link for the session and the token that opens it. */
  find: takes(inviteKeyField).gives<{
    sessionId: string;
    token: string;
    title: string;
  }>(),
  admitGuest: takes(z.object({ token: tokenField, name: nameField })).gives<{
    customToken: string;
  }>(),
  preview: takes(withPass).gives<CallPreview>(),
  join: takes(
    withPass.extend({
      joinId: z.uuid(),
      platform: platformField,
      hasCamera: z.boolean(),
      status: z.object({
        micOn: z.boolean(),
        cameraOn: z.boolean(),
        camera: idField,
        paused: z.boolean(),
      }),
      title: titleField.optional(),
      signals: z
        .array(z.object({ to: z.uuid(), body: z.string().max(SIGNAL_MAX) }))
        .max(MAX_PEOPLE)
        .default([]),
    }),
  ).gives<Admission>(),
  leave: takes(inSession.extend({ joinId: z.uuid() })).gives(),
  end: takes(inSession).gives(),
  lock: takes(inSession.extend({ locked: z.boolean() })).gives(),
  remove: takes(inSession.extend({ uid: idField })).gives(),
  present: takes(inSession.extend({ uid: idField })).gives(),
  shareScreen: takes(inSession.extend({ active: z.boolean() })).gives(),
  freeze: takes(inSession.extend({ freezeId: idField })).gives<{
    won: boolean;
  }>(),
  unfreeze: takes(inSession.extend({ freezeId: idField })).gives(),
  erase: takes(
    inSession.extend({ markIds: z.array(idField).min(1).max(MAX_MARKS) }),
  ).gives(),
};
export type CallsApi = typeof callsApi;
