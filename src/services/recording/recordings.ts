import type { RecordingApi, RecordingKey } from '../../../core/recording/api';
import { changeTags } from '../media/items';
import { serverDomain } from '../server';

export const askRecording = serverDomain<RecordingApi>('recording');

/** The video may become ready while its tags are being typed. */
export async function tagRecording(key: RecordingKey, tags: string[]) {
  const { unfinished } = await askRecording('tag', { ...key, tags });
  if (!unfinished) {
    await changeTags(key.recordingId, [], tags);
  }
}
