import { getDocFromServer } from 'firebase/firestore';
import type { ManualsApi } from '../../../core/manuals/api';
import { SAVE_SECONDS } from '../../../core/manuals/limits';
import type { Manual, ManualForm } from '../../../core/manuals/model';
import { dataOf, docAt } from '../documents';
import { serverDomain } from '../server';

const ask = serverDomain<ManualsApi>('manuals', SAVE_SECONDS * 1000);

/** Gives false if another admin got there first. */
export const saveManual = async (form: ManualForm) =>
  (await ask('save', form)).saved;

export const draftFromCall = (id: string, sessionId: string) =>
  ask('fromCall', { id, sessionId });

export const deleteManual = (id: string) => ask('remove', { id });

export async function fetchManual(id: string) {
  const snapshot = await getDocFromServer(docAt(`manuals/${id}`));
  return snapshot.exists() ? dataOf<Manual>(snapshot) : null;
}
