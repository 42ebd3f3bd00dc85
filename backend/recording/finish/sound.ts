import { VOICE_RUN_UP_MS, type Sample, type Segment } from '../segment';
import { runFfmpeg, type Input } from './ffmpeg';
import { mp4Head, OPUS_FORMAT, SAMPLE_RATE } from './mp4';

export const AAC_BLOCK = 1024;

const TICKS_PER_MS = SAMPLE_RATE / 1000;
const SAMPLE_BYTES = 2;
const BLOCK_BYTES = AAC_BLOCK * SAMPLE_BYTES;
const PCM = `-f s16le -ar ${SAMPLE_RATE} -ac 1`;
const USUAL_PACKET_MS = 20;
/** Blocks on each side of a seam that both encoders hear. */
const MARGIN = 4;
/** The encoder puts one block of its own first. */
const PRIMING = 1;
const ADTS_HEADER_BYTES = 7;

/** What the first part takes over: the silence before the recording. */
export const SILENT_TAIL = Buffer.alloc(MARGIN * BLOCK_BYTES);

/** A packet lasts until the next, so that ffmpeg sees where some were lost. */
function opusInput(voice: Sample[]): Input {
  const durations = voice.map(
    ({ at }, index) =>
      ((voice[index + 1]?.at ?? at + USUAL_PACKET_MS) - at) * TICKS_PER_MS,
  );
  const packets = voice.map(({ data }) => data);
  const sizes = packets.map(packet => packet.length);
  const { head } = mp4Head(
    [OPUS_FORMAT],
    [{ track: 0, sizes, durations, keys: [] }],
  );
  return { options: '-f mp4', data: [Buffer.concat([head, ...packets])] };
}

/** Everyone's voice as one track of 16-bit samples, exactly as long as the segment. */
export async function mixVoices({ from, to, voices }: Segment) {
  const bytesIn = (ms: number) => ms * TICKS_PER_MS * SAMPLE_BYTES;
  const mix = Buffer.alloc(bytesIn(to - from));
  const heard = voices
    .map(voice =>
      voice.filter(({ at }) => at >= from - VOICE_RUN_UP_MS && at < to),
    )
    .filter(voice => voice.length > 0);
  if (heard.length === 0) {
    return mix;
  }
  const origin = from - 2 * VOICE_RUN_UP_MS;
  const placed = heard.map(
    ([first], index) =>
      `[${index}]asetpts=PTS+${(first.at - origin) * TICKS_PER_MS},` +
      `aresample=async=1:min_hard_comp=0.01:first_pts=0[v${index}];`,
  );
  const names = heard.map((_, index) => `[v${index}]`);
  const graph = `${placed.join('')}${names.join('')}amix=inputs=${heard.length}:normalize=0`;
  const decoded = await runFfmpeg(
    heard.map(opusInput),
    `-filter_complex ${graph} ${PCM}`,
  );
  decoded.subarray(bytesIn(from - origin)).copy(mix);
  return mix;
}

function adtsBlocks(stream: Buffer) {
  const blocks: Buffer[] = [];
  for (let start = 0; start < stream.length;) {
    const end = start + ((stream.readUIntBE(start + 3, 3) >> 5) & 0x1fff);
    blocks.push(stream.subarray(start + ADTS_HEADER_BYTES, end));
    start = end;
  }
  return blocks;
}

/**
 * Carries one AAC stream on. Its blocks overlap, so each part is encoded with a margin on
 * both sides that is then dropped, and the parts join with no gap or click. The sound that is
 * still needed comes back as `tail`. Without `sound`, the tail is flushed.
 */
export async function encodeSound(tail: Buffer, sound?: Buffer) {
  const input = Buffer.concat([
    tail,
    sound ?? Buffer.alloc((MARGIN + 1) * BLOCK_BYTES - SAMPLE_BYTES),
  ]);
  const count = Math.floor(input.length / BLOCK_BYTES) - 2 * MARGIN;
  if (count <= 0) {
    return { blocks: [], tail: input };
  }
  const stream = await runFfmpeg(
    [{ options: PCM, data: [input] }],
    '-c:a aac -aac_coder fast -b:a 64k -f adts',
  );
  const first = PRIMING + MARGIN;
  return {
    blocks: adtsBlocks(stream).slice(first, first + count),
    tail: input.subarray(count * BLOCK_BYTES),
  };
}
