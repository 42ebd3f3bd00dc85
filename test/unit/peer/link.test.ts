import { Link } from '../../../core/peer/link';

jest.useFakeTimers();

/** An offering link on connections that never hear an answer. */
function offeringLink() {
  const offers: string[] = [];
  const connections = [];
  const network = { stored: Promise.resolve() };
  const link = new Link(true, {
    connect() {
      connections.unshift({
        addTransceiver: jest.fn(),
        getTransceivers: () => [],
        createDataChannel: () => ({}),
        createOffer: async ({ iceRestart }) => ({
          sdp: iceRestart ? 'restart' : 'new',
        }),
        setLocalDescription: jest.fn(),
        close: jest.fn(),
      });
      return connections[0];
    },
    signal({ sdp }) {
      offers.push(sdp);
      return network.stored;
    },
    outgoing: () => ({ audio: null, video: null, share: { role: 'none' } }),
    onChange: jest.fn(),
    onError(error) {
      throw error;
    },
  });
  async function become(connectionState: string, forMs = 0) {
    await jest.advanceTimersByTimeAsync(0);
    Object.assign(connections[0], {
      connectionState,
    }).onconnectionstatechange();
    await jest.advanceTimersByTimeAsync(forMs);
  }
  return { link, offers, connections, network, become };
}

afterEach(() => jest.clearAllTimers());

test('a cut link restarts ICE first, and then rebuilds', async () => {
  const { offers, connections, become } = offeringLink();
  await become('connected');
  await become('disconnected', 20_000);
  expect(offers).toEqual(['new', 'restart', 'restart', 'new']);
  expect(connections[1].close).toHaveBeenCalled();
});

test('a link that recovers by itself, or is closed, makes no more offers', async () => {
  const { link, offers, become } = offeringLink();
  await become('connected');
  await become('disconnected', 500);
  await become('connected', 60_000);
  await become('disconnected');
  link.close();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(offers).toEqual(['new']);
});

test('offers do not pile up while they cannot be stored', async () => {
  const { offers, network, become } = offeringLink();
  await become('connected');
  network.stored = new Promise(() => {});
  await become('disconnected', 60_000);
  expect(offers).toEqual(['new', 'restart']);
});

test('a link that never connects is rebuilt', async () => {
  const { offers, become } = offeringLink();
  await become('connecting', 13_000);
  expect(offers).toEqual(['new', 'new']);
});
