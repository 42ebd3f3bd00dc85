import * as z from 'zod';
import { takes } from '../api';
import { idField } from '../fields';
import type { DeletionReview } from './model';

const aboutUser = takes(z.object({ userId: idField }));

export const deletionApi = {
  /** For a deactivated member, who can no longer ask. */
  open: aboutUser.gives(),
  /** By the requester, or by an admin for a deactivated member. */
  withdraw: aboutUser.gives(),
  review: aboutUser.gives<DeletionReview>(),
  /** Starts the work. The request says when it is done. */
  complete: aboutUser.gives(),
};
export type DeletionApi = typeof deletionApi;
