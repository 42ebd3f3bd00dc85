import { MARK_COLORS } from '../../core/marks/model';
import { HALO_COLOR } from '../../core/marks/shapes';
import { currentStack } from '../../dev/stack/stack';
import { workersOf } from '../../dev/stack/workers';
import { button, glimpse } from '../support/browser/app';
import { leaveCall, pressControl } from '../support/browser/call';
import { drag } from '../support/browser/marks';
import {
  colorAt,
  findColor,
  isNear,
  readCode,
  readFrames,
  sinceStart,
  type Frame,
} from '../support/recording/film';
import { expect, test } from '../support/recording/fixtures';
import {
  finishedVideo,
  letCameraRun,
  pickCyan,
  recBadge,
  startRecording,
  whenStored,
} from '../support/recording/steps';

const SCREEN_COLOR = '#8040C0';
const SEGMENT_MS = 3000;
/** The share of an upright frame's height that a wide picture fills. */
const BAND = (9 / 16) ** 2;

const inBand = (x: number, y: number) => [x, 0.5 + (y - 0.5) * BAND];
const PLACES = {
  phone: undefined,
  'turned phone': (x: number, y: number) => inBand(1 - y, x),
  webcam: inBand,
};

function nameOf(frame: Frame, startedAt: number) {
  for (const [name, place] of Object.entries(PLACES)) {
    const code = readCode(frame, place);
    if (code && Math.abs(sinceStart(code, startedAt) - frame.atMs) < 10_000) {
      const marked =
        name === 'phone' && findColor(frame, MARK_COLORS.Cyan).count > 100;
      return marked ? 'marked phone' : name;
    }
  }
  if (isNear(colorAt(frame, 0.5, 0.5), SCREEN_COLOR)) {
    return 'screen';
  }
  return isNear(colorAt(frame, 0.5, 0.1), HALO_COLOR, 12)
    ? 'notice'
    : 'unknown';
}

function offerScreen(color: string) {
  navigator.mediaDevices.getDisplayMedia = async () => {
    const canvas = Object.assign(document.createElement('canvas'), {
      width: 640,
      height: 360,
    });
    const context = canvas.getContext('2d');
    const track = new window.MediaStreamTrackGenerator({ kind: 'video' });
    const writer = track.writable.getWriter();
    context.fillStyle = color;
    context.fillRect(0, 0, canvas.width, canvas.height);
    const timer = setInterval(() => {
      const frame = new window.VideoFrame(canvas, {
        timestamp: performance.now() * 1000,
      });
      writer.write(frame).catch(() => {
        frame.close();
        clearInterval(timer);
      });
    }, 200);
    return new MediaStream([track]);
  };
}

test('recording: it follows the large tile, survives a killed recorder and its starter leaving, and ends with the call', async ({
  call,
  plan,
  folder,
}) => {
  test.slow();
  const { worker, expert, sessionId } = call;
  plan({ segmentMs: SEGMENT_MS });
  await pickCyan(expert);
  await drag(expert, [0.4, 0.5], [0.6, 0.5]);
  const { id, startedAt } = await startRecording(expert, sessionId);
  const recording = `recordings/${id}`;
  const capturedUntil = ({ doneUntil, waiting }) =>
    Math.max(doneUntil, ...waiting.map(({ to }) => to));
  const turnPhone = (degrees: number) =>
    worker.evaluate(`window.cameraRotation = ${degrees}`);
  async function show(
    change: Promise<unknown>,
    sender = worker,
    settled = _ => true,
  ) {
    await change;
    await whenStored(`sessions/${sessionId}`, settled);
    await letCameraRun(sender);
  }

  await letCameraRun(worker);
  await show(pressControl(worker, 'Switch camera'));
  await show(pressControl(worker, 'Switch camera'));
  await show(turnPhone(90));
  await pressControl(worker, 'Turn camera off');
  await expect(expert.getByText(/camera is off/)).toBeVisible();
  await turnPhone(0);
  await show(pressControl(worker, 'Turn camera on'));
  await expert.evaluate(offerScreen, SCREEN_COLOR);
  await show(
    pressControl(expert, 'Share screen'),
    expert,
    ({ screenId }) => screenId,
  );
  await show(
    pressControl(expert, 'Stop sharing'),
    worker,
    ({ screenId }) => !screenId,
  );
  await button(expert, 'People').click();
  await show(
    button(expert, /^Show Rafael/).click(),
    expert,
    ({ chosenId }) => chosenId,
  );
  await expert.keyboard.press('Escape');

  const shownAt = Date.now();
  await whenStored(recording, state => capturedUntil(state) > shownAt);
  await letCameraRun(expert);
  const told = glimpse(worker, 'Recording interrupted');
  const killedMs = Date.now() - startedAt;
  workersOf(currentStack(), 'recordLeg').forEach(pid =>
    process.kill(pid, 'SIGKILL'),
  );
  await told;
  await expect(recBadge(worker)).toBeVisible({ timeout: 60_000 });

  await leaveCall(expert);
  const leftMs = Date.now() - startedAt;
  await button(expert, /Rejoin/).click();
  await expect(expert.getByText('This call is being recorded.')).toBeVisible();
  await expert.close();
  await letCameraRun(worker);
  await Promise.all([glimpse(worker, 'Processing'), leaveCall(worker)]);
  const { file, item } = await finishedVideo(id, folder);
  await expect(worker.getByText('Processing')).toBeHidden();

  const frames = await readFrames(file, frame => ({
    name: nameOf(frame, startedAt),
  }));
  const story = frames
    .map(({ name }) => name)
    .filter((name, index, all) => name !== all[index - 1]);
  const wanted = [
    'marked phone',
    'phone',
    'marked phone',
    'turned phone',
    'notice',
    'marked phone',
    'screen',
    'webcam',
    'notice',
    'marked phone',
  ];
  // A view may show for a moment before the tracker has found its mark.
  const untold = story.reduce(
    (rest, name) => (name === rest[0] ? rest.slice(1) : rest),
    wanted,
  );
  expect(untold, story.join()).toEqual([]);
  const gap = frames.find(
    ({ name, atMs }) => name === 'notice' && atMs > shownAt - startedAt,
  );
  expect(killedMs - gap.atMs).toBeLessThan(2 * SEGMENT_MS);
  expect(item.durationMs).toBeGreaterThan(leftMs);
});
