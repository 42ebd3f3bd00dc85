/** What a leg stores: a few seconds of the call as it was sent. Times are the server's, in whole milliseconds. */

export interface Span {
  from: number;
  to: number;
}

export interface Sample {
  at: number;
  data: Buffer;
}

export interface VideoSample extends Sample {
  /** Quarter turns clockwise that make the frame upright. */
  turns: number;
}

export type VideoCodec = 'h264' | 'vp8';

/** A keyframe and the frames that depend on it. */
export interface Clip {
  uid: string;
  codec: VideoCodec;
  frames: VideoSample[];
}

/** What the large tile shows from `at` on. */
export interface Scene {
  at: number;
  presenterId: string | null;
  view: string;
  picture: 'live' | 'off' | 'paused' | 'interrupted';
  freezeId: string | null;
}

export interface Segment extends Span {
  /** Never empty. The first also stands for all time before it. */
  scenes: Scene[];
  clips: Clip[];
  /** The Opus packets of each connection. */
  voices: Sample[][];
}

/** A decoder needs this much sound from before a segment to start it cleanly. */
export const VOICE_RUN_UP_MS = 200;

export const sceneAt = (scenes: Scene[], time: number) =>
  scenes.findLast(({ at }) => at <= time) ?? scenes[0];

/** Stands for a stretch that no leg captured. */
export const gapSegment = ({ from, to }: Span): Segment => ({
  from,
  to,
  scenes: [
    {
      at: from,
      presenterId: null,
      view: '',
      picture: 'interrupted',
      freezeId: null,
    },
  ],
  clips: [],
  voices: [],
});
