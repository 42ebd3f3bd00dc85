import type { Allowance } from '../shared/rateLimit';

/** Whatever makes us send a mail or a text is counted by the hour. */
export const hourly = (key: string, limit: number): Allowance => ({
  key,
  limit,
  windowMs: 60 * 60_000,
});
