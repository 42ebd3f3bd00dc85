import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native/pure';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { PASSWORD } from '../../../dev/logins';
import { emulatedEnvironment } from '../../../dev/phone/environment';
import { currentStack } from '../../../dev/stack/stack';
import { createRoot } from '../../../src/platform/phone/start';

export {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native/pure';

export const environment = emulatedEnvironment(currentStack());
const App = createRoot(() => environment);

/** Steps to run when the test is over. */
export const tidyUp: (() => unknown)[] = [];

/** Starts the whole app, signed in as this member and on the Calls tab, or else as it was left. */
export async function openApp(as?: { email: string }) {
  if (as) {
    const { auth } = environment.firebase;
    await signInWithEmailAndPassword(auth, as.email, PASSWORD);
  }
  render(<App />);
  if (as) {
    await find('New call');
  }
}

/** Waits for an enabled control. Of several, the last lies on top. */
export const find = (name: string | RegExp, role = 'button') =>
  waitFor(() => {
    const found = screen.queryAllByRole(role, { name, disabled: false }).pop();
    if (!found) {
      throw new Error(`There is no enabled ${role} named ${name}.`);
    }
    return found;
  });

export const press = async (name: string | RegExp, role?: string) =>
  fireEvent.press(await find(name, role));

export const openTab = (name: string) => press(new RegExp(`^${name}`), 'tab');

export const fill = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const expectText = async (text: string | RegExp) =>
  expect(await screen.findAllByText(text)).not.toHaveLength(0);

export async function signOut() {
  await openTab('Profile');
  await press('Sign out');
  await expectText('Sign out?');
  await press('Sign out');
}
