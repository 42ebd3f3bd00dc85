import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { NativeModules } from 'react-native';
import { applyPose, distance, picturePoint } from '../../core/marks/space';
import { LAMP } from '../../dev/scene/machine';
import { readGrey } from '../../src/platform/phone/frames/grey';
import { isUnreachable } from '../../src/utils/errors';
import { blobs } from '../support/media';
import { spotOf } from '../support/scene';
import { until } from '../support/until';
import { environment, tidyUp } from './harness/app';
import { PICTURE } from './native/frames';
import { phone } from './native/system';

const { cameras, createConnection, files, frames } = environment.device;

test('grey text of any length reads back at the full range', () =>
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 127 })), halves => {
      const text = String.fromCharCode(...halves);
      const { pixels } = readGrey({ width: text.length, height: 1, text });
      expect([...pixels]).toEqual(halves.map(half => 2 * half));
    }),
    { seed: 3 },
  ));

test('two stills of a moving camera are aligned, and painted one over the other', async () => {
  const camera = await cameras.open();
  let steps = 0;
  const tap = frames.tap({ onSize: jest.fn(), onPlacements: () => steps++ });
  tidyUp.push(tap.close, camera.close);
  await expect(tap.hold()).rejects.toThrow('There is no picture yet.');
  tap.watch(camera.track, true);

  async function takeFrom(x: number) {
    phone.aim = { ...phone.aim, x };
    steps = 0;
    await until(() => steps > 1);
    return {
      still: await (await tap.hold()).still(),
      lamp: picturePoint(...spotOf(LAMP, phone.aim, PICTURE)),
    };
  }
  const first = await takeFrom(800);
  const second = await takeFrom(830);
  const pose = await frames.align(second.still, first.still);
  expect(distance(applyPose(second.lamp, pose), first.lamp)).toBeLessThan(
    0.005,
  );

  const layers = [first, { ...second, pose }];
  await frames.paint({ ...PICTURE, layers, quality: 0.8 });
  const [below, above] = NativeModules.Frames.compose.mock.calls[0][2];
  expect(below.matrix).toEqual([360, 0, 0, 640, 0, 0]);
  const shift = (first.lamp.x - second.lamp.x) * PICTURE.width;
  expect(Math.abs(above.matrix[4] - shift)).toBeLessThan(2);
});

test('a file is sent under its grant, and a refusal is told from a broken transfer', async () => {
  const folder = `quarantine/${randomUUID()}/`;
  const uri = await files.keep(randomUUID(), new Uint8Array(5000));
  tidyUp.push(() => files.release(uri));
  const grant = await blobs().grantWrite(
    `${folder}file`,
    { mime: 'video/mp4', sizeBytes: 5000 },
    60_000,
  );

  const cancelled = new AbortController();
  const cutShort = files.send(uri, grant, {
    signal: cancelled.signal,
    onProgress: () => cancelled.abort(),
  });
  expect(await cutShort.catch(isUnreachable)).toBe(true);
  expect(await blobs().list(folder)).toEqual([]);

  await files.send(uri, grant, {});
  expect(await blobs().list(folder)).toMatchObject([{ sizeBytes: 5000 }]);
  await expect(files.send(uri, grant, {})).rejects.toThrow('(412)');
});

test('a closed connection refuses the steps that would crash Android, and its servers are left alone', async () => {
  const server = Object.freeze({ urls: ['stun:127.0.0.1:3478'] });
  const connection = createConnection([server]);
  connection.close();
  connection.close();
  await expect(connection.createOffer({ iceRestart: true })).rejects.toThrow(
    'closed',
  );
  await expect(
    connection.setRemoteDescription({ type: 'offer', sdp: '' }),
  ).rejects.toThrow('closed');
});
