import type { User } from '../../../core/accounts/model';
import { watchDocument } from '../documents';
import { copiedTable } from './copied';

/** Messages hold only ids, so a changed or deleted name shows everywhere at once. */
export const myNames = copiedTable<string>('chat/names');

export function watchName(uid: string) {
  const names = myNames();
  return watchDocument<User>(
    `users/${uid}`,
    user => names.update({ [uid]: user?.displayName }),
    error => console.warn('A name could not be refreshed.', error),
  );
}
