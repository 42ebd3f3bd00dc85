import type { RecordingStatus } from '../../../core/recording/model';
import { addConversation } from '../../../dev/sample/conversations';
import { addManual } from '../../../dev/sample/manuals';
import { button, CUT, field, openTab, SCREENS, type App } from '../browser/app';
import {
  expectPicture,
  joinByCode,
  joinFromLobby,
  pressControl,
  startCall,
} from '../browser/call';
import { shapedLink, videoSize } from '../browser/links';
import { addText, aimCamera, drag, marks } from '../browser/marks';
import { ringAround } from '../browser/pixels';
import { createCall, guestInCall, join, stored } from '../calls';
import { signedIn } from '../people';
import { openSelfAssistance } from '../recording/steps';
import { until } from '../until';
import { tap, visit, waitFor, type Guide } from './guide';
import { addRing, listRecordings } from './states';

/** Few frames, since each one costs the processor a whole window's drawing. */
const SLOW_SCENE = '360x640@2';

async function recordingStates(
  { team, stop }: Guide,
  page: App,
  sessionId: string,
) {
  const states: [string, Partial<RecordingStatus>, string][] = [
    ['starting', { state: 'starting', startedAt: null }, 'Starting…'],
    [
      'near-limit',
      { endsAt: Date.now() + 240_000, missingIds: [team.expert.id] },
      'Recording stops in',
    ],
    ['interrupted', { state: 'interrupted' }, 'Recording interrupted'],
  ];
  for (const [name, recording, sign] of states) {
    await listRecordings(sessionId, team.worker, recording);
    await stop(page, `recording-${name}`, sign);
  }
}

async function marking({ stop, sheet }: Guide, page: App) {
  await tap(page, 'Freeze');
  await waitFor(page, 'Frozen');
  await drag(page, ...(await ringAround(page, [0.53, 0.59])));
  await tap(page, 'Pen');
  await stop(page, 'call-frozen', marks(page));
  await sheet(
    page,
    ['More', 'Clear marks'],
    'call-clear-marks',
    'Clear all marks?',
  );
  await tap(page, 'Unfreeze', 'Text');
  await drag(page, [0.4, 0.8]);
  await field(page, 'Text of the mark').fill('Is this wire loose?');
  await stop(page, 'call-text', 'Pin to the screen');
  await tap(page, 'Cancel the text');
}

/** What a host does around the picture. The others hold seats, but send nothing. */
export async function hosting(guide: Guide) {
  const { open, team, stop, sheet } = guide;
  const expert = await signedIn(team.expert);
  const [page, other] = await Promise.all([
    open({ as: team.worker, scene: SLOW_SCENE }),
    createCall(expert),
  ]);
  await aimCamera(page, {});
  await tap(page, 'New call');
  await field(page, 'Title (optional)').fill('Line 2 gearbox');
  await stop(page, 'lobby', button(page, 'Mute'));
  await joinFromLobby(page);
  await expectPicture(page);
  await stop(page, 'call-alone', ['You are the only one here', 'Your camera']);
  await tap(page, 'Invite', 'Ring Rafael Eze');
  await stop(page, 'invite', /Ringing|No answer/);
  await openTab(page, 'Send to a guest');
  await stop(page, 'invite-guest', 'Guest’s mobile number');
  await tap(page, 'Close');

  const sessionId = page.url().split('/').pop();
  const { token } = await stored(`sessions/${sessionId}/private/invite`);
  await Promise.all([
    join(expert, sessionId, { token }),
    guestInCall({ sessionId, token }),
  ]);
  await stop(page, 'call-joining', button(page, /^Vera Gomez/));
  await sheet(page, 'More', 'call-more', 'Clear marks');
  await pressControl(page, 'People');
  await stop(page, 'call-people', 'Lock call');
  await sheet(page, 'Remove Vera Gomez', 'call-remove', 'cannot come back');
  await tap(page, 'Close');
  await sheet(page, 'Leave', 'call-leave', 'End for all');

  await marking(guide, page);

  await pressControl(page, 'Manuals');
  await stop(page, 'call-manuals-empty', 'None published');
  await addManual(team.admin, 'Lock out the feed pump', [
    ['Stop the pump at its own panel.'],
    ['Turn the main isolator to OFF.'],
  ]);
  await tap(page, /^Lock out/);
  await stop(page, 'call-manual', 'Step 1 of 2');
  await tap(page, 'Close');

  await addRing(other.sessionId, team.admin, team.worker);
  await stop(page, 'call-waiting', 'Leave and answer');
  await tap(page, 'Decline');
  await recordingStates(guide, page, sessionId);
}

