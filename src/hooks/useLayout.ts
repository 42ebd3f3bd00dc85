import { useWindowDimensions } from 'react-native';

const WIDE = 900;
const SHORT = 500;

/** `wide` is a PC or a tablet on its side, and `short` a phone on its side. */
export function useLayout() {
  const { width, height } = useWindowDimensions();
  const short = height < SHORT && width > height;
  return { width, height, short, wide: width >= WIDE && !short };
}
