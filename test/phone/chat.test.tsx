import { Linking } from 'react-native';
import { eraseFromChat } from '../../backend/chat/erase';
import { addConversation } from '../../dev/sample/conversations';
import { endSignIn } from '../../src/services/account/session';
import { newTeam } from '../support/people';
import { until } from '../support/until';
import {
  act,
  expectText,
  fill,
  find,
  fireEvent,
  openApp,
  press,
  screen,
} from './harness/app';
import { pressControl, startCall } from './harness/call';
import { modules as keychain } from './native/keychain';
import { modules, phone } from './native/system';

const heldKeys = keychain.RNKeychainManager.getAllGenericPasswordServices;

async function storedOnPhone() {
  const storage = modules.RNAsyncStorage;
  return JSON.stringify(
    await storage.legacy_multiGet(await storage.legacy_getAllKeys()),
  );
}

async function send(text: string) {
  await fill('Message', text);
  await press('Send');
  await expectText('Sent');
}

test('a conversation is read and answered, with its key only in the keychain', async () => {
  const { orgId, worker, expert } = await newTeam();
  const advice = 'Order the impeller at www.parts.test';
  await addConversation(orgId, [worker, expert], {
    lines: [{ from: expert, text: advice }],
  });
  await openApp(worker);
  await press(/Chat/, 'tab');
  await press('New conversation');
  await press('Remote expert');

  Linking.openURL.mockResolvedValueOnce(true);
  await press('www.parts.test', 'link');
  expect(Linking.openURL).toHaveBeenCalledWith('https://www.parts.test');
  fireEvent(await find('www.parts.test', 'link'), 'longPress');
  expect(modules.RNCClipboard.setString).toHaveBeenCalledWith(advice);

  phone.setOnline(false);
  await expectText('You are offline. Sending needs a connection.');
  expect(screen.getByLabelText('Message')).toBeDisabled();
  phone.setOnline(true);
  await find('Attach');
  await send('The impeller is ordered');

  const [service] = await heldKeys();
  const { password: key } =
    await keychain.RNKeychainManager.getGenericPasswordForOptions({ service });
  expect(await storedOnPhone()).toContain('/thread');
  expect(await storedOnPhone()).not.toContain(key);
  expect(await storedOnPhone()).not.toContain('impeller');

  await eraseFromChat(expert.id);
  await expectText('This message was deleted');
  await expectText(/^This account was deleted/);
  expect(screen.queryByText(/Rafael Eze|Order the impeller/)).toBeNull();

  await act(endSignIn);
  await until(async () => (await heldKeys()).length === 0);
});

test('a call has its chat in a sheet', async () => {
  const { worker } = await newTeam();
  await openApp(worker);
  await startCall(worker);
  await pressControl('Chat');
  await send('Serial 2000-0025');
  await press('Close');
  await until(() => !screen.queryByText('Serial 2000-0025'));
});
