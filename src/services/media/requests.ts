import type { MediaApi } from '../../../core/media/api';
import { MAX_BATCH } from '../../../core/media/limits';
import { createSerialQueue, pause } from '../../../core/serial';
import { serverDomain } from '../server';

export const askMedia = serverDomain<MediaApi>('media');

/** Joins single questions, asked at once or while an answer is awaited, into one request. */
export function batched<Question, Answer>(
  ask: (questions: Question[]) => Promise<Answer[]>,
) {
  const inTurn = createSerialQueue();
  let open: { questions: Question[]; answers: Promise<Answer[]> } | undefined;

  function newBatch() {
    const questions: Question[] = [];
    const answers = inTurn(async () => {
      await pause(0);
      if (open?.questions === questions) {
        open = undefined;
      }
      return ask(questions);
    });
    return { questions, answers };
  }

  return async (question: Question) => {
    if (!open || open.questions.length === MAX_BATCH) {
      open = newBatch();
    }
    const index = open.questions.push(question) - 1;
    return (await open.answers)[index];
  };
}
