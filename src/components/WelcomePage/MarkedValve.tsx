import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { MARK_COLORS } from '../../../core/marks/model';
import { FONT } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';

/** A pipe with a gauge and a valve, marked up as in a call. */
export function MarkedValve() {
  const { primary, primaryDeep, primaryRing, overlay, onOverlay } =
    usePalette();
  return (
    <Svg
      aria-hidden
      width={400}
      height={290}
      viewBox="0 0 400 290"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Rect width={400} height={290} rx={28} fill={primaryDeep} />
      <G stroke={primaryRing} strokeWidth={4} fill={primary}>
        <Path d="M28 212h344v36H28zM96 212v-44h16v44zM252 212v-52h16v52z" />
        <Rect x={226} y={200} width={68} height={60} rx={12} />
        <Path d="M206 198h12v64h-12zM302 198h12v64h-12zM44 202h10v56H44z" />
        <Circle cx={104} cy={136} r={34} />
        <Path d="M104 136l16-16M82 136h4M104 114v4M122 136h4" />
        <Circle cx={260} cy={132} r={40} />
        <Circle cx={260} cy={132} r={30} fill={primaryDeep} />
        <Path d="M260 102v60M234 117l52 30M234 147l52-30" />
        <Circle cx={260} cy={132} r={8} />
      </G>
      <Path
        d="M268 76c-38-4-66 22-64 58s32 56 62 53 54-28 50-60c-3-26-28-48-68-44"
        stroke={MARK_COLORS.Yellow}
        strokeWidth={6}
      />
      <Path
        d="M44 52l32 50m-24-7l24 7 4-25"
        stroke={MARK_COLORS.Cyan}
        strokeWidth={6}
      />
      <Rect
        x={172}
        y={24}
        width={176}
        height={36}
        rx={10}
        fill={overlay}
        stroke={MARK_COLORS.Yellow}
        strokeWidth={2}
      />
      <Text
        x={260}
        y={47}
        textAnchor="middle"
        fontFamily={FONT}
        fontSize={15}
        fontWeight="600"
        fill={onOverlay}
      >
        Close this one first
      </Text>
    </Svg>
  );
}
