export const PERIODS = [7, 30, 90] as const;
export type Period = (typeof PERIODS)[number];

export const NO_COUNTS = {
  calls: 0,
  callMs: 0,
  guests: 0,
  snapshots: 0,
  recordings: 0,
  completions: 0,
};
export type Counts = typeof NO_COUNTS;
export const MEASURES = Object.keys(NO_COUNTS) as (keyof Counts)[];

/**
 * organisations/{id}/days/{day}: one day in UTC, written only by the server.
 * It is kept by the hour, so that each admin sees the days of their own time zone.
 */
export interface RollUp {
  /** Such as 2027-01-31. */
  day: string;
  hours: Record<string, Partial<Counts>>;
}

/** Which roll-up, and which hour in it, a moment belongs to. */
export function slotOf(time: number) {
  const [day, clock] = new Date(time).toISOString().split('T');
  return { day, hour: clock.slice(0, 2) };
}

export function addCounts(total: Partial<Counts>, more: Partial<Counts>) {
  for (const measure of MEASURES) {
    if (more[measure]) {
      total[measure] = (total[measure] ?? 0) + more[measure];
    }
  }
}
