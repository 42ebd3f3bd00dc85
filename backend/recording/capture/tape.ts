import { VOICE_RUN_UP_MS, type Clip, type Sample } from '../segment';
import type { WholeFrame } from './assembler';
import { SenderClock, TrackClock, type Timed } from './clock';

/** Several times what an honest sender fills between two cuts. */
const MAX_BYTES = { video: 24_000_000, audio: 2_000_000 };
/** Counted for each sample, so that tiny ones cannot pile up either. */
const SAMPLE_OVERHEAD = 200;

const weightOf = (samples: { data: Buffer }[]) =>
  samples.reduce((sum, { data }) => sum + data.length + SAMPLE_OVERHEAD, 0);

/** What one connection has received and no segment has taken yet. */
export class Tape {
  private readonly sender = new SenderClock();
  readonly clocks = {
    audio: new TrackClock(this.sender, 48),
    video: new TrackClock(this.sender, 90),
  };

  // Samples are timed as late as possible, when the reports around them have come.
  private untimedFrames: (WholeFrame & Timed)[] = [];
  private untimedVoice: (Timed & { data: Buffer })[] = [];
  private clips: Clip[] = [];
  private voice: Sample[] = [];
  private bytes = { video: 0, audio: 0 };

  constructor(private readonly uid: string) {}

  /** Says whether there was room. */
  addFrame(frame: WholeFrame) {
    const fits = this.makeRoom('video', frame);
    if (fits) {
      const mediaMs = this.clocks.video.mediaMs(frame.timestamp);
      this.untimedFrames.push({ ...frame, mediaMs });
    }
    return fits;
  }

  addVoice(packet: Timed & { data: Buffer }) {
    if (packet.data.length > 0 && this.makeRoom('audio', packet)) {
      this.untimedVoice.push(packet);
    }
  }

  /** When the newest keyframe was captured. */
  lastKeyframeAt() {
    this.time();
    return this.clips.at(-1)?.frames[0].at;
  }

  /** Gives all from before `to`. It keeps what the next segment needs to start decoding there. */
  cut(to: number, keepPicture: boolean) {
    this.time();
    const before = <S extends Sample>(samples: S[]) =>
      samples.filter(({ at }) => at < to);
    const taken = {
      clips: this.clips
        .map(clip => ({ ...clip, frames: before(clip.frames) }))
        .filter(clip => clip.frames.length > 0),
      voice: before(this.voice),
    };
    const open = this.clips.findLastIndex(({ frames }) => frames[0].at <= to);
    this.clips = this.clips
      .slice(Math.max(0, open))
      .filter(({ frames }) => keepPicture || frames.some(({ at }) => at >= to));
    this.voice = this.voice.filter(({ at }) => at >= to - VOICE_RUN_UP_MS);
    this.bytes = {
      video: weightOf(this.clips.flatMap(clip => clip.frames)),
      audio: weightOf(this.voice),
    };
    // A sender that never gives a keyframe would keep the tape full for good.
    const overgrown = this.bytes.video > MAX_BYTES.video / 2;
    if (overgrown) {
      this.clips = [];
      this.bytes.video = 0;
    }
    return taken;
  }

  /** Whether the next frame can be decoded without being a keyframe. */
  get hasPicture() {
    return this.clips.length > 0 || this.untimedFrames.some(({ key }) => key);
  }

  get isEmpty() {
    return this.bytes.video + this.bytes.audio === 0;
  }

  private makeRoom(kind: 'video' | 'audio', sample: { data: Buffer }) {
    this.bytes[kind] += weightOf([sample]);
    return this.bytes[kind] <= MAX_BYTES[kind];
  }

  private time() {
    const frames = this.untimedFrames.splice(0);
    this.clocks.video.timesOf(frames).forEach((at, index) => {
      const { key, codec, turns, data } = frames[index];
      if (key) {
        this.clips.push({ uid: this.uid, codec, frames: [] });
      }
      this.clips.at(-1)?.frames.push({ at, turns, data });
    });
    const packets = this.untimedVoice
      .splice(0)
      .sort((a, b) => a.mediaMs - b.mediaMs);
    this.clocks.audio
      .timesOf(packets)
      .forEach((at, index) =>
        this.voice.push({ at, data: packets[index].data }),
      );
  }
}
