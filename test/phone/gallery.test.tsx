import { Buffer } from 'node:buffer';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { render } from '@testing-library/react-native/pure';
import { NativeModules, Platform } from 'react-native';
import { GRANT_MARGIN_MS } from '../../core/media/limits';
import { docxOf, pdfOf } from '../../dev/sample/documents';
import { addFile } from '../../dev/sample/items';
import { addManual } from '../../dev/sample/manuals';
import { newTeam } from '../support/people';
import { until } from '../support/until';
import {
  environment,
  expectText,
  fill,
  find,
  fireEvent,
  openApp,
  openTab,
  press,
  screen,
  waitFor,
  within,
  signOut,
} from './harness/app';
import {
  drag,
  layOutPicture,
  leaveCall,
  pressControl,
  STAGE,
  startCall,
} from './harness/call';
import {
  audioSessionEnded,
  documents,
  filesOnPhone,
  halfWay,
  openedOutside,
  seeks,
  willPickDocument,
  willPickPhoto,
} from './native/files';

async function openGallery() {
  await openTab('Gallery');
  fireEvent(await screen.findByTestId('media-grid'), 'layout', {
    nativeEvent: { layout: STAGE },
  });
}

test('a snapshot is tagged, found in its session, annotated, and gone from the phone after a sign-out', async () => {
  const { worker } = await newTeam();
  await openApp(worker);
  await startCall(worker);
  await press('Snapshot');
  await press(/Add tags/);
  await fill('Add a tag', '#Pump');
  await press('Save tags');
  await leaveCall();

  await press(/^Today/);
  await expectText(/took a snapshot/);
  await press(/^Snapshot: Call .*, pump$/);
  await press('Annotate image');
  await find('Pen');
  await layOutPicture();
  const { uri } = (await screen.findByTestId('photo')).props.source;
  drag([0.2, 0.2], [0.7, 0.6]);
  await press('Save copy');
  await screen.findByLabelText('Search by tag');
  const [, , [layer], figures] = NativeModules.Frames.compose.mock.lastCall;
  expect(layer.jpeg).toBe(readFileSync(fileURLToPath(uri), 'base64'));
  expect(figures).toHaveLength(2);

  await openGallery();
  await fill('Search by tag', 'pu');
  await find(/^Annotated photo: .*, pump$/);
  await until(() => !screen.queryByLabelText('Uploads'));

  await signOut();
  await until(async () => (await filesOnPhone()).length === 0);
});

test('documents are picked, shown, handed to other apps and saved', async () => {
  const { worker } = await newTeam();
  const pdf = pdfOf(['Torque']);
  await addFile(worker, docxOf(['Lock out']), { name: 'Work permit #2.docx' });
  await openApp(worker);
  await openGallery();

  await willPickPhoto('IMG_0001.HEIC', Buffer.alloc(0));
  await press('Upload');
  await press(/^Photos and videos/);
  await expectText('This file is empty.');

  await willPickDocument('Мотор 100%.pdf', pdf);
  await press('Upload');
  await press(/^Documents/);
  await press('Document: Мотор 100%.pdf');
  const { source, trustAllCerts } = (await screen.findByTestId('pdf')).props;
  expect([readFileSync(fileURLToPath(source.uri)), trustAllCerts]).toEqual([
    pdf,
    false,
  ]);
  await press('Back');

  await press(/^Document: Work permit/);
  halfWay.mockImplementationOnce(signal => once(signal, 'abort'));
  await press('Save to this device');
  await expectText(/^50% of/);
  await press('Cancel the download');
  await find('Save to this device');
  expect((await filesOnPhone()).join()).not.toContain('.docx');

  await press('Open');
  await waitFor(() =>
    expect(openedOutside.mock.lastCall[0]).toMatch(/\/Work permit #2\.docx$/),
  );
  await press('Save to this device');
  await waitFor(() =>
    expect(documents.saveDocuments.mock.lastCall[0].sourceUris[0]).toMatch(
      /^file:.*\/Work%20permit%20%232\.docx$/,
    ),
  );
});

test('a video has its sound in a call, and closing it leaves the call’s sound on', async () => {
  const { admin } = await newTeam();
  const video = await addFile(admin, Buffer.from('film'), {
    name: 'Belt.mp4',
    durationMs: 9000,
  });
  await addManual(admin, 'Belt change', [['Watch this.', video]]);
  await openApp(admin);
  await startCall(admin);
  await pressControl('Manuals');
  await press(/^Belt change/);
  await layOutPicture(within(await screen.findByTestId('step-media')));
  expect((await screen.findByTestId('player')).props.muted).toBe(false);

  await press('Close');
  await waitFor(() => expect(screen.queryByTestId('player')).toBeNull());
  expect(audioSessionEnded).not.toHaveBeenCalled();
  await leaveCall();
  expect(audioSessionEnded).toHaveBeenCalledTimes(
    Platform.OS === 'ios' ? 1 : 0,
  );
});

test('the player takes a new grant before its own lapses, and keeps its position', async () => {
  const { PlayerView } = environment.device.viewers;
  const grantOf = (secret: string, lifeMs: number) => ({
    url: `https://store.test/film?for=${secret}`,
    headers: { secret },
    expiresAt: Date.now() + lifeMs,
  });
  let renew: (grant: object) => void;
  const grant = jest
    .fn()
    .mockResolvedValueOnce(grantOf('first', GRANT_MARGIN_MS / 2))
    .mockReturnValueOnce(new Promise(resolve => (renew = resolve)));
  render(
    <PlayerView grant={grant} onPosition={jest.fn()} onWaiting={jest.fn()} />,
  );

  const player = await screen.findByTestId('player');
  expect(player.props.source.headers).toEqual({ secret: 'first' });
  fireEvent(player, 'load');
  fireEvent(player, 'progress', { currentTime: 840 });

  renew(grantOf('second', Infinity));
  await waitFor(() =>
    expect(player.props.source.headers).toEqual({ secret: 'second' }),
  );
  fireEvent(player, 'progress', { currentTime: 0 });
  fireEvent(player, 'load');
  expect(seeks).toHaveBeenLastCalledWith(840, 0);
});
