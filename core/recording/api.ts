import * as z from 'zod';
import { takes } from '../api';
import { idField } from '../fields';
import { MAX_MARKS } from '../marks/limits';
import { tagsField } from '../media/tags';

const inSession = z.object({ sessionId: idField });
const oneRecording = inSession.extend({ recordingId: idField });
export type RecordingKey = z.infer<typeof oneRecording>;

export const recordingApi = {
  /** Gives the call's running recording, which someone else may have started a moment before. */
  start: takes(inSession).gives<{ recordingId: string }>(),
  stop: takes(oneRecording).gives(),
  /** `unfinished` is false if it came too late: the media item then takes the tags. */
  tag: takes(oneRecording.extend({ tags: tagsField })).gives<{
    unfinished: boolean;
  }>(),
  /** Deletes the snapshots and recordings of one's own self-assistance, finished or not. */
  discard: takes(inSession).gives(),
  /** Deletes marks on a video, whoever drew them. */
  eraseMarks: takes(
    z.object({
      mediaId: idField,
      markIds: z.array(idField).min(1).max(MAX_MARKS),
    }),
  ).gives(),
};
export type RecordingApi = typeof recordingApi;
