/**
 * Counts work instead of reading a clock, so that results never depend on the machine.
 * One unit is about the cost of reading one pixel by interpolation.
 */

let spent = 0;

export function spend(work: number) {
  spent += work | 0;
}

/** Returns a function that tells how much of `work` is left. */
export function allow(work: number) {
  const limit = spent + work;
  return () => limit - spent;
}

export type Allowance = ReturnType<typeof allow>;
