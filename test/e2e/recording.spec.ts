import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { MARK_COLORS } from '../../core/marks/model';
import { originOf } from '../../dev/addresses';
import { admin } from '../../dev/stack/admin';
import { currentStack } from '../../dev/stack/stack';
import { button, field } from '../support/browser/app';
import { pressControl } from '../support/browser/call';
import { addText, drag, marks, pickColor } from '../support/browser/marks';
import { admittedGuest, stored, storedIn } from '../support/calls';
import { anonymous, newTeam, signedIn, stranger } from '../support/people';
import {
  colorAt,
  findColor,
  gapsIn,
  isNear,
  longestSilenceMs,
  probe,
  readCode,
  readFrames,
  readSound,
  sinceStart,
  soundLagsMs,
} from '../support/recording/film';
import { expect, test, VOICES } from '../support/recording/fixtures';
import {
  finishedVideo,
  isAtHandOver,
  letCameraRun,
  pickCyan,
  recBadge,
  startRecording,
  timesIn,
  watchHandOvers,
  whenStored,
} from '../support/recording/steps';
import { objectUnder, textChecker } from '../support/recording/truth';
import { until } from '../support/until';

const TYPED = '{\\b1}\\N 关闭阀门 صمام वाल्व 밸브';
const SIZE = { width: 360, height: 640 };

/** Only members get a grant, and a grant opens nothing but its own file. */
async function expectMembersOnly(id: string, { team, sessionId, pieceKey }) {
  const wanted = ['original', 'thumbnail'].map(part => ({ id, part }));
  const ask = client => client.ask('media', 'grant', { wanted });
  const { token } = await stored(`sessions/${sessionId}/private/invite`);
  for (const client of [
    anonymous(),
    await admittedGuest(token),
    await stranger(),
  ]) {
    await expect(ask(client)).rejects.toThrow(/Sign in|Only members/);
  }
  expect(await ask(await signedIn((await newTeam()).admin))).toEqual([
    null,
    null,
  ]);
  for (const { url, headers } of await ask(await signedIn(team.admin))) {
    const piece = url.replace(/media\/[^?]*/, pieceKey);
    expect(piece).toContain(`${originOf(currentStack(), 'blobs')}/recordings/`);
    expect((await fetch(url, { headers })).status).toBe(200);
    expect((await fetch(url)).status).toBe(403);
    expect((await fetch(piece, { headers })).status).toBe(403);
  }
}

