import { format } from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native/pure';
import { signOut } from 'firebase/auth';
import { terminate } from 'firebase/firestore';
import { Platform } from 'react-native';
import { admin } from '../../../dev/stack/admin';
import { reconnectNow } from '../../../src/services/network';
import { resetPhone } from '../native/system';
import { environment, tidyUp } from './app';

configure({ asyncUtilTimeout: 25_000 });

const problems: string[] = [];

// The emulator now and then garbles a gRPC stream, and the library then waits a minute:
// https://github.com/firebase/firebase-tools/issues/8654
const GARBLED_STREAM = /Received message larger than max[^]*maximum backoff/;

function noteProblem(...parts: unknown[]) {
  problems.push(format(...parts).slice(0, 1500));
  if (GARBLED_STREAM.test(problems.slice(-2).join())) {
    problems.splice(-2);
    void reconnectNow();
  }
}

beforeAll(() => {
  expect(Platform.OS).toBe(global.PLATFORM);
  console.error = noteProblem;
});

beforeEach(() => {
  // Real listeners and timers update the screen, outside any act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  resetPhone();
});

afterEach(async () => {
  cleanup();
  await Promise.all(tidyUp.splice(0).map(step => step()));
  await signOut(environment.firebase.auth);
  await AsyncStorage.clear();
  jest.clearAllMocks();
  expect([...new Set(problems.splice(0))]).toEqual([]);
});

afterAll(() =>
  Promise.all([terminate(environment.firebase.db), admin().db.terminate()]),
);
