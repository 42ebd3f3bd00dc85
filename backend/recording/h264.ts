export const NAL = { slice: 1, keySlice: 5, sequenceSet: 7, pictureSet: 8 };

const START_CODE = Buffer.from([0, 0, 1]);

export const nalType = (unit: Buffer) => unit[0] & 0x1f;

/** Splits an Annex B stream into its units, without their start codes. */
export function nalUnits(stream: Buffer) {
  const units: Buffer[] = [];
  for (let code = stream.indexOf(START_CODE); code >= 0;) {
    const start = code + START_CODE.length;
    code = stream.indexOf(START_CODE, start);
    let end = code < 0 ? stream.length : code;
    // A start code may have further zeros before it, and a unit never ends in one.
    while (end > start && stream[end - 1] === 0) {
      end--;
    }
    units.push(stream.subarray(start, end));
  }
  return units;
}
