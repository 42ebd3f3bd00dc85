import { createSerialQueue, pause } from './serial';

/** Joins single questions, asked at once or while an answer is awaited, into requests of at most `max`. */
export function batched<Question, Answer>(
  max: number,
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
    if (!open || open.questions.length === max) {
      open = newBatch();
    }
    const index = open.questions.push(question) - 1;
    return (await open.answers)[index];
  };
}
