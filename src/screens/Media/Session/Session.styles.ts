import { StyleSheet } from 'react-native';
import { ROW, SPACE, type Palette } from '../../../constants/theme';

export const LOG_ICON = 32;

export const sessionStyles = (palette: Palette) =>
  StyleSheet.create({
    sections: { gap: SPACE.section },
    columns: { flexDirection: 'row' },
    column: { flex: 1 },
    section: { gap: SPACE.row },
    facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12 },
    fact: { flexGrow: 1, gap: 2, paddingHorizontal: 4 },
    divided: { borderLeftWidth: 1, borderLeftColor: palette.divider },
    excerpt: { paddingTop: 6 },
    action: { ...ROW, gap: 12 },
    words: { flex: 1 },
    // Joins the icons of the action log.
    thread: {
      position: 'absolute',
      top: LOG_ICON,
      bottom: LOG_ICON,
      left: 16 + LOG_ICON / 2 - 1,
      width: 2,
      backgroundColor: palette.divider,
    },
  });
