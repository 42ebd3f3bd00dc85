import { StyleSheet } from 'react-native';
import {
  CONTROL_HEIGHT,
  FONT,
  RADIUS,
  ROW,
  type Palette,
} from '../../constants/theme';

const BORDER = 1.5;

export const textFieldStyles = (palette: Palette) =>
  StyleSheet.create({
    field: { gap: 6 },
    line: { ...ROW, gap: 8 },
    box: {
      ...ROW,
      flex: 1,
      borderWidth: BORDER,
      borderColor: palette.border,
      borderRadius: RADIUS.control,
      backgroundColor: palette.surface,
    },
    focused: {
      borderColor: palette.link,
      boxShadow: `0 0 0 1px ${palette.link}`,
    },
    wrong: {
      borderColor: palette.dangerText,
      boxShadow: `0 0 0 1px ${palette.dangerText}`,
    },
    icon: { paddingLeft: 12, marginRight: -6 },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: CONTROL_HEIGHT - 2 * BORDER,
      paddingHorizontal: 14,
      paddingVertical: 12,
      borderRadius: RADIUS.control,
      fontFamily: FONT,
      // Phone browsers zoom the page into any smaller field.
      fontSize: 16,
      color: palette.text,
      // The box shows the focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  });
