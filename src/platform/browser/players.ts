import type { Track } from '../../../core/peer/rtc';
import { listen } from './listen';

const streamOf = (track: Track) => new MediaStream([track as MediaStreamTrack]);

/** Where the browser wants a gesture before it plays, the next click is that gesture. */
export function play(player: HTMLMediaElement) {
  player.play().catch((error: DOMException) => {
    if (error.name === 'NotAllowedError') {
      const stop = listen(document, ['click'], () => {
        stop();
        play(player);
      });
    }
  });
}

export function playVoice(track: Track) {
  const audio = new Audio();
  audio.srcObject = streamOf(track);
  play(audio);
  return () => {
    audio.srcObject = null;
  };
}

const videos = new WeakMap<Track, HTMLVideoElement>();

/** A track has one element, so the frames that are tracked and held are the ones on screen. */
export function videoOf(track: Track) {
  const video =
    videos.get(track) ??
    Object.assign(document.createElement('video'), {
      muted: true,
      playsInline: true,
      disablePictureInPicture: true,
    });
  videos.set(track, video);
  return video;
}

export function showVideo(track: Track, parent: HTMLElement) {
  const video = videoOf(track);
  video.srcObject = streamOf(track);
  parent.prepend(video);
  play(video);
  return () => {
    video.srcObject = null;
    video.remove();
  };
}
