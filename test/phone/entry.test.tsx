import { cleanupAsync, render } from '@testing-library/react-native/pure';
import { Linking, Platform } from 'react-native';
import { inviteLink } from '../../core/calls/invite';
import { PASSWORD } from '../../dev/logins';
import { phonePersistence } from '../../src/platform/phone/persistence';
import { createRoot } from '../../src/platform/phone/start';
import { openOperatorProject } from '../../src/services/firebase';
import { createCall, stored } from '../support/calls';
import { newTeam, signedIn } from '../support/people';
import { until } from '../support/until';
import {
  environment,
  expectText,
  fill,
  find,
  openApp,
  press,
  screen,
  signOut,
  waitFor,
} from './harness/app';
import {
  joinAsPeer,
  joinFromLobby,
  leaveCall,
  pressControl,
  startCall,
} from './harness/call';
import { modules, phone } from './native/system';
import { localTracks, streams } from './native/tracks';

test('a release without its settings names them on screen', async () => {
  const Root = createRoot(() =>
    openOperatorProject(
      { APP_URL: 'http://help.plant.test', FIREBASE_PROJECT_ID: 'plant' },
      phonePersistence,
    ),
  );
  render(<Root />);
  await expectText(
    /APP_URL must be an https:\/\/ address; FIREBASE_API_KEY is missing/,
  );
});

test('a member signs in, is remembered on the phone, and signs out', async () => {
  const { worker } = await newTeam();
  const storedKeys = modules.RNAsyncStorage.legacy_getAllKeys;
  await openApp();
  await fill('Email', worker.email);
  await fill('Password', 'not the password');
  await press('Sign in');
  await expectText('The email address or password is wrong.');

  await fill('Password', PASSWORD);
  await press('Sign in');
  await expectText('No calls yet — start one');
  expect(await storedKeys()).toContainEqual(expect.stringMatching('authUser'));

  phone.setOnline(false);
  await expectText(/^You are offline/);
  phone.setOnline(true);
  await until(() => !screen.queryByText(/^You are offline/));

  await signOut();
  await find('Sign in');
  await until(async () => (await storedKeys()).length === 0);
});

test('a guest opens a link, gives a name and sees the host’s camera', async () => {
  const { worker } = await newTeam();
  const call = await createCall(await signedIn(worker));
  const host = await joinAsPeer(worker, call, 'android');
  await openApp();
  await fill('Join with code', '000 000 001');
  await press('Join');
  await expectText('Code not valid');

  phone.openLink(inviteLink(environment.appUrl, call.token));
  await fill('Your name', 'Vera Gomez');
  await press('Continue');
  await joinFromLobby();
  await host.connected();
  await find('Freeze');
  // The large picture and one's own thumbnail each have a stream that holds a track.
  const shown = screen.getAllByTestId('video').map(({ props }) => props);
  expect(shown.map(({ zOrder }) => zOrder)).toEqual([0, 1]);
  expect(shown.map(view => streams.get(view.streamURL).size)).toEqual([1, 1]);
  expect(screen.queryByRole('button', { name: 'Invite' })).toBeNull();

  if (Platform.OS === 'android') {
    phone.pressBack();
    await press('Stay');
  }
  await leaveCall();
  await expectText('You left the call.');
  await until(() => streams.size === 0);
});

test('a link opens the app again, also if its process had lived on', async () => {
  const { token } = await createCall(await signedIn((await newTeam()).worker));
  await openApp();
  await find('Sign in');
  await cleanupAsync();

  Linking.getInitialURL.mockResolvedValueOnce(
    inviteLink(environment.appUrl, token),
  );
  await openApp();
  await expectText('Join as a guest');
});

test('an invite link asks before it leaves a running call', async () => {
  const { worker, expert } = await newTeam();
  const { token } = await createCall(await signedIn(expert));
  const link = inviteLink(environment.appUrl, token);
  await openApp(worker);
  const { sessionId } = await startCall(worker);
  const state = async () => (await stored(`sessions/${sessionId}`)).state;

  phone.openLink(link);
  await press('Back to my call');
  await find('Freeze');
  expect(await state()).toBe('live');

  phone.openLink(link);
  await press('Leave and open');
  await screen.findByTestId('preview');
  await until(async () => (await state()) === 'ended');
});

test('a refused camera is explained, and opens after a visit to the settings', async () => {
  phone.refused = ['CAMERA'];
  await openApp((await newTeam()).worker);
  await press('New call');
  await expectText(/may not use your camera/);
  await find('Join with audio only');

  await press('Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  phone.setAppState('background');
  phone.refused = [];
  phone.setAppState('active');
  expect(await screen.findByTestId('video')).toHaveProp('mirror', false);

  await press('Switch camera');
  await waitFor(() =>
    expect(screen.getByTestId('video')).toHaveProp('mirror', true),
  );
  expect(localTracks('video')).toHaveLength(1);
  await press('Back');
  await until(() => localTracks().length === 0);
});

test('with the camera refused, a call is joined with audio only', async () => {
  phone.refused = ['CAMERA'];
  await openApp((await newTeam()).worker);
  await press('New call');
  await joinFromLobby();
  await find('Mute');
  expect(localTracks()).toMatchObject([{ kind: 'audio', enabled: true }]);

  await pressControl('Turn camera on');
  await expectText(/may not use your camera/);
  await find('Settings');
});
