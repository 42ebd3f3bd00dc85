import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { clamp } from '../../../core/marks/space';
import type { Item } from '../../../core/media/model';
import type { PlayerHandle } from '../../types/files';

export const SKIP_SECONDS = 5;

/** A player's state. Spread `surface` on its `VideoSurface`. */
export function usePlayback(item: Item) {
  const durationMs = item.durationMs || 1;
  const player = useRef<PlayerHandle>(null);
  const focused = useIsFocused();
  const [positionMs, setPosition] = useState(0);
  const [playing, setPlaying] = useState(true);
  const [muted, setMuted] = useState(false);
  const [jump, setJump] = useState<{ atMs: number }>();

  // After a pause that came with it, or the player would run on a little from there.
  useEffect(() => {
    if (jump) {
      player.current?.seek(jump.atMs);
    }
  }, [jump]);

  function seek(wantedMs: number) {
    const atMs = clamp(wantedMs, 0, durationMs);
    setPosition(atMs);
    setJump({ atMs });
  }

  return {
    positionMs,
    durationMs,
    playing,
    muted,
    seek,
    skip: (direction: 1 | -1) =>
      seek(positionMs + direction * SKIP_SECONDS * 1000),
    pause: () => setPlaying(false),
    play() {
      if (positionMs >= durationMs) {
        seek(0);
      }
      setPlaying(true);
    },
    toggleSound: () => setMuted(!muted),
    surface: {
      ref: player,
      item,
      muted,
      paused: !playing || !focused,
      onPosition: setPosition,
      onEnd() {
        setPlaying(false);
        setPosition(durationMs);
      },
    },
  };
}

export type Playback = ReturnType<typeof usePlayback>;
