import { StyleSheet } from 'react-native';
import {
  CENTER,
  FILL,
  RADIUS,
  ROW,
  SPACE,
  type Palette,
} from '../../../constants/theme';

const ANSWER_SIZE = 76;

export const incomingStyles = (palette: Palette) =>
  StyleSheet.create({
    screen: {
      ...CENTER,
      flexGrow: 1,
      gap: 48,
      padding: SPACE.section,
    },
    across: { flexDirection: 'row', gap: SPACE.gutter, paddingVertical: 8 },
    who: {
      alignItems: 'center',
      flexShrink: 1,
      gap: 8,
      width: '100%',
      maxWidth: 420,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    portrait: { margin: SPACE.section },
    wave: {
      ...FILL,
      borderRadius: RADIUS.round,
      backgroundColor: palette.link,
    },
    answers: { flexDirection: 'row', gap: 48 },
    answer: {
      alignItems: 'center',
      gap: 10,
      padding: 12,
      borderRadius: RADIUS.card,
    },
    disc: {
      ...CENTER,
      width: ANSWER_SIZE,
      height: ANSWER_SIZE,
      borderRadius: RADIUS.round,
    },
    waitingArea: {
      position: 'absolute',
      left: 0,
      right: 0,
      alignItems: 'center',
      paddingHorizontal: 12,
      pointerEvents: 'box-none',
    },
    waiting: {
      width: '100%',
      maxWidth: 420,
      borderWidth: 1.5,
      borderColor: palette.link,
    },
    choices: { ...ROW, flexWrap: 'wrap', gap: SPACE.row },
    choice: { flexGrow: 1 },
  });
