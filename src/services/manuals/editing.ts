import { getDocFromServer } from 'firebase/firestore';
import type { ManualsApi } from '../../../core/manuals/api';
import { SAVE_SECONDS } from '../../../core/manuals/limits';
import type { Manual, ManualForm } from '../../../core/manuals/model';
import { answeredInTime } from '../../utils/transfer';
import { awaitDocument, dataOf, docAt } from '../documents';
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

/** While a listener has the manual open, a plain read gives what that last heard, which may be older. */
export const fetchChangedManual = (id: string, knownRevision: number) =>
  answeredInTime(
    awaitDocument<Manual>(
      `manuals/${id}`,
      manual => manual?.revision !== knownRevision,
    ),
  );
