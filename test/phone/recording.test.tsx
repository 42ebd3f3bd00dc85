import { randomUUID } from 'node:crypto';
import { FlatList } from 'react-native';
import { recordItem } from '../../backend/media/items';
import { admin } from '../../dev/stack/admin';
import { MediaGrid } from '../../src/components/MediaGrid/MediaGrid';
import { stored, storedIn } from '../support/calls';
import { newTeam } from '../support/people';
import { until } from '../support/until';
import {
  act,
  expectText,
  find,
  fireEvent,
  openApp,
  openTab,
  press,
  screen,
  waitFor,
} from './harness/app';
import { drag, layOutPicture, pressControl, STAGE } from './harness/call';
import { seeks } from './native/files';
import { connections } from './native/webrtc';

test('self-assistance checks the connection, shows its recording and ends on Finish', async () => {
  const { worker } = await newTeam();
  await openApp(worker);
  await press(/Self-assistance/);
  await expectText('Server reached');
  await press('Start');
  await layOutPicture();
  await find('Record');
  expect(screen.getByLabelText('Microphone level')).toBeTruthy();
  await pressControl('Check connection');
  await expectText('Server reached');
  await press('Close');

  // No media leaves this phone, so the test speaks for the recorder.
  const { docs } = await admin()
    .db.collection('sessions')
    .where('hostId', '==', worker.id)
    .get();
  const [{ ref }] = docs;
  const startedAt = Date.now() - 67_000;
  await ref.update({
    recordings: [
      {
        id: randomUUID(),
        ownerId: worker.id,
        state: 'on',
        startedAt,
        endsAt: startedAt + 300_000,
        missingIds: [worker.id],
      },
    ],
  });
  await expectText(/^REC 01:/);
  await expectText('Recording stops in 4 min');
  await expectText(`Not recording ${worker.displayName}`);
  await find('Stop recording');

  await press('Finish');
  await press('Finish now');
  await expectText('1 video');
  await expectText('Processing');
  await find('Share to chat');
  await waitFor(() => expect(connections.size).toBe(0));
  const [status] = (await stored(ref.path)).recordings;
  await ref.update({ recordings: [{ ...status, state: 'failed' }] });
  await expectText('Not recorded');
  await press('Done');
  await find('New call');
});

test('a video jumps to a point and takes a mark there', async () => {
  const { worker, orgId } = await newTeam();
  const id = randomUUID();
  const video = {
    id,
    orgId,
    ownerId: worker.id,
    kind: 'video',
    origin: 'recording',
    name: 'Gearbox.mp4',
    mime: 'video/mp4',
    width: 360,
    height: 640,
    durationMs: 90_000,
  };
  const { db } = admin();
  await db.runTransaction(async transaction =>
    recordItem(transaction, video, { sizeBytes: 1, hasThumbnail: false }),
  );
  await db
    .doc(`media/${id}/timeline/call`)
    .set({ moments: [{ kind: 'freeze', atMs: 42_000, text: null }] });

  await openApp(worker);
  await openTab('Gallery');
  const grid = await waitFor(() => screen.UNSAFE_getByType(MediaGrid));
  const layout = { nativeEvent: { layout: STAGE } };
  act(() => grid.findByType(FlatList).props.onLayout(layout));
  await press(/Gearbox/);
  await layOutPicture();
  await screen.findByTestId('player');
  await press('00:42 Freeze');
  expect(seeks).toHaveBeenLastCalledWith(42, 0);
  expect(screen.getByTestId('player').props.paused).toBe(true);

  await press('Draw');
  drag([0.2, 0.2], [0.6, 0.6]);
  const mark = await until(
    async () => (await storedIn(`media/${id}/marks`))[0],
  );
  expect(mark).toMatchObject({ atMs: 42_000, authorId: worker.id });
  await press('Done');
  await find('00:42 Marks');
  fireEvent(screen.getByLabelText('Position'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(seeks).toHaveBeenLastCalledWith(47, 0);
});
