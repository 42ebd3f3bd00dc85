import { AppRegistry, NativeModules, Platform } from 'react-native';
import { Path } from 'react-native-svg';
import { pause } from '../../core/serial';
import { LAMP } from '../../dev/scene/machine';
import { saveFrozenView } from '../../src/services/marks/stills';
import { stored, storedIn } from '../support/calls';
import { newTeam } from '../support/people';
import { spotOf } from '../support/scene';
import { until } from '../support/until';
import {
  expectText,
  find,
  openApp,
  press,
  screen,
  waitFor,
} from './harness/app';
import {
  drag,
  joinAsPeer,
  leaveCall,
  pressControl,
  STAGE,
  startCall,
  touch,
} from './harness/call';
import { PICTURE } from './native/frames';
import { phone } from './native/system';
import { localTracks, streams } from './native/tracks';
import { connections } from './native/webrtc';

const { InCallManager, RNHapticFeedback } = NativeModules;
const onAndroid = Platform.OS === 'android';

const lampSpot = () => spotOf(LAMP, phone.aim, STAGE);

function pixelsFromTipToLamp() {
  const { d } = screen.getByTestId('mark-arrow').findAllByType(Path)[0].props;
  const [x, y] = d.split('M')[1].split(' ').slice(-2).map(Number);
  const [u, v] = lampSpot();
  return Math.hypot(x - u * STAGE.width, y - v * STAGE.height);
}

const expectMarks = (count: number) =>
  waitFor(() =>
    expect(screen.queryAllByTestId(/^mark-(stroke|arrow)/).length).toBe(count),
  );

test('a worker draws, the mark stays on its part, and a freeze comes and goes', async () => {
  const { worker, expert } = await newTeam();
  await openApp(worker);
  const call = await startCall(worker);
  const peer = await joinAsPeer(expert, call);
  await peer.connected();
  const sending = [...connections.values()]
    .flatMap(({ transceivers }) => transceivers)
    .find(({ sentTrackId }) => sentTrackId === localTracks('video')[0].id);
  expect(sending).toMatchObject({
    direction: 'sendrecv',
    sender: {
      rtpParameters: { encodings: [{ maxBitrate: expect.any(Number) }] },
    },
  });

  await press('Arrow');
  touch('Down', [0.2, 0.2]);
  touch('Move', lampSpot());
  await screen.findByTestId('held-frame');
  touch('Up', lampSpot());
  await until(() => !screen.queryByTestId('held-frame'));
  for (const kind of ['ink', 'keyframe']) {
    await until(() => peer.heard.some(message => message.kind === kind));
  }

  for (let step = 0; step < 10; step++) {
    phone.aim = { ...phone.aim, x: phone.aim.x + 9, y: phone.aim.y - 6 };
    await pause(50);
  }
  await waitFor(() => expect(pixelsFromTipToLamp()).toBeLessThan(3));

  await press('Freeze');
  await expectText('Frozen');
  expect(RNHapticFeedback.trigger).toHaveBeenCalled();
  const stills = `sessions/${call.sessionId}/stills`;
  const still = await until(async () => (await storedIn(stills))[0]);
  expect(still).toMatchObject(PICTURE);
  // As when Firestore sends it again after a cut.
  await expect(
    saveFrozenView(
      { ...call, uid: worker.id },
      { ...still, still, sightings: {} },
    ),
  ).resolves.toBeUndefined();
  drag([0.6, 0.8], [0.8, 0.6]);
  await expectMarks(2);
  await press('Unfreeze');
  await expectMarks(1);
  await press('Undo');
  await expectMarks(0);

  await leaveCall();
  await find('New call');
  expect(screen.queryByText('No calls yet — start one')).toBeNull();
  await until(
    () => connections.size + streams.size + localTracks().length === 0,
  );
});

test('sharing the link from another app pauses the video and keeps the voice', async () => {
  const { worker } = await newTeam();
  await openApp(worker);
  const { sessionId, token } = await startCall(worker);
  const status = async () =>
    (await stored(`sessions/${sessionId}/participants/${worker.id}`)).status;
  expect(InCallManager.start).toHaveBeenCalledWith('video', true, '');

  await press('Invite');
  await press('Share link');
  const share = onAndroid
    ? NativeModules.ShareModule.share
    : NativeModules.ActionSheetManager.showShareActionSheetWithOptions;
  expect(share.mock.calls[0][0].message).toContain(`/join/${token}`);

  phone.setAppState('background');
  await until(async () => (await status()).paused);
  expect(localTracks('audio')[0].enabled).toBe(true);
  expect(localTracks('video')[0].enabled).toBe(!onAndroid);
  phone.setAppState('active');
  await until(async () => !(await status()).paused);
  expect(localTracks('video')[0].enabled).toBe(true);
  await press('Close');

  if (onAndroid) {
    const { CallServiceAndroid, HeadlessJsTaskSupport } = NativeModules;
    const ended = HeadlessJsTaskSupport.notifyTaskFinished;
    expect(CallServiceAndroid.start).toHaveBeenCalledTimes(2);
    AppRegistry.startHeadlessTask(7, 'OngoingCall', {});
    await find('Freeze');
    expect(ended).not.toHaveBeenCalled();
    await leaveCall();
    await waitFor(() => expect(ended).toHaveBeenCalledWith(7));
  } else {
    await pressControl('Torch');
    await waitFor(() =>
      expect(InCallManager.setFlashOn).toHaveBeenCalledWith(true, 1),
    );
    await leaveCall();
  }
  expect(InCallManager.stop).toHaveBeenCalledTimes(1);
});
