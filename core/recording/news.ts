import type { RecordingStatus } from './model';

export interface News {
  text: string;
  /** Something went wrong, or happened without being asked for. */
  alarming?: boolean;
}

function newsOf(
  before?: RecordingStatus,
  after?: RecordingStatus,
): News | null {
  if (before?.state === after?.state) {
    return null;
  }
  switch (after?.state) {
    case 'starting':
      return null;
    case 'on':
      return {
        text:
          before?.state === 'interrupted'
            ? 'Recording again'
            : 'Recording started',
      };
    case 'interrupted':
      return {
        text: 'The recording is missing part of the call.',
        alarming: true,
      };
    case 'processing':
      return after.endsAt === before?.endsAt
        ? {
            text: 'The recording reached its time limit and stopped.',
            alarming: true,
          }
        : { text: 'Recording stopped' };
    case 'failed':
      return {
        text: `The recording could not ${after.startedAt ? 'be saved' : 'start'}.`,
        alarming: true,
      };
    default:
      return {
        text:
          before?.state === 'starting'
            ? 'Nothing was recorded'
            : 'The recording is saved',
      };
  }
}

/** What to tell the people in a call when its recordings change. */
export function recordingNews(
  before: RecordingStatus[],
  after: RecordingStatus[],
) {
  const ids = new Set([...before, ...after].map(({ id }) => id));
  return [...ids].flatMap(id => {
    const same = (status: RecordingStatus) => status.id === id;
    return newsOf(before.find(same), after.find(same)) ?? [];
  });
}
