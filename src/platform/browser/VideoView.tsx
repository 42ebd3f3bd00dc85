import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import type { VideoViewProps } from '../../types/frames';
import type { CanvasFrame } from './frames/hold';
import { showVideo, videoOf } from './players';

const MIRRORED = { transform: [{ scaleX: -1 }] };
const filling = (fit: string) =>
  `position:absolute;inset:0;width:100%;height:100%;object-fit:${fit}`;

export function VideoView({
  track,
  mirrored,
  fit,
  held,
  style,
}: VideoViewProps) {
  const view = useRef<View & HTMLElement>(null);

  useLayoutEffect(() => {
    videoOf(track).style.cssText = filling(fit);
    return view.current ? showVideo(track, view.current) : undefined;
  }, [track, fit]);

  useLayoutEffect(() => {
    const canvas = (held as CanvasFrame | null | undefined)?.canvas;
    if (canvas) {
      canvas.style.cssText = filling(fit);
      view.current?.append(canvas);
      return () => canvas.remove();
    }
  }, [held, fit]);

  return <View ref={view} style={[style, mirrored && MIRRORED]} />;
}
