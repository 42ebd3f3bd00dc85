import { iceServersFor, readRelaySettings } from '../../backend/calls/relay';

const STUN = 'stun:relay.plant.test:3478';
const TURNS = 'turns:relay.plant.test:443?transport=tcp';

test('settings are read as operators write them', () => {
  expect(
    readRelaySettings({
      ICE_URLS: ` ${STUN},\n ${TURNS}, turn:[::1],`,
      TURN_SECRET: 'secret\r\n',
    }),
  ).toEqual({ urls: [STUN, TURNS, 'turn:[::1]'], secret: 'secret' });
});

test.each([
  [{ ICE_URLS: '' }, 'ICE_URLS is missing'],
  [{ ICE_URLS: TURNS }, 'must include a stun: address'],
  [{ ICE_URLS: `${STUN} turn://relay.plant.test` }, 'must list addresses like'],
  [{ ICE_URLS: `${STUN}?transport=udp` }, 'must list addresses like'],
  [{ TURN_SECRET: '\n' }, 'TURN_SECRET is empty'],
])('%j is refused by name', (wrong, message) => {
  expect(() =>
    readRelaySettings({ ICE_URLS: STUN, TURN_SECRET: 'secret', ...wrong }),
  ).toThrow(message);
});

test('credentials name their user, expire after 8 hours and go only with TURN addresses', () => {
  jest.useFakeTimers({ now: 1_000_000 });
  expect(iceServersFor('ana', { urls: [STUN, TURNS], secret: 's' })).toEqual([
    { urls: [STUN] },
    { urls: [TURNS], username: '29800:ana', credential: expect.any(String) },
  ]);
});
