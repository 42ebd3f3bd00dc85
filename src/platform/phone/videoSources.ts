import type { MediaStream } from 'react-native-webrtc';
import { createWatchable } from '../../../core/emitter';
import type { Unsubscribe } from '../../../core/fields';
import type { Track } from '../../../core/peer/rtc';

/** The connection id under which react-native-webrtc keeps this phone's own tracks. */
export const LOCAL = -1;

/** How native code finds a video track: a view by its stream, the frame module by its connection. */
interface VideoSource {
  streamUrl: string;
  connectionId: number;
}

const newSource = () => createWatchable<VideoSource | null>(null);
const sources = new WeakMap<Track, ReturnType<typeof newSource>>();

/** Null while native code does not know the track: before it is negotiated, and once it is released. */
export function sourceOf(track: Track) {
  const source = sources.get(track) ?? newSource();
  sources.set(track, source);
  return source;
}

/** Lets a stream's video be shown and tapped, until the result is called to release the stream. */
export function publishVideo(
  stream: MediaStream,
  connectionId: number,
): Unsubscribe {
  const source = sourceOf(stream.getVideoTracks()[0]);
  source.set({ streamUrl: stream.toURL(), connectionId });
  return () => {
    source.set(null);
    stream.release();
  };
}
