import type { Drawing } from '../marks/model';

/**
 * An entry of `Session.recordings`. It leaves the list in the transaction that creates
 * the media item with the same id. Times are the server's, in milliseconds.
 */
export interface RecordingStatus {
  id: string;
  ownerId: string;
  state: 'starting' | 'on' | 'interrupted' | 'processing' | 'failed';
  /** When media first arrived, which is the video's time zero. */
  startedAt: number | null;
  /** When it reaches its limit, or when it was stopped. */
  endsAt: number | null;
  /** People whose media does not reach the recorder. */
  missingIds: string[];
}

interface WithRecordings {
  state: string;
  recordings: RecordingStatus[];
}

export const unfinishedRecordings = ({ recordings }: WithRecordings) =>
  recordings.filter(({ state }) => state !== 'failed');

/** A call has at most one. */
export const runningRecording = (session: WithRecordings) =>
  session.state === 'ended'
    ? undefined
    : unfinishedRecordings(session).find(({ state }) => state !== 'processing');

/** Something that happened in the call, at its place in the video. */
export interface CallMoment {
  kind: 'snapshot' | 'freeze' | 'note';
  atMs: number;
  text: string | null;
  /** Of a note. */
  authorId?: string;
}

/** timeline/call under a recording's media item. */
export interface Timeline {
  moments: CallMoment[];
  /** Whose notes it holds, so that a deletion finds it. */
  authorIds: string[];
}

/** marks/{id} under a video's media item. The video itself is never changed. */
export type VideoMark<Time = number> = Omit<Drawing, 'id'> & {
  authorId: string;
  atMs: number;
  createdAt: Time;
};
