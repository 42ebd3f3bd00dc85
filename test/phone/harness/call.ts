import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { DevicePlatform } from '../../../core/calls/model';
import { Mesh } from '../../../core/peer/mesh';
import { admin } from '../../../dev/stack/admin';
import { join, stored } from '../../support/calls';
import { signedIn } from '../../support/people';
import { until } from '../../support/until';
import {
  act,
  environment,
  find,
  fireEvent,
  press,
  screen,
  tidyUp,
} from './app';

/** The size that the stage is given, which the camera's picture fills. */
export const STAGE = { width: 360, height: 640 };

/** Shares of the picture's width and height. */
export type Spot = [x: number, y: number];

/** Gives a `MarkCanvas` its size, as native layout would. */
export const layOutPicture = async (area = screen) =>
  fireEvent(await area.findByTestId('picture'), 'layout', {
    nativeEvent: { layout: STAGE },
  });

export async function joinFromLobby() {
  await screen.findByTestId('preview');
  await press(/^Join( with audio only)?$/);
  await layOutPicture();
}

/** From the Calls tab into a live call that shows this phone's camera. */
export async function startCall(host: { id: string }) {
  await press('New call');
  await joinFromLobby();
  await find('Freeze');
  const { docs } = await admin()
    .db.collection('sessions')
    .where('presentIds', 'array-contains', host.id)
    .get();
  const sessionId = docs[0].id;
  const { code, token } = await stored(`sessions/${sessionId}/private/invite`);
  return { sessionId, code, token };
}

/** Presses a control of the call, wherever the layout has put it. */
export async function pressControl(name: string | RegExp) {
  if (screen.queryAllByRole('button', { name }).length === 0) {
    await press(/^More/);
  }
  await press(name);
}

export async function leaveCall() {
  await press('Leave');
  await press('Leave call');
}

export function touch(phase: 'Down' | 'Move' | 'Up', [x, y]: Spot) {
  const { config } = getByGestureTestId('mark-touches');
  act(() =>
    config[`onTouches${phase}`]({
      changedTouches: [{ id: 0, x: x * STAGE.width, y: y * STAGE.height }],
    }),
  );
}

export function drag(from: Spot, to: Spot) {
  touch('Down', from);
  touch('Move', to);
  touch('Up', to);
}

/** In place of a gRPC listener, whose stream the emulator now and then garbles. */
function keepReading<T>(
  source: { get(): Promise<T> },
  onRead: (found: T) => void,
) {
  let stopped = false;
  async function read() {
    const found = await source.get();
    if (!stopped) {
      onRead(found);
      setTimeout(() => stopped || read(), 100);
    }
  }
  read();
  return () => (stopped = true);
}

/** A second person in the call: the real links and signalling, without a screen. */
export async function joinAsPeer(
  member: { email: string },
  { sessionId, token }: { sessionId: string; token: string },
  platform: DevicePlatform = 'pc',
) {
  const client = await signedIn(member);
  const { joinId, iceServers } = await join(client, sessionId, {
    token,
    platform,
  });
  const session = admin().db.doc(`sessions/${sessionId}`);
  const signals = session.collection('signals');
  const mesh = new Mesh(joinId, {
    connect: () => environment.device.createConnection(iceServers),
    signal: (to, signal) =>
      signals.add({
        from: joinId,
        to: to.joinId,
        toUid: to.uid,
        body: JSON.stringify([signal]),
      }),
    outgoing: () => ({
      audio: null,
      video: null,
      share: { role: 'none', receivers: 1, longSide: 0 },
    }),
    onError: console.error,
  });
  const heard = [];
  mesh.messages.subscribe((_, message) => heard.push(message));
  mesh.parcels.subscribe((_, parcel) => heard.push(parcel));
  const delivered = new Set<string>();
  tidyUp.push(
    keepReading(session, latest => mesh.setRoster(latest.data().roster)),
    keepReading(signals.where('to', '==', joinId), ({ docs }) => {
      for (const doc of docs.filter(({ id }) => !delivered.has(id))) {
        const { from, body } = doc.data();
        delivered.add(doc.id);
        JSON.parse(body).forEach(signal => mesh.receive(from, signal));
      }
    }),
    () => mesh.close(),
  );
  return {
    ...client,
    mesh,
    /** Every message and parcel from the phone. */
    heard,
    connected: () => until(() => mesh.peers.get()[0]?.channelsOpen),
  };
}
