import { format } from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import { signOut } from 'firebase/auth';
import { terminate } from 'firebase/firestore';
import { Platform } from 'react-native';
import { admin } from '../../../dev/stack/admin';
import { endListening } from '../native/requests';
import { resetPhone } from '../native/system';
import { environment, tidyUp } from './app';

configure({ asyncUtilTimeout: 25_000 });

const problems: string[] = [];

beforeAll(() => {
  expect(Platform.OS).toBe(global.PLATFORM);
  console.error = (...parts) => problems.push(format(...parts).slice(0, 1500));
});

beforeEach(() => {
  // Real listeners and timers update the screen, outside any act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  resetPhone();
});

afterEach(async () => {
  await cleanupAsync();
  await Promise.all(tidyUp.splice(0).map(step => step()));
  await signOut(environment.firebase.auth);
  await AsyncStorage.clear();
  jest.clearAllMocks();
  expect([...new Set(problems.splice(0))]).toEqual([]);
});

afterAll(async () => {
  await Promise.all([
    terminate(environment.firebase.db),
    admin().db.terminate(),
  ]);
  await endListening();
});
