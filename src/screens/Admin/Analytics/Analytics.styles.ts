import { StyleSheet } from 'react-native';
import { FONT, ROW, SPACE, type Palette } from '../../../constants/theme';

export const CHART_HEIGHT = 200;

export const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.row },
  figure: { flexGrow: 1, flexBasis: '40%', gap: 6 },
  figureOfFour: { flexBasis: '22%' },
  figureLine: { ...ROW, gap: 10 },
  value: { flexShrink: 1 },
  chartCard: { flexGrow: 1, flexShrink: 1, flexBasis: 360 },
  plot: { height: CHART_HEIGHT, overflow: 'hidden' },
});

export const chartTheme = (palette: Palette) => ({
  background: palette.surface,
  plotBackground: palette.surface,
  grid: palette.divider,
  axis: palette.border,
  text: palette.text,
  mutedText: palette.secondary,
  series: [palette.link],
  typography: { fontFamily: FONT, axisLabelSize: 12 },
  tooltip: {
    background: palette.background,
    border: palette.border,
    text: palette.text,
    mutedText: palette.secondary,
  },
});
