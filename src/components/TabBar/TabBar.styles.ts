import { StyleSheet } from 'react-native';
import { CENTER, RADIUS, TARGET, type Palette } from '../../constants/theme';

export const tabBarStyles = (palette: Palette) =>
  StyleSheet.create({
    bar: {
      borderTopLeftRadius: 25,
      borderTopRightRadius: 25,
      backgroundColor: palette.surface,
      boxShadow: `0 -4px 16px ${palette.shadow}`,
    },
    barTabs: { flexDirection: 'row' },
    rail: {
      width: 104,
      borderRightWidth: 1,
      borderRightColor: palette.divider,
      backgroundColor: palette.surface,
    },
    railTabs: { gap: 6, paddingHorizontal: 12 },
    logo: { alignItems: 'center', paddingVertical: 28 },
    tab: { ...CENTER, gap: 4, height: 70, borderRadius: RADIUS.row },
    inBar: { flex: 1 },
    low: { flexDirection: 'row', gap: 14, height: TARGET },
    icon: {
      paddingVertical: 4,
      paddingHorizontal: 16,
      borderRadius: RADIUS.round,
    },
    activeIcon: { backgroundColor: palette.tones.blue.fill },
    badge: { position: 'absolute', top: -8, left: 14 },
  });
