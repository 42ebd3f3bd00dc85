import { environment } from './environment';

/** Memory that belongs to one sign-in, so that the next person finds none of it. */
export function perUser<T>(create: () => T) {
  const kept = new WeakMap<object, T>();
  return () => {
    const user = environment().firebase.auth.currentUser ?? {};
    const value = kept.get(user) ?? create();
    kept.set(user, value);
    return value;
  };
}
