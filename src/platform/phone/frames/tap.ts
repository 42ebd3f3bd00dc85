import type { Unsubscribe } from '../../../../core/fields';
import type { Size } from '../../../../core/marks/space';
import type { Track } from '../../../../core/peer/rtc';
import { pause } from '../../../../core/serial';
import {
  createPace,
  createTracker,
  PHONE_TRACKING,
} from '../../../../core/tracking';
import type { TapListener, ViewTap } from '../../../types/frames';
import NativeFrames from '../specs/NativeFrames';
import { inBackground } from '../system';
import { sourceOf } from '../videoSources';
import { readGrey } from './grey';
import { holdFrame } from './hold';

/** With no mark to follow, a few frames keep the tracker's history and the frame to hold fresh. */
const IDLE_INTERVAL_MS = 100;
/** A request waits for the next frame, so it is made this much early. */
const CAMERA_INTERVAL_MS = 34;

/** Pulls frames from the native module one at a time, and tracks them on the JavaScript thread. */
export function openTap({ onSize, onPlacements }: TapListener): ViewTap {
  const tracker = createTracker(PHONE_TRACKING);
  const pace = createPace(PHONE_TRACKING);
  const anchors = new Set<string>();
  let stopWatching: Unsubscribe | undefined;

  function pullFrames(tracking: boolean): Unsubscribe {
    let stopped = false;
    let size: Size | undefined;

    /** Gives the time to rest before the next frame. */
    async function takeFrame() {
      const { longSide, intervalMs } = pace.current();
      const frame = inBackground()
        ? null
        : await NativeFrames.nextFrame(longSide);
      if (!frame || stopped) {
        return IDLE_INTERVAL_MS;
      }
      const { width, height, grey } = frame;
      if (width !== size?.width || height !== size.height) {
        onSize((size = { width, height }));
      }
      const start = Date.now();
      if (tracking) {
        onPlacements(tracker.step(readGrey(grey), start));
      }
      const costMs = Date.now() - start;
      const following = tracking && anchors.size > 0;
      if (following) {
        pace.record(costMs);
      }
      return (
        (following ? intervalMs : IDLE_INTERVAL_MS) -
        CAMERA_INTERVAL_MS -
        costMs
      );
    }

    async function run() {
      while (!stopped) {
        const restMs = await takeFrame().catch(error => {
          console.warn('A frame was not tracked.', error);
          return IDLE_INTERVAL_MS;
        });
        if (restMs > 0) {
          await pause(restMs);
        }
      }
    }

    void run();
    return () => {
      stopped = true;
      NativeFrames.detach();
    };
  }

  function watchTrack(track: Track, tracking: boolean): Unsubscribe {
    const source = sourceOf(track);
    let stopPulling: Unsubscribe | undefined;
    function follow() {
      const known = source.get();
      stopPulling?.();
      stopPulling = undefined;
      if (known) {
        NativeFrames.attach(known.connectionId, track.id);
        stopPulling = pullFrames(tracking);
      }
    }
    follow();
    const stopFollowing = source.subscribe(follow);
    return () => {
      stopFollowing();
      stopPulling?.();
    };
  }

  function watch(track: Track | null, tracking: boolean) {
    stopWatching?.();
    stopWatching = track ? watchTrack(track, tracking) : undefined;
  }

  return {
    addKeyframe: (id, frame) => tracker.addKeyframe(id, frame),
    removeKeyframe: id => tracker.removeKeyframe(id),
    setAnchor(anchor) {
      anchors.add(anchor.id);
      tracker.setAnchor(anchor);
    },
    removeAnchor(id) {
      anchors.delete(id);
      tracker.removeAnchor(id);
    },
    watch,
    hold: holdFrame,
    close: () => watch(null, false),
  };
}
