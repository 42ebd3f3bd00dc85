import {
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type RefObject,
} from 'react';
import type { View } from 'react-native';
import type { Size, ViewPoint } from '../../../core/marks/space';
import {
  WHOLE_PICTURE,
  zoomAround,
  zoomedViewport,
} from '../../../core/marks/zoom';
import { device } from '../../services/environment';

interface Options {
  view: RefObject<View | null>;
  picture: Size;
  container: Size;
  mirrored: boolean;
  enabled: boolean;
}

/** Where the picture lies in its container, with pinch and wheel zoom while enabled. */
export function useZoom({
  view,
  picture,
  container,
  mirrored,
  enabled,
}: Options) {
  const [zoom, setZoom] = useState(WHOLE_PICTURE);
  if (!enabled && zoom !== WHOLE_PICTURE) {
    setZoom(WHOLE_PICTURE);
  }

  // Only the shape matters, so a change of resolution moves nothing.
  const aspect = picture.width / picture.height;
  const viewport = useMemo(
    () =>
      zoomedViewport({ width: aspect, height: 1 }, container, mirrored, zoom),
    [aspect, container, mirrored, zoom],
  );

  function move(factor: number, from: ViewPoint, to?: ViewPoint) {
    if (enabled) {
      setZoom(current =>
        zoomAround(current, picture, container, factor, from, to),
      );
    }
  }

  const onWheel = useEffectEvent(move);
  useEffect(
    () =>
      enabled && view.current
        ? device().watchWheel?.(view.current, (factor, at) =>
            onWheel(factor, at),
          )
        : undefined,
    [enabled, view],
  );

  return {
    viewport,
    scale: zoom.scale,
    move,
    reset: () => setZoom(WHOLE_PICTURE),
  };
}
