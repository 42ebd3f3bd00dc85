import { StyleSheet } from 'react-native';
import {
  CENTER,
  COLUMN,
  FILL,
  FONT,
  RADIUS,
  ROW,
  TARGET,
  type Palette,
} from '../../constants/theme';

const LINE = 22;
const FIELD_BORDER = 1.5;
const column = { ...COLUMN, paddingHorizontal: 16 };

export const threadStyles = (palette: Palette) =>
  StyleSheet.create({
    fill: { flex: 1 },
    messages: { ...column, paddingVertical: 8 },
    block: { flexDirection: 'column-reverse' },
    vacant: { ...column, ...CENTER, flexGrow: 1, gap: 6, maxWidth: 420 },
    toNewest: {
      position: 'absolute',
      right: 16,
      bottom: 8,
      boxShadow: `0 4px 12px ${palette.shadow}`,
    },

    bar: {
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: palette.surface,
    },
    raised: { boxShadow: `0 -4px 16px ${palette.shadow}` },
    barContent: { ...column, gap: 8, paddingVertical: 12 },
    line: { ...ROW, alignItems: 'flex-end', gap: 8 },
    box: {
      ...ROW,
      alignItems: 'flex-end',
      flex: 1,
      borderWidth: FIELD_BORDER,
      borderColor: palette.border,
      borderRadius: TARGET / 2,
    },
    focused: { borderColor: palette.link },
    disabled: {
      backgroundColor: palette.background,
      borderColor: palette.divider,
    },
    accessory: { margin: -FIELD_BORDER, marginLeft: -12 },
    field: { flex: 1, maxHeight: 6 * LINE, overflow: 'hidden' },
    lowField: { maxHeight: 3 * LINE },
    words: {
      paddingHorizontal: 16,
      paddingTop: 11,
      paddingBottom: 12,
      fontFamily: FONT,
      // Phone browsers zoom the page into any smaller field.
      fontSize: 16,
      lineHeight: LINE,
      color: palette.text,
    },
    gauge: { opacity: 0 },
    // The box shows the focus.
    input: { ...FILL, outlineStyle: 'solid', outlineWidth: 0 },
  });
