import { StyleSheet } from 'react-native';
import { RADIUS, ROW, type Palette } from '../../../constants/theme';

export const SIDE_WIDTH = 320;

export const callStyles = (palette: Palette) =>
  StyleSheet.create({
    screen: { flex: 1 },
    across: { flexDirection: 'row' },
    roomy: { paddingLeft: 10, paddingRight: 20, paddingBottom: 8 },
    side: { width: SIDE_WIDTH, gap: 12, marginLeft: 6, paddingBottom: 12 },
    people: { gap: 12 },
    hidden: { display: 'none' },

    header: { ...ROW, gap: 8, padding: 10 },
    uprightHeader: {
      flexDirection: 'column',
      justifyContent: 'center',
      gap: 12,
      paddingRight: 0,
    },
    wideHeader: { ...ROW, gap: 12, paddingHorizontal: 20, paddingVertical: 10 },
    words: { flex: 1 },
    shrink: { flexShrink: 1 },

    shutter: {
      position: 'absolute',
      right: 10,
      bottom: 10,
      borderRadius: RADIUS.round,
      boxShadow: `0 0 0 2px ${palette.scrim}`,
    },
    prompt: { gap: 8 },
    floatingPrompt: {
      position: 'absolute',
      top: 46,
      alignSelf: 'center',
      width: '94%',
      maxWidth: 380,
      padding: 12,
      backgroundColor: palette.overlay,
    },
    line: { ...ROW, gap: 8 },
    key: {
      minWidth: 36,
      paddingHorizontal: 10,
      paddingVertical: 4,
      borderRadius: RADIUS.chip / 2,
      backgroundColor: palette.tones.grey.fill,
    },
  });
