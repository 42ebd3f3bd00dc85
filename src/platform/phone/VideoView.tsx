import { Image, View } from 'react-native';
import { RTCView } from 'react-native-webrtc';
import { FILL } from '../../constants/theme';
import { useWatched } from '../../hooks/useWatched';
import type { VideoViewProps } from '../../types/frames';
import type { JpegFrame } from './frames/hold';
import { sourceOf } from './videoSources';

/** Android stacks videos apart from other views. Cropped ones are thumbnails, which lie on the large one. */
const LAYERS = { contain: 0, cover: 1 };
const MIRRORED = { transform: [{ scaleX: -1 }] };

export function VideoView({
  track,
  mirrored,
  fit,
  held,
  style,
}: VideoViewProps) {
  const source = useWatched(sourceOf(track));
  return (
    <View style={style}>
      {source && (
        <RTCView
          key={source.streamUrl}
          testID="video"
          streamURL={source.streamUrl}
          mirror={mirrored}
          objectFit={fit}
          zOrder={LAYERS[fit]}
          style={FILL}
        />
      )}
      {held && (
        <Image
          testID="held-frame"
          source={(held as JpegFrame).image}
          resizeMode={fit}
          fadeDuration={0}
          style={[FILL, mirrored && MIRRORED]}
        />
      )}
    </View>
  );
}
