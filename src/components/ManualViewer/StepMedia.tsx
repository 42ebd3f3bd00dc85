import Maximize from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { View } from 'react-native';
import type { Item } from '../../../core/media/model';
import { FILL } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useStyles } from '../../hooks/usePalette';
import { IconButton } from '../Button/IconButton';
import { MediaModal } from '../MediaViewer/MediaModal';
import { MediaViewer } from '../MediaViewer/MediaViewer';
import { viewerStyles } from './ManualViewer.styles';

/** At most this much of the window, so that there is always room to scroll by. */
const HEIGHT_SHARE = 0.5;
/** A video's seek bar and buttons, which lie below its picture. */
const PLAYER_CONTROLS = 104;

export function StepMedia({ item }: { item: Item }) {
  const styles = useStyles(viewerStyles);
  const window = useLayout();
  const [width, setWidth] = useState(0);
  const [enlarged, setEnlarged] = useState(false);
  const natural =
    item.width && item.height ? (width * item.height) / item.width : Infinity;
  const height =
    Math.min(natural, window.height * HEIGHT_SHARE) +
    (item.kind === 'video' ? PLAYER_CONTROLS : 0);

  return (
    <View
      testID="step-media"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.media, { height }]}
    >
      {enlarged ? (
        <MediaModal item={item} onClose={() => setEnlarged(false)} />
      ) : (
        <MediaViewer item={item} />
      )}
      {/* Lets a drag or the wheel scroll the step. Zooming is for the full screen. */}
      {item.kind === 'photo' && (
        <View
          style={FILL}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => setEnlarged(true)}
        />
      )}
      <IconButton
        kind="onPicture"
        icon={Maximize}
        label="Full screen"
        onPress={() => setEnlarged(true)}
        style={styles.enlarge}
      />
    </View>
  );
}
