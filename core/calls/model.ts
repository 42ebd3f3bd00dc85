import * as z from 'zod';
import { lineField } from '../fields';
import type { RecordingStatus } from '../recording/model';
import { TITLE_MAX } from './limits';

export const platformField = z.enum(['ios', 'android', 'pc']);
export type DevicePlatform = z.infer<typeof platformField>;

export const titleField = lineField(TITLE_MAX);

/** One connection to a call. A member of another organisation stands as a guest. */
export interface Seat {
  uid: string;
  standing: 'member' | 'guest' | 'recorder';
  platform: DevicePlatform;
  hasCamera: boolean;
  /** Counts the call's joins. Of two seats, the later one makes the offers. */
  order: number;
  /** The order in which people arrived, kept when one of them reloads or changes device. */
  rank: number;
}

/** By join id. */
export type Roster = Record<string, Seat>;

export interface Freeze {
  id: string;
  byId: string;
}

/** sessions/{id}, written only by the server. */
export interface Session<Time = number> {
  orgId: string;
  hostId: string;
  kind: 'call' | 'self';
  state: 'waiting' | 'live' | 'ended';
  title: string;
  roomName: string;
  /** When it was created, and then when it went live. */
  startedAt: Time;
  endedAt: Time | null;
  locked: boolean;
  roster: Roster;
  joinCount: number;
  /** The people on the roster now. */
  presentIds: string[];
  /** Everyone who has been on it. */
  attendeeIds: string[];
  /** Members who may enter without the code, and whose history lists the call. */
  memberIds: string[];
  barredIds: string[];
  /** Rises when the code and link change. */
  inviteVersion: number;
  /** Whose camera was picked for the large tile. */
  chosenId: string | null;
  /** Who shares a screen. */
  screenId: string | null;
  /** Who fills the large tile. */
  presenterId: string | null;
  freeze: Freeze | null;
  guestsAloneSince: Time | null;
  snapshotCount: number;
  recordingCount: number;
  /** Those that are running, being processed or have failed. */
  recordings: RecordingStatus[];
  /** Whether its keyframes, stills, signals and guest accounts are gone. */
  cleanedUp: boolean;
  /** Whether analytics has added it. Set back to false when one of its counts rises. */
  counted: boolean;
}

/** What a participant tells the others about their own devices. */
export interface MediaStatus {
  micOn: boolean;
  cameraOn: boolean;
  /** Tells one of their cameras from another: `back`, `front` or a short id. */
  camera: string;
  /** The camera is on but gives no picture, as when the app is in the background. */
  paused: boolean;
}

/** sessions/{id}/participants/{uid}: the only place that a name is copied to. */
export interface Participant<Time = number> {
  sessionId: string;
  userId: string | null;
  guestName: string | null;
  name: string;
  isGuest: boolean;
  platform: DevicePlatform;
  joinedAt: Time;
  leftAt: Time | null;
  status: MediaStatus;
}

export type EventType =
  | 'join'
  | 'leave'
  | 'freeze'
  | 'unfreeze'
  | 'snapshot'
  | 'record_start'
  | 'record_stop'
  | 'measure'
  | 'screen_share'
  | 'camera_switch'
  | 'presenter';

export type LeaveReason = 'left' | 'lost' | 'removed' | 'ended';

/** sessions/{id}/events/{id} */
export interface SessionEvent<Time = number> {
  sessionId: string;
  actorId: string;
  type: EventType;
  payload: Record<string, string | number | boolean>;
  at: Time;
}

/** sessions/{id}/stills/{freezeId} */
export interface StillDocument<Bytes, Time = number> {
  authorId: string;
  view: string;
  width: number;
  height: number;
  jpeg: Bytes;
  /** JSON: the pose of each live mark that was in sight, by its id. */
  poses: string;
  createdAt: Time;
}

export const sessionTitle = ({
  title,
  kind,
}: Pick<Session, 'title' | 'kind'>) =>
  title || (kind === 'self' ? 'Self-assistance' : 'Call');

/** Names what the large tile shows. A mark belongs to one view, and hides with it. */
export function viewId(
  session: Pick<Session, 'presenterId' | 'screenId'>,
  camera: string,
) {
  return `${session.presenterId}:${session.screenId ? 'screen' : camera}`;
}
