// The native half of react-native-webrtc's tracks and streams. Its JavaScript half is the real one.
import { randomUUID } from 'node:crypto';
import { LOCAL } from '../../../src/platform/phone/videoSources';

/** The tracks that native code knows, by `trackKey`. */
export const tracks = new Map();
/** The keys of each stream's tracks. */
export const streams = new Map<string, Set<string>>();

export const trackKey = (connectionId: number, id: string) =>
  `${connectionId}/${id}`;

export const localTracks = (kind?: string) =>
  [...tracks.values()].filter(
    track => !track.remote && (!kind || track.kind === kind),
  );

export const trackMethods = {
  requestPermission: async () => true,
  enumerateDevices: done =>
    done([
      { kind: 'videoinput', facing: 'environment' },
      { kind: 'videoinput', facing: 'environment' },
      { kind: 'videoinput', facing: 'front' },
      { kind: 'audioinput' },
    ]),
  getUserMedia({ video }, done) {
    const track = {
      id: randomUUID(),
      kind: video ? 'video' : 'audio',
      enabled: true,
      readyState: 'live',
      remote: false,
      settings: video,
    };
    const streamId = randomUUID();
    tracks.set(trackKey(LOCAL, track.id), track);
    streams.set(streamId, new Set([trackKey(LOCAL, track.id)]));
    done(streamId, [{ ...track }]);
  },
  mediaStreamCreate: id => streams.set(id, new Set()),
  // As in native code, a track that is not known is passed over in silence.
  mediaStreamAddTrack(id, connectionId, trackId) {
    const key = trackKey(connectionId, trackId);
    if (tracks.has(key)) {
      streams.get(id).add(key);
    }
  },
  mediaStreamRemoveTrack(id, connectionId, trackId) {
    const key = trackKey(connectionId, trackId);
    if (tracks.has(key)) {
      streams.get(id).delete(key);
    }
  },
  mediaStreamRelease(id) {
    if (streams.get(id)?.size) {
      console.error('Android crashes: a released stream holds a dead track.');
    }
    streams.delete(id);
  },
  mediaStreamTrackRelease: id => tracks.delete(trackKey(LOCAL, id)),
  mediaStreamTrackSetEnabled(connectionId, id, enabled) {
    tracks.get(trackKey(connectionId, id)).enabled = enabled;
  },
};
