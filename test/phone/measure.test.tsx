import { NativeModules, Platform } from 'react-native';
import { PLATE_ENDS } from '../../dev/scene/surfaces';
import { admin } from '../../dev/stack/admin';
import { storedIn } from '../support/calls';
import { newTeam } from '../support/people';
import { spotOf } from '../support/scene';
import { until } from '../support/until';
import {
  expectText,
  find,
  fireEvent,
  openApp,
  press,
  screen,
  waitFor,
} from './harness/app';
import { pressControl, STAGE, startCall } from './harness/call';
import { arkit } from './native/surfaces';
import { phone } from './native/system';
import { localTracks } from './native/tracks';

const { Frames, SurfacesIOS } = NativeModules;

const expectReading = (text: string) =>
  waitFor(() =>
    expect(screen.getByTestId('measure-reading')).toHaveTextContent(text),
  );

function tap(point: { x: number; y: number }) {
  const [x, y] = spotOf(point, phone.aim, STAGE);
  fireEvent(screen.getByTestId('measure-taps'), 'responderRelease', {
    nativeEvent: { locationX: x * STAGE.width, locationY: y * STAGE.height },
  });
}

let sessionId: string;

beforeEach(async () => {
  const { worker } = await newTeam();
  await openApp(worker);
  ({ sessionId } = await startCall(worker));
});

if (Platform.OS === 'android') {
  test('the tool is hidden without ARKit', async () => {
    await press(/^More/);
    await find('People');
    expect(screen.queryByRole('button', { name: 'Measure' })).toBeNull();
  });
} else {
  test('acceptance 11 (simulated surfaces): guidance, two taps, units, Save, and the camera’s return', async () => {
    phone.aim = { x: 1270, y: 300, span: 900, roll: 0.2 };
    arkit.tracking = 'starting';
    await pressControl('Measure');
    await expectReading('Move the phone slowly to find surfaces');
    expect(SurfacesIOS.start).toHaveBeenCalledWith(localTracks('video')[0].id);
    arkit.tracking = 'steady';
    await expectReading('Tap one end of the part');
    // A third tap in the same instant adds nothing.
    [...PLATE_ENDS, phone.aim].forEach(tap);
    await expectReading('30.0 cm');
    expect((await SurfacesIOS.observe()).pins).toHaveLength(2);

    arkit.tracking = 'tooFast';
    await expectReading('Move the phone more slowly');
    expect(screen.queryByTestId('mark-text')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
    arkit.tracking = 'steady';
    await press('in', 'radio');
    await expectReading('11.8 in');

    await press('Save');
    const saved = admin()
      .db.collection('media')
      .where('sessionId', '==', sessionId);
    const item = await until(async () => (await saved.get()).docs[0]?.data());
    expect(item).toMatchObject({ kind: 'photo', measurementMm: 300 });
    const painted = Frames.compose.mock.calls.flatMap(
      ([, , , figures]) => figures,
    );
    expect(painted.flatMap(({ lines }) => lines)).toContainEqual(
      expect.objectContaining({ text: '11.8 in' }),
    );
    const event = await until(async () =>
      (await storedIn(`sessions/${sessionId}/events`)).find(
        ({ type }) => type === 'measure',
      ),
    );
    expect(event.payload).toEqual({ measurementMm: 300 });

    await expectReading('Tap one end of the part');
    tap(phone.aim);
    await expectReading('Tap the other end');
    await press('Redo');
    await expectReading('Tap one end of the part');
    arkit.failed = true;
    await expectText('Measuring has stopped. Try again.');
    arkit.failed = false;
    await waitFor(() => expect(SurfacesIOS.stop).toHaveBeenCalledTimes(1));

    await pressControl('Measure');
    await expectReading('Tap one end of the part');
    PLATE_ENDS.forEach(tap);
    await expectReading('11.8 in');
    await press('Switch camera');
    await waitFor(() => expect(SurfacesIOS.stop).toHaveBeenCalledTimes(2));
    await until(() => !screen.queryByTestId('mark-stroke'));
    await pressControl('Measure');
    await expectText('To measure, show your back camera in the large view.');
  });
}
