import { Vibration } from 'react-native';
import { presencePath } from '../../core/ringing/model';
import { startCall as startElsewhere, stored } from '../support/calls';
import { nextMessage } from '../support/outbox';
import { newEmail, newTeam, signedIn } from '../support/people';
import { until } from '../support/until';
import {
  expectText,
  fill,
  find,
  openApp,
  openTab,
  press,
  screen,
} from './harness/app';
import { joinFromLobby, leaveCall } from './harness/call';
import { modules, phone } from './native/system';

test('a phone rings, shows a missed call, answers, invites, and stays quiet in a call', async () => {
  const { startRingtone, stopRingtone } = modules.InCallManager;
  const { worker, expert, admin } = await newTeam();
  async function ringBy(member) {
    const caller = await signedIn(member);
    const ring = { ...(await startElsewhere(caller)), uid: worker.id };
    return (action: string) => caller.ask('ringing', action, ring);
  }
  await openApp(worker);
  const isPresent = async () => !!(await stored(presencePath(worker)));
  await until(isPresent);
  phone.setAppState('background');
  await until(async () => !(await isPresent()));
  phone.setAppState('active');
  await until(isPresent);

  const rafael = await ringBy(expert);
  await rafael('ring');
  await until(() => startRingtone.mock.calls.length === 1);
  expect(Vibration.vibrate).toHaveBeenCalled();
  await rafael('hangUp');
  await expectText('Missed call from Rafael Eze');
  await until(() => stopRingtone.mock.calls.length === 1);
  expect(Vibration.cancel).toHaveBeenCalled();
  await press('Dismiss');
  await until(() => !screen.queryByText(/^Missed call/));

  await rafael('ring');
  await press('Accept');
  await joinFromLobby();
  await press('Invite');
  await nextMessage(admin.email, () => press('Ring Anna Dahl'));
  await openTab('Send to a guest');
  const vendor = newEmail('vendor');
  await fill('Guest’s email', vendor);
  await nextMessage(vendor, () => press('Send email'));
  await press('Close');

  await (
    await ringBy(admin)
  )('ring');
  await expectText('Anna Dahl is calling');
  await press('Decline');
  await leaveCall();
  await find('New call');
  expect(startRingtone).toHaveBeenCalledTimes(2);
});
