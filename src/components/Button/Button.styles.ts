import { StyleSheet } from 'react-native';
import {
  CENTER,
  CONTROL_HEIGHT,
  RADIUS,
  type Palette,
} from '../../constants/theme';

export const buttonColors = (palette: Palette) => ({
  primary: { fill: palette.primary, ink: palette.onPrimary },
  soft: palette.tones.blue,
  neutral: palette.tones.grey,
  surface: { fill: palette.surface, ink: palette.text },
  inverse: { fill: palette.text, ink: palette.background },
  danger: { fill: palette.danger, ink: palette.onPrimary },
  softDanger: palette.tones.red,
  link: { fill: 'transparent', ink: palette.link },
  onHero: { fill: palette.primaryDeep, ink: palette.onPrimary },
  onPicture: { fill: palette.overlay, ink: palette.onOverlay },
});
export type ButtonKind = keyof ReturnType<typeof buttonColors>;

export const styles = StyleSheet.create({
  button: {
    ...CENTER,
    flexDirection: 'row',
    gap: 8,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
  round: { ...CENTER, borderRadius: RADIUS.round },
});
