// The app's own copy of recent data, since Firestore's cache ends with the process.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { environment } from './environment';

const PREFIX = 'copy/';

const owner = () => environment().firebase.auth.currentUser?.uid;
const keyFor = (name: string) => `${PREFIX}${owner()}/${name}`;

// A copy only saves waiting, so the app carries on without one.
const warn = (error: unknown) =>
  console.warn('The offline copy is not available.', error);

export async function readCopy<T>(name: string): Promise<T | null> {
  try {
    return JSON.parse((await AsyncStorage.getItem(keyFor(name))) ?? 'null');
  } catch (error) {
    warn(error);
    return null;
  }
}

export function saveCopy(name: string, value: unknown) {
  if (owner()) {
    AsyncStorage.setItem(keyFor(name), JSON.stringify(value)).catch(warn);
  }
}

/** Passes each of this user's copies through a JSON reviver. */
export async function reviseCopies(
  revive: (key: string, value: unknown) => unknown,
) {
  const keys = await AsyncStorage.getAllKeys();
  for (const key of keys.filter(each => each.startsWith(keyFor('')))) {
    const text = (await AsyncStorage.getItem(key)) ?? 'null';
    const revised = JSON.stringify(JSON.parse(text, revive));
    if (revised !== text) {
      await AsyncStorage.setItem(key, revised);
    }
  }
}

export const clearCopies = () =>
  AsyncStorage.getAllKeys()
    .then(keys =>
      AsyncStorage.removeMany(keys.filter(key => key.startsWith(PREFIX))),
    )
    .catch(warn);
