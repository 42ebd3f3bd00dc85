import * as z from 'zod';
import { takes } from '../api';
import { idField } from '../fields';
import { manualForm } from './model';

export const manualsApi = {
  /** Saves nothing if someone else has saved or deleted the manual since `revision`. A new manual starts from 0. */
  save: takes(manualForm).gives<{ saved: boolean }>(),
  /** Makes a draft with a step for each snapshot of a finished call. */
  fromCall: takes(z.object({ id: idField, sessionId: idField })).gives(),
  remove: takes(z.object({ id: idField })).gives(),
};
export type ManualsApi = typeof manualsApi;
