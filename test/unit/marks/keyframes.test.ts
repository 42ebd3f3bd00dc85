import { createEmitter, createWatchable } from '../../../core/emitter';
import { encodeKeyframe } from '../../../core/tracking/keyframe';

jest.doMock('firebase/firestore', () => ({
  Bytes: { fromUint8Array: jest.fn() },
  serverTimestamp: jest.fn(),
  setDoc: jest.fn().mockResolvedValue(),
}));
jest.doMock('../../../src/services/documents', () => ({ docAt: jest.fn() }));
const { Keyframes } = require('../../../src/services/marks/keyframes');

const FRAME = { width: 64, height: 64, pixels: new Uint8Array(64 * 64) };

test('a flood of keyframes from a peer is not kept, and displaces none that a mark uses', () => {
  const bytes = encodeKeyframe(FRAME);
  const held = new Set();
  const mesh = { parcels: createEmitter(), peers: createWatchable([]) };
  const keyframes = new Keyframes(
    { mesh, onOver: jest.fn() },
    { addKeyframe: id => held.add(id), removeKeyframe: id => held.delete(id) },
    jest.fn(),
  );
  keyframes.keep(new Set(['0']), new Set());
  for (let id = 0; id < 100; id++) {
    mesh.parcels.emit('peer', { kind: 'keyframe', id: `${id}`, bytes });
  }
  expect([held.size, held.has('0'), held.has('99')]).toEqual([13, true, true]);
});

test('a peer whose channel opens after pen-down is sent that keyframe, once', () => {
  const ship = jest.fn();
  const mesh = {
    parcels: createEmitter(),
    peers: createWatchable([]),
    shipAll: jest.fn(),
    linkOf: () => ({ ship }),
  };
  const keyframes = new Keyframes(
    { mesh, seat: {}, onOver: jest.fn() },
    { addKeyframe: jest.fn() },
    jest.fn(),
  );
  const id = keyframes.share(FRAME);
  mesh.peers.set([{ uid: 'peer', channelsOpen: true }]);
  mesh.peers.set([{ uid: 'peer', channelsOpen: true, theySpeak: true }]);
  expect(ship.mock.calls).toMatchObject([[{ kind: 'keyframe', id }]]);
});
