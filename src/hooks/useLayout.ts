import { useWindowDimensions } from 'react-native';

const WIDE = 900;
const SHORT = 500;

/** `wide` is a PC or a tablet on its side, `short` a phone on its side, and `across` either. */
export function useLayout() {
  const { width, height } = useWindowDimensions();
  // Above its keyboard, an upright phone's window can be wider than high.
  const short = height < SHORT && width >= SHORT;
  const wide = width >= WIDE && !short;
  return { width, height, short, wide, across: wide || short };
}
