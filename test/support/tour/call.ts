import type { Guide } from '.';
import { button, CUT, field } from '../browser/app';
import { expectPicture, joinFromLobby, pressControl } from '../browser/call';
import { aimCamera, drag } from '../browser/marks';
import { openSelfAssistance } from '../recording/steps';

export async function inCall({ open, team, stop }: Guide) {
  const [worker, expert] = await Promise.all([
    open({ as: team.worker, scene: '360x640@8' }),
    open({ as: team.expert, scene: '180x320@2' }),
  ]);
  async function sheet(control: string, name: string, shows: string) {
    await pressControl(worker, control);
    await stop(worker, name, shows);
    await button(worker, 'Close').click();
  }

  await aimCamera(worker, {});
  await button(worker, 'New call').click();
  await field(worker, 'Title (optional)').fill('Line 2 gearbox');
  await button(worker, 'Mute').waitFor();
  await stop(worker, 'lobby', 'Check your camera');
  await joinFromLobby(worker);
  await stop(worker, 'call-alone', 'You are the only one here');
  await button(worker, 'Invite').click();
  await button(worker, 'Ring Rafael Eze').click();
  await stop(expert, 'incoming-call', 'Accept');
  await button(expert, 'Accept').click();
  await stop(worker, 'invite', 'Accepted');
  await button(worker, 'Close').click();
  await joinFromLobby(expert);
  await expectPicture(expert);

  await button(expert, 'Arrow').click();
  await drag(expert, [0.3, 0.75], [0.5, 0.65]);
  await button(expert, 'Text').click();
  await drag(expert, [0.4, 0.8]);
  await field(expert, 'Text of the mark').fill('Turn this to off');
  await stop(expert, 'call-text', 'Pin to the screen');
  await button(expert, 'Add the text').click();
  await stop(worker, 'call', 'Turn this to off');

  await sheet('More', 'call-more', 'Clear marks');
  await sheet('People', 'call-people', 'Lock call');
  await sheet('Chat', 'call-chat', 'can read its chat');
  await sheet('Manuals', 'call-manuals', 'None published');
  await sheet('Leave', 'call-leave', 'End for all');
  await button(worker, 'Freeze').click();
  await button(worker, 'Pen').click();
  await stop(worker, 'call-frozen', 'Frozen');
  await expert.setNetwork(CUT);
  await stop(expert, 'call-reconnecting', 'Reconnecting');
}

export async function selfAssistance({ open, team, stop }: Guide) {
  const page = await open({
    as: team.worker,
    on: 'landscape',
    scene: '360x640@8',
  });
  await openSelfAssistance(page);
  await stop(page, 'self-lobby', 'Server reached');
  await button(page, 'Start').click();
  await expectPicture(page);
  await pressControl(page, 'Record');
  await button(page, 'Snapshot').click();
  await stop(page, 'self-recording', /^REC /);
  await pressControl(page, 'Measure');
  await drag(page, [0.4, 0.5]);
  await drag(page, [0.7, 0.55]);
  await stop(page, 'measure', /\d cm/);
  await button(page, 'Finish').click();
  await button(page, 'Finish now').click();
  await stop(page, 'self-finished', 'Share to chat');
}