async function shareDocument(page: App) {
  await page.evaluate(() => {
    const screen = Object.assign(document.createElement('canvas'), {
      width: 640,
      height: 360,
    });
    const pen = screen.getContext('2d');
    setInterval(() => {
      Object.assign(pen, { fillStyle: 'white' }).fillRect(0, 0, 640, 360);
      Object.assign(pen, { fillStyle: 'black', font: '28px Inter' });
      ['Cover bolts, M8: 24 Nm', 'Drain plug: 35 Nm'].forEach((line, index) =>
        pen.fillText(line, 80, 160 + 56 * index),
      );
    }, 500);
    navigator.mediaDevices.getDisplayMedia = async () => screen.captureStream();
  });
  await pressControl(page, 'Share screen');
}

/** A worker on a phone and an expert on a PC, with real media between them. */
export async function inCall({ open, team, stop, sheet }: Guide) {
  const [worker, expert] = await Promise.all([
    open({ as: team.worker, scene: SLOW_SCENE }),
    open({
      as: team.expert,
      on: 'pc',
      viewport: SCREENS.small.viewport,
      scene: '320x180@1',
    }),
  ]);
  await aimCamera(worker, {});
  const { sessionId, code } = await startCall(worker);
  await addConversation(team.orgId, [], {
    sessionId,
    lines: [
      {
        from: team.expert,
        minutesAgo: 0,
        text: 'The spare is part 2000-0025.',
      },
      {
        from: team.worker,
        minutesAgo: 0,
        text: 'Thanks. Checking the teeth now.',
      },
    ],
  });
  await joinByCode(expert, code);

  await tap(expert, 'Arrow');
  await drag(expert, [0.3, 0.75], [0.5, 0.65]);
  await addText(expert, [0.4, 0.8], 'Turn this to off');
  await listRecordings(sessionId, team.expert, {});
  await stop(worker, 'call', ['Turn this to off', /^REC /]);
  await sheet(worker, [/^More/, /^Chat/], 'call-chat', 'Checking the teeth');

  await pressControl(expert, 'Point');
  await stop(worker, 'call-pointer', worker.getByTestId('pointer'), () =>
    drag(expert, [0.5, 0.4]),
  );
  await worker.setNetwork(shapedLink(150, 1000));
  await stop(worker, 'call-weak', 'Weak connection');
  await waitFor(expert, 'Weak connection');
  await tap(expert, 'Freeze');
  await stop(expert, 'call-sharpening', 'Sharpening…');
  await tap(expert, 'Unfreeze');
  await worker.setNetwork();

  await shareDocument(expert);
  await until(async () => (await videoSize(worker)).width === 640);
  await expectPicture(worker);
  await stop(worker, 'call-screen-share', 'Rafael Eze’s screen');
  await worker.setNetwork(CUT);
  await stop(worker, 'call-reconnecting', 'Reconnecting');
  await tap(worker, 'Snapshot', 'Leave', 'Leave call');
  await openTab(worker, 'Gallery');
  await stop(worker, 'gallery-unsent', button(worker, /^Cancel /));
  await sheet(worker, /^Cancel /, 'discard-unsent', 'no other copy');
}

export async function selfAssistance({ open, team, stop, sheet }: Guide) {
  const page = await open({
    as: team.worker,
    on: 'landscape',
    viewport: SCREENS.phone.viewport,
    scene: '360x640@5',
  });
  await aimCamera(page, {});
  const sessionId = await openSelfAssistance(page);
  await stop(page, 'self-lobby', 'Server reached');
  await tap(page, 'Start');
  await expectPicture(page);
  await listRecordings(sessionId, team.worker, {});
  await waitFor(page, /^REC /);
  await tap(page, 'Snapshot');
  await stop(page, 'self-snapshot', 'Add tags');
  await sheet(
    page,
    ['More', 'Check connection'],
    'self-check',
    'Server reached',
  );

  await pressControl(page, 'Measure');
  await stop(page, 'measure-start', 'Tap one end');
  await drag(page, [0.4, 0.5]);
  await drag(page, [0.7, 0.55]);
  await stop(page, 'measure', /\d cm/);
  await tap(page, 'Stop measuring');

  await drag(page, [0.4, 0.4], [0.7, 0.4]);
  await waitFor(page, page.locator('[aria-label="Undo"]:enabled'));
  await aimCamera(page, { x: 1200 }, 2500);
  await stop(page, 'marks-beyond-edge', page.getByLabel(/^Turn left/));
  // Beyond the machine, the scene is black.
  await aimCamera(page, { x: 9000 });
  await stop(page, 'marks-out-of-sight', 'not in sight');
  await sheet(page, /not in sight/, 'marks-clear-lost', 'Clear 1 mark?');

  await tap(page, 'Finish');
  await stop(page, 'self-finish', 'Finish now');
  await listRecordings(sessionId, team.worker, { state: 'processing' });
  await tap(page, 'Finish now');
  await stop(page, 'self-finished', '1 video and 1 snapshot');
  await sheet(page, 'Discard', 'self-discard', 'Discard all');
  const unused = await (
    await signedIn(team.worker)
  ).ask('calls', 'create', { kind: 'self' });
  await visit(page, `/call/${unused.sessionId}/finished`);
  await stop(page, 'self-finished-empty', 'Nothing was saved');
}
