import { useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Shrink from 'lucide-react-native/icons/shrink';
import { createWatchable, type Watchable } from '../../../core/emitter';
import {
  shapesInSight,
  type PlacedMark,
  type Sightings,
} from '../../../core/marks/placing';
import type { Size } from '../../../core/marks/space';
import { useTools } from '../../hooks/marks/useTools';
import { ViewportContext } from '../../hooks/marks/useViewport';
import { useZoom } from '../../hooks/marks/useZoom';
import { useStyles } from '../../hooks/usePalette';
import type { MarkEditor } from '../../types/markEditor';
import { IconButton } from '../Button/IconButton';
import { cardSize } from './cardSize';
import { canvasStyles } from './MarkCanvas.styles';
import { MarkLayer } from './MarkLayer';
import { PenOptions } from './PenOptions';
import { TextEntry } from './TextEntry';

interface Props {
  /** The picture's size. Only its shape matters. */
  picture: Size;
  /** The picture itself, which is made to fill the place that the marks refer to. */
  children: ReactNode;
  marks: PlacedMark[];
  /** Where the marks that have keyframes are. */
  sightings?: Watchable<Sightings>;
  /** Without one, the marks are only shown, and a drag moves a zoomed picture. */
  editor?: MarkEditor;
  /** Offers to pin a text to the screen. */
  pinnable?: boolean;
  mirrored?: boolean;
  zoomable?: boolean;
  /** Rounds its corners, and draws in its edges to a picture that nearly fills it. */
  asCard?: boolean;
  /** Lies over the marks, and may call `useViewport`. */
  overlay?: ReactNode;
}

const UNTRACKED = createWatchable<Sightings>({});
const UNMEASURED: Size = { width: 0, height: 0 };

/** A whole picture with marks on it, and the tools that draw them. */
export function MarkCanvas({
  picture,
  children,
  marks,
  sightings = UNTRACKED,
  editor,
  pinnable = false,
  mirrored = false,
  zoomable = false,
  asCard = false,
  overlay,
}: Props) {
  const styles = useStyles(canvasStyles);
  const view = useRef<View>(null);
  const [area, setArea] = useState(UNMEASURED);
  const { width, height } = asCard ? cardSize(picture, area) : area;
  const container = useMemo(() => ({ width, height }), [width, height]);
  const zoom = useZoom({
    view,
    picture,
    container,
    mirrored,
    enabled: zoomable,
  });
  const { viewport, scale } = zoom;
  const { gesture, textAt, closeText } = useTools(view, editor, zoom, () =>
    shapesInSight(marks, sightings.get(), viewport, scale),
  );

  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
    >
      <View
        ref={view}
        style={[
          styles.canvas,
          asCard && styles.card,
          {
            marginHorizontal: (area.width - width) / 2,
            marginVertical: (area.height - height) / 2,
          },
        ]}
      >
        <View
          testID="picture"
          style={[
            styles.picture,
            {
              left: viewport.x,
              top: viewport.y,
              width: viewport.width,
              height: viewport.height,
            },
          ]}
        >
          {children}
        </View>
        {viewport.width > 0 && (
          <MarkLayer
            marks={marks}
            sightings={sightings}
            container={container}
            viewport={viewport}
            zoom={scale}
          />
        )}
        {/* With its own root, it works inside a sheet too. */}
        <GestureHandlerRootView style={styles.touches}>
          <GestureDetector gesture={gesture}>
            <View
              collapsable={false}
              role="img"
              aria-label="Picture with marks"
              style={styles.touches}
            />
          </GestureDetector>
        </GestureHandlerRootView>
        <ViewportContext value={viewport}>{overlay}</ViewportContext>
        {scale > 1 && (
          <IconButton
            kind="onPicture"
            icon={Shrink}
            label="Show the whole picture"
            onPress={zoom.reset}
            style={styles.resetZoom}
          />
        )}
        {editor && <PenOptions />}
        {editor && textAt && (
          <TextEntry
            editor={editor}
            at={textAt}
            pinnable={pinnable}
            onClose={closeText}
          />
        )}
      </View>
    </View>
  );
}
