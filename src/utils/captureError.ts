export type CaptureProblem = 'refused' | 'missing' | 'busy';

/** Why a camera or microphone would not open. */
export class CaptureError extends Error {
  constructor(readonly problem: CaptureProblem) {
    super(`The input is ${problem}.`);
  }
}

export function explainProblem(
  input: 'camera' | 'microphone',
  problem: CaptureProblem,
) {
  const purpose = input === 'camera' ? 'see the machine' : 'hear you';
  return {
    refused: `Overshoulder may not use your ${input}. Allow it in Settings so that others can ${purpose}.`,
    missing: `No ${input} was found. Connect one so that others can ${purpose}.`,
    busy: `Your ${input} is in use by another app. Close that app and try again.`,
  }[problem];
}
