import { memo } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import type { Watchable } from '../../../core/emitter';
import {
  bundleMarks,
  shapeOfBundle,
  type Bundle,
} from '../../../core/marks/bundles';
import type { PlacedMark, Sightings } from '../../../core/marks/placing';
import {
  longSideOf,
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

const looksTheSame = (a: Placing & Bundle, b: Placing & Bundle) =>
  a.viewport === b.viewport &&
  a.opacity === b.opacity &&
  a.posed.length === b.posed.length &&
  a.posed.every(
    ({ mark, pose }, place) =>
      mark === b.posed[place].mark &&
      pose.every(
        (factor, index) =>
          Math.abs(factor - b.posed[place].pose[index]) <
          UNNOTICED / longSideOf(b.viewport),
      ),
  );

const BundleView = memo(
  ({ viewport, zoom, ...bundle }: Placing & Bundle) => (
    <MarkShapeView
      testID={`mark-${bundle.posed[0].mark.type}`}
      shape={shapeOfBundle(bundle, viewport, zoom)}
      opacity={bundle.opacity}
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
export function MarkLayer({ marks, sightings, container, ...placing }: Props) {
  const styles = useStyles(canvasStyles);
  const bundles = bundleMarks(marks, useWatched(sightings));
  return (
    <View style={styles.marks}>
      <Svg {...container}>
        {bundles.map(bundle => (
          <BundleView key={bundle.posed[0].mark.id} {...bundle} {...placing} />
        ))}
      </Svg>
    </View>
  );
}
