import fc from 'fast-check';
import { STILL_MAX_BYTES } from '../../../core/calls/limits';
import { ParcelSender, receiveParcels } from '../../../core/peer/parcels';

jest.useFakeTimers();

const LABEL = { kind: 'sharp', id: 'still', width: 16, height: 9 };
const parcelOf = (length: number) => ({
  ...LABEL,
  bytes: Uint8Array.from({ length }, (_, index) => index % 251),
});
const always = () => true;

function connect(bitsPerSecond: number) {
  const arrived = [];
  const receive = receiveParcels(parcel => arrived.push(parcel));
  const send = data => {
    receive(typeof data === 'string' ? data : data.buffer);
    return true;
  };
  const sender = new ParcelSender({ send }, () => bitsPerSecond);
  return { arrived, receive, sender };
}

test('parcels arrive whole and in order at any pace', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.integer({ min: 1, max: 20_000 }), { maxLength: 3 }),
      fc.integer({ min: 30_000, max: 8_000_000 }),
      async (lengths, pace) => {
        const { sender, arrived } = connect(pace);
        const parcels = lengths.map(parcelOf);
        parcels.forEach(parcel => sender.send(parcel, always));
        await jest.runAllTimersAsync();
        const asText = ({ bytes }) => Buffer.from(bytes).toString('base64');
        expect(arrived.map(asText)).toEqual(parcels.map(asText));
      },
    ),
    { seed: 1, numRuns: 15 },
  ));

test('a still takes the time that its pace allows', async () => {
  const { sender, arrived } = connect(80_000);
  void sender.send(parcelOf(50_000), always);
  await jest.advanceTimersByTimeAsync(4800);
  expect([arrived.length, sender.hasStill]).toEqual([0, true]);
  await jest.advanceTimersByTimeAsync(300);
  expect([arrived.length, sender.hasStill]).toEqual([1, false]);
});

test('a still that is no longer wanted makes way for the next', async () => {
  const { sender, arrived } = connect(80_000);
  let wanted = true;
  void sender.send(parcelOf(50_000), () => wanted);
  void sender.send(parcelOf(1000), always);
  await jest.advanceTimersByTimeAsync(500);
  wanted = false;
  await jest.advanceTimersByTimeAsync(500);
  expect(arrived.map(({ bytes }) => bytes.length)).toEqual([1000]);
});

test('unannounced, overlong and oversized parcels are dropped', () => {
  const { receive, arrived } = connect(0);
  const announce = length => receive(JSON.stringify({ ...LABEL, length }));
  receive(new ArrayBuffer(4));
  announce(4);
  receive(new ArrayBuffer(5));
  announce(STILL_MAX_BYTES + 1);
  receive(new ArrayBuffer(STILL_MAX_BYTES + 1));
  receive('{');
  receive(new ArrayBuffer(4));
  expect(arrived).toEqual([]);
});
