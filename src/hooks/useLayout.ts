import { useWindowDimensions } from 'react-native';

const WIDE = 900;
const SHORT = 500;

/** `wide` is a PC or a tablet on its side, `short` a phone on its side, and `across` either. */
export function useLayout() {
  const { width, height } = useWindowDimensions();
  const short = height < SHORT && width > height;
  const wide = width >= WIDE && !short;
  return { width, height, short, wide, across: wide || short };
}
