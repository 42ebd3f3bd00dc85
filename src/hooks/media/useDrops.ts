import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { device } from '../../services/environment';
import type { DropListener } from '../../types/files';

/** Takes the files that are dropped on the window while its screen is in front. Says whether some hover over it. */
export function useDrops(onDrop: DropListener['onDrop'], enabled = true) {
  const listening = useIsFocused() && enabled;
  const [hovering, setHovering] = useState(false);
  const drop = useEffectEvent(onDrop);
  useEffect(
    () =>
      listening
        ? device().files.watchDrops?.({
            onHover: setHovering,
            onDrop: files => drop(files),
          })
        : undefined,
    [listening],
  );
  return hovering;
}
