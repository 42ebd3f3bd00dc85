import { G, Path, Rect, Text } from 'react-native-svg';
import { pathData } from '../../../core/marks/curves';
import {
  HALO_COLOR,
  HALO_OPACITY,
  LABEL_OPACITY,
  LABEL_TEXT_COLOR,
  type MarkShape,
} from '../../../core/marks/shapes';
import { FONT } from '../../constants/theme';

interface Props {
  shape: MarkShape;
  opacity?: number;
  testID?: string;
}

/** One mark, inside an Svg. */
export function MarkShapeView({ shape, ...group }: Props) {
  if (shape.kind === 'ink') {
    const d = pathData(shape.curves);
    return (
      <G fill="none" strokeLinecap="round" strokeLinejoin="round" {...group}>
        <Path
          d={d}
          stroke={HALO_COLOR}
          strokeOpacity={HALO_OPACITY}
          strokeWidth={shape.haloWidth}
        />
        <Path d={d} stroke={shape.color} strokeWidth={shape.width} />
      </G>
    );
  }
  return (
    <G {...group}>
      <Rect
        {...shape.box}
        rx={shape.radius}
        fill={HALO_COLOR}
        fillOpacity={LABEL_OPACITY}
        stroke={shape.color}
        strokeWidth={shape.borderWidth}
      />
      {shape.lines.map(({ text, x, y }, index) => (
        <Text
          key={index}
          x={x}
          y={y}
          textAnchor="middle"
          fontFamily={FONT}
          fontWeight="600"
          fontSize={shape.fontSize}
          fill={LABEL_TEXT_COLOR}
        >
          {text}
        </Text>
      ))}
    </G>
  );
}
