import { createEmitter, createWatchable } from '../../../core/emitter';
import { encodeKeyframe } from '../../../core/tracking/keyframe';

jest.doMock('firebase/firestore', () => ({}));
const { Keyframes } = require('../../../src/services/marks/keyframes');

test('a flood of keyframes from a peer is not kept, and displaces none that a mark uses', () => {
  const bytes = encodeKeyframe({
    width: 64,
    height: 64,
    pixels: new Uint8Array(64 * 64),
  });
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
