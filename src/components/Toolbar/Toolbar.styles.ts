import { StyleSheet } from 'react-native';
import { CENTER, RADIUS, TARGET, type Palette } from '../../constants/theme';

/** The width of a button's place: the least on a phone, and with room to spare. */
export const SLOT = { tight: 50, roomy: 68 };

export const toolbarStyles = (palette: Palette) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      justifyContent: 'center',
      paddingHorizontal: 4,
      paddingTop: 12,
      paddingBottom: 8,
    },
    upright: {
      flexWrap: 'wrap',
      alignContent: 'center',
      rowGap: 8,
      width: 128,
      paddingTop: 8,
    },
    inRow: { flex: 1, minWidth: 0, maxWidth: SLOT.roomy },
    apart: { marginLeft: 20 },
    inColumn: { width: '50%' },
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 16 },
    inGrid: { width: '25%' },
    button: { alignItems: 'center', gap: 4, borderRadius: RADIUS.dialog },
    tile: {
      ...CENTER,
      width: TARGET,
      height: TARGET,
      borderRadius: RADIUS.dialog,
      backgroundColor: palette.surface,
    },
    tileInSheet: { backgroundColor: palette.tones.grey.fill },
    on: { backgroundColor: palette.primary },
    alert: { backgroundColor: palette.danger },
    swatch: {
      position: 'absolute',
      top: 5,
      right: 5,
      width: 9,
      height: 9,
      borderRadius: RADIUS.round,
    },
    count: { position: 'absolute', top: -5, right: -3 },
    // Wider than a tight place, so that "Unfreeze" is not cut short.
    caption: { width: SLOT.roomy, maxWidth: SLOT.roomy, fontSize: 11 },
  });
