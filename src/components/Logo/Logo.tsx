import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { MARK_COLORS } from '../../../core/marks/model';
import { usePalette } from '../../hooks/usePalette';

/** A viewfinder with a part ringed in it. */
export function Logo({ size }: { size: number }) {
  const palette = usePalette();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 64 64"
      fill="none"
      strokeWidth={4}
      strokeLinecap="round"
    >
      <Rect width={64} height={64} rx={16} fill={palette.primaryDeep} />
      <Path
        d="M13 23v-4a6 6 0 0 1 6-6h4M41 13h4a6 6 0 0 1 6 6v4M51 41v4a6 6 0 0 1-6 6h-4M23 51h-4a6 6 0 0 1-6-6v-4"
        stroke={palette.onPrimary}
      />
      <Path d="M35 22.5a10 10 0 1 0 6.5 6.5" stroke={MARK_COLORS.Yellow} />
      <Circle cx={32} cy={32} r={3} fill={palette.onPrimary} />
    </Svg>
  );
}
