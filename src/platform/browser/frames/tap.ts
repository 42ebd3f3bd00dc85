import { pause } from '../../../../core/serial';
import type { TapListener, ViewTap } from '../../../types/frames';
import { listen } from '../listen';
import { videoOf } from '../players';
import { holdFrame } from './hold';
import { sizeToTrack } from './pixels';
import { startWorker } from './worker';

/** On a poor link the tracker's script can be slow to load, or fail to. */
const TRACKER_PATIENCE_MS = 3000;
const REST_AFTER_FAILURE_MS = 500;

const sizeOf = (video: HTMLVideoElement) => ({
  width: video.videoWidth,
  height: video.videoHeight,
});

/** A VideoFrame costs the page nothing, but only one that knows its rotation is sure to be drawn upright. */
const HANDS_OVER_FRAMES =
  'VideoFrame' in window && 'rotation' in VideoFrame.prototype;

function shrunk(video: HTMLVideoElement) {
  const { width, height } = sizeToTrack(sizeOf(video));
  return createImageBitmap(video, {
    resizeWidth: width,
    resizeHeight: height,
    resizeQuality: 'medium',
  });
}

function warn(error: unknown): undefined {
  console.warn('A frame was not tracked.', error);
}

/** Hands each shown frame to the tracker's worker, and skips those that come while it is busy. */
export function openTap({ onSize, onPlacements }: TapListener): ViewTap {
  let current: HTMLVideoElement | null = null;
  let stopWatching: (() => void) | undefined;
  let busy = false;
  let isTracked = false;
  const anchors = new Set<string>();
  const worker = startWorker();

  async function track(video: HTMLVideoElement, timeMs: number) {
    busy = true;
    const placements = await worker.ask(
      'step',
      HANDS_OVER_FRAMES ? new VideoFrame(video) : await shrunk(video),
      timeMs,
    );
    onPlacements(placements);
  }

  /** The tracker can be frames behind the screen, so the marks are found in the held frame itself. */
  async function hold() {
    const frame = holdFrame(current);
    const placements =
      isTracked && anchors.size > 0
        ? await Promise.race([
            worker.ask('step', frame.grey, performance.now()).catch(warn),
            pause(TRACKER_PATIENCE_MS).then(() => undefined),
          ])
        : undefined;
    return { ...frame, placements };
  }

  function watchVideo(video: HTMLVideoElement) {
    const tellSize = () =>
      video.readyState >= video.HAVE_CURRENT_DATA && onSize(sizeOf(video));
    const stopListening = listen(video, ['loadeddata', 'resize'], tellSize);
    tellSize();
    let request = video.requestVideoFrameCallback(function onFrame(timeMs) {
      request = video.requestVideoFrameCallback(onFrame);
      if (isTracked && !busy) {
        track(video, timeMs)
          .catch(error => {
            warn(error);
            return pause(REST_AFTER_FAILURE_MS);
          })
          .finally(() => (busy = false));
      }
    });
    return () => {
      stopListening();
      video.cancelVideoFrameCallback(request);
    };
  }

  return {
    addKeyframe: (id, frame) => worker.command('addKeyframe', id, frame),
    removeKeyframe: id => worker.command('removeKeyframe', id),
    setAnchor(anchor) {
      anchors.add(anchor.id);
      worker.command('setAnchor', anchor);
    },
    removeAnchor(id) {
      anchors.delete(id);
      worker.command('removeAnchor', id);
    },
    watch(shown, tracking) {
      stopWatching?.();
      isTracked = tracking;
      current = shown && videoOf(shown);
      stopWatching = current ? watchVideo(current) : undefined;
    },
    hold,
    close() {
      stopWatching?.();
      worker.stop();
    },
  };
}
