import { memo } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import type { Watchable } from '../../../core/emitter';
import {
  opacityOf,
  sightingOf,
  type PlacedMark,
  type Sightings,
} from '../../../core/marks/placing';
import { shapeOf } from '../../../core/marks/shapes';
import {
  longSideOf,
  type Pose,
  type Size,
  type Viewport,
} from '../../../core/marks/space';
import { useStyles } from '../../hooks/usePalette';
import { useWatched } from '../../hooks/useWatched';
import { MarkShapeView } from '../MarkShapeView/MarkShapeView';
import { canvasStyles } from './MarkCanvas.styles';

/** In view pixels. A smaller movement is not worth drawing. */
const UNNOTICED = 0.2;

interface Placing {
  viewport: Viewport;
  zoom: number;
}
type MarkProps = Placing & { mark: PlacedMark; pose: Pose; opacity: number };

const looksTheSame = (a: MarkProps, b: MarkProps) =>
  a.mark === b.mark &&
  a.viewport === b.viewport &&
  a.opacity === b.opacity &&
  a.pose.every(
    (factor, index) =>
      Math.abs(factor - b.pose[index]) * longSideOf(b.viewport) < UNNOTICED,
  );

const PosedMark = memo(
  ({ mark, pose, opacity, viewport, zoom }: MarkProps) => (
    <MarkShapeView
      testID={`mark-${mark.type}`}
      shape={shapeOf(mark, viewport, pose, zoom)}
      opacity={opacity}
    />
  ),
  looksTheSame,
);

interface Props extends Placing {
  marks: PlacedMark[];
  sightings: Watchable<Sightings>;
  container: Size;
}

/** The only part of the screen that is drawn again for every tracked frame. */
export function MarkLayer({
  marks,
  sightings,
  container,
  viewport,
  zoom,
}: Props) {
  const styles = useStyles(canvasStyles);
  const now = useWatched(sightings);
  return (
    <View style={styles.marks}>
      <Svg {...container}>
        {marks.map(mark => {
          const sighting = sightingOf(mark, now);
          const opacity = opacityOf(sighting);
          return (
            opacity > 0 && (
              <PosedMark
                key={mark.id}
                mark={mark}
                pose={sighting.pose}
                opacity={opacity}
                viewport={viewport}
                zoom={zoom}
              />
            )
          );
        })}
      </Svg>
    </View>
  );
}
