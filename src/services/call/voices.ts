import type { Unsubscribe } from '../../../core/fields';
import type { Mesh, Peer } from '../../../core/peer/mesh';
import type { Track } from '../../../core/peer/rtc';
import { device } from '../environment';

/** Plays every peer's voice, whatever is on the screen. */
export function playVoices(mesh: Mesh): Unsubscribe {
  const playing = new Map<Track, Unsubscribe | undefined>();
  function play(peers: Peer[]) {
    const voices = peers.flatMap(peer => peer.audio ?? []);
    playing.forEach((stop, voice) => {
      if (!voices.includes(voice)) {
        stop?.();
        playing.delete(voice);
      }
    });
    voices
      .filter(voice => !playing.has(voice))
      .forEach(voice => playing.set(voice, device().playVoice?.(voice)));
  }
  play(mesh.peers.get());
  const stopWatching = mesh.peers.subscribe(play);
  return () => {
    stopWatching();
    play([]);
  };
}