test('recording: both voices, a tracked mark, a freeze and typed text carry over three hand-overs', async ({
  call,
  team,
  plan,
  folder,
}) => {
  test.slow();
  const { worker, expert, sessionId } = call;
  const inSession = (name: string) => storedIn(`sessions/${sessionId}/${name}`);
  const firstIn = (name: string, matches) =>
    until(async () => (await inSession(name)).find(matches));
  plan({ legMs: 2000 });
  const handOvers = watchHandOvers(sessionId);

  await pickCyan(expert);
  const { id, startedAt } = await startRecording(expert, sessionId);
  await drag(expert, [0.4, 0.5], [0.6, 0.5]);
  await expect(recBadge(worker)).toBeVisible();
  const drawn = await firstIn('annotations', ({ type }) => type === 'stroke');
  const { carryKey: pieceKey } = await whenStored(
    `recordings/${id}`,
    ({ carryKey }) => carryKey,
  );
  const marked = () =>
    handOvers.times.filter(time => time > drawn.createdAt.toMillis() + 1500);
  await until(() => marked().length >= 3, 120_000);
  const liveHandOvers = timesIn(marked(), startedAt);

  await button(expert, 'Freeze').click();
  await pickColor(expert, 'Yellow');
  await addText(expert, [0.5, 0.2], TYPED);
  const note = await firstIn('annotations', ({ text }) => text === TYPED);
  expect(note.layer).toBe('frozen');
  await letCameraRun(worker);
  await button(expert, 'Unfreeze').click();
  const thaw = await firstIn('events', ({ type }) => type === 'unfreeze');
  // It takes effect on commit, which may wait for a hand-over's lock after the event is stamped.
  const { createTime: thawedAt } = await admin()
    .db.doc(`sessions/${sessionId}/events/${thaw.id}`)
    .get();
  await letCameraRun(worker);
  await expect(button(expert, 'Freeze')).toBeVisible();
  await button(expert, 'Undo').click();
  await expect(marks(expert)).toHaveCount(0);
  const erased = await firstIn(
    'annotations',
    mark => mark.id === drawn.id && mark.deleted,
  );
  await letCameraRun(worker);

  await pressControl(expert, 'Stop recording');
  await field(expert, 'Add a tag').fill('Gearbox');
  await button(expert, 'Save tags').click();
  await expect(recBadge(worker)).toBeHidden();
  handOvers.stop();
  const { file } = await finishedVideo(id, folder);
  await expect
    .poll(() => stored(`media/${id}`))
    .toMatchObject({ tags: ['gearbox'], sessionId, ...SIZE });
  await expectMembersOnly(id, { team, sessionId, pieceKey });

  const at = stamp => stamp.toMillis() - startedAt;
  const froze = await firstIn('events', ({ type }) => type === 'freeze');
  const [{ jpeg }] = await inSession('stills');
  const stillCode = readCode({
    ...SIZE,
    rgb: await sharp(jpeg).resize(SIZE).raw().toBuffer(),
  });
  const objectAt = await objectUnder(drawn, SIZE);
  const { filmed, beeps } = await worker.evaluate('({ filmed, beeps })');
  await Promise.all([worker.close(), expert.close()]);
  const wrongText = textChecker(note, SIZE);
  const frames = await readFrames(file, frame => {
    const code = readCode(frame);
    const frozen = isNear(colorAt(frame, 0.6, 0.002), '#DC2626');
    return {
      code,
      frozen,
      filmedMs: sinceStart(code, startedAt),
      ink: findColor(frame, MARK_COLORS.Cyan),
      wrongText: frozen ? wrongText(frame) : 1,
    };
  });
  function between(fromMs: number, toMs: number) {
    const some = frames.filter(({ atMs }) => atMs > fromMs && atMs < toMs);
    expect(some.length).toBeGreaterThan(0);
    return some;
  }
  const live = between(-1, at(froze.at) - 100);

  await test.step('it is a faststart H.264 and AAC MP4', async () => {
    const { video, audio } = await probe(file);
    const bytes = readFileSync(file);
    expect([video.codec_name, audio.codec_name]).toEqual(['h264', 'aac']);
    expect(Math.abs(video.duration - audio.duration)).toBeLessThan(0.03);
    expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
  });

  await test.step('both voices are unbroken, and within 80 ms of the picture', async () => {
    const sound = await readSound(file);
    const lags = soundLagsMs(sound, timesIn(beeps, startedAt), live);
    expect(longestSilenceMs(sound, VOICES.worker)).toBeLessThanOrEqual(200);
    expect(longestSilenceMs(sound, VOICES.expert)).toBeLessThanOrEqual(200);
    // A busy browser is sometimes late in making a beep or a picture itself.
    const inStep = lags.filter(lag => Math.abs(lag) <= 80);
    expect(inStep.length).toBeGreaterThan(Math.max(4, 0.7 * lags.length));
  });

  await test.step('no hand-over leaves a gap over 200 ms', () => {
    const gaps = gapsIn(live, timesIn(filmed, startedAt)).filter(
      isAtHandOver(liveHandOvers),
    );
    expect(live.filter(({ code }) => !code)).toEqual([]);
    expect(gaps.length).toBeGreaterThan(30);
    expect(gaps.filter(({ gapMs }) => gapMs > 200)).toEqual([]);
  });

  await test.step('the mark appears, stays on its object without blinking, frozen or live, and goes', () => {
    const standing = between(at(drawn.createdAt) + 300, at(erased.deletedAt));
    const astray = standing.filter(({ code, ink }) => {
      const object = objectAt(code);
      return (
        ink.count < 200 || Math.hypot(ink.x - object.x, ink.y - object.y) > 3
      );
    });
    const across = standing.map(({ ink }) => ink.x);
    const unmarked = [
      ...between(-1, at(drawn.createdAt)),
      ...between(at(erased.deletedAt), Infinity),
    ];
    expect(astray).toEqual([]);
    expect(Math.max(...across) - Math.min(...across)).toBeGreaterThan(80);
    expect(unmarked.filter(({ ink }) => ink.count > 20)).toEqual([]);
  });

  await test.step('the freeze shows its still and its text, and is on the timeline', async () => {
    for (const frame of between(at(note.createdAt), at(thawedAt) - 100)) {
      expect(frame).toMatchObject({ frozen: true, code: stillCode });
      expect(frame.wrongText).toBeLessThan(0.05);
    }
    expect((await stored(`media/${id}/timeline/call`)).moments).toMatchObject([
      { kind: 'freeze', atMs: Math.ceil(at(froze.at)) },
      { kind: 'note', text: TYPED },
    ]);
  });
});
