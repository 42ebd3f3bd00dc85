import type { TextStyle } from 'react-native';

const shared = {
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  onPrimarySoft: '#EFF6FF',
  primaryDeep: '#1D4ED8',
  primaryRing: '#93C5FD',
  danger: '#DC2626',
  success: '#22C55E',
  warning: '#F59E0B',
  scrim: 'rgba(2, 6, 23, 0.6)',
  /** Behind controls and words that lie on a picture, and the words themselves. */
  overlay: 'rgba(15, 23, 42, 0.88)',
  onOverlay: '#F9FAFB',
  /** Beside a picture that does not fill its frame. */
  matte: '#020617',
};

export const lightPalette = {
  ...shared,
  background: '#F9FAFB',
  surface: '#FFFFFF',
  text: '#111827',
  secondary: '#6B7280',
  border: '#D1D5DB',
  divider: '#E5E7EB',
  link: '#2563EB',
  dangerText: '#DC2626',
  shadow: 'rgba(15, 23, 42, 0.07)',
  tones: {
    blue: { fill: '#DBEAFE', ink: '#1D4ED8' },
    amber: { fill: '#FEF3C7', ink: '#92400E' },
    green: { fill: '#D1FAE5', ink: '#065F46' },
    purple: { fill: '#F3E8FF', ink: '#6B21A8' },
    red: { fill: '#FEE2E2', ink: '#B91C1C' },
    grey: { fill: '#F3F4F6', ink: '#4B5563' },
  },
};

export type Palette = typeof lightPalette;
export type Tone = keyof Palette['tones'];
export type ColorName = Exclude<keyof Palette, 'tones'>;

export const darkPalette: Palette = {
  ...shared,
  background: '#0F172A',
  surface: '#1E293B',
  text: '#F9FAFB',
  secondary: '#9CA3AF',
  border: '#4B5563',
  divider: '#334155',
  link: '#60A5FA',
  dangerText: '#F87171',
  shadow: 'rgba(0, 0, 0, 0.3)',
  tones: {
    blue: { fill: '#1E3A8A', ink: '#BFDBFE' },
    amber: { fill: '#78350F', ink: '#FDE68A' },
    green: { fill: '#064E3B', ink: '#A7F3D0' },
    purple: { fill: '#581C87', ink: '#E9D5FF' },
    red: { fill: '#7F1D1D', ink: '#FECACA' },
    grey: { fill: '#334155', ink: '#E5E7EB' },
  },
};

/** Each carries white initials at a contrast of 4.5:1. */
export const AVATAR_COLORS = [
  '#7C3AED',
  '#0F766E',
  '#B45309',
  '#BE185D',
  '#1D4ED8',
  '#4D7C0F',
];

export const FONT = 'Inter';

const face = (
  fontSize: number,
  fontWeight: TextStyle['fontWeight'],
  lineHeight: number,
) => ({
  fontFamily: FONT,
  fontSize,
  fontWeight,
  lineHeight,
});

export const TYPE = {
  hero: face(26, '800', 32),
  title: face(20, '700', 26),
  section: face(18, '700', 24),
  button: face(16, '700', 22),
  row: face(15, '600', 21),
  body: face(15, '400', 21),
  label: face(13, '600', 18),
  meta: face(12, '400', 17),
  tag: face(12, '600', 16),
};

export const SPACE = { gutter: 20, section: 28, row: 10 };
export const RADIUS = {
  chip: 12,
  control: 14,
  dialog: 16,
  row: 18,
  card: 20,
  sheet: 28,
  hero: 32,
  round: 999,
};

/** The smallest thing that a gloved thumb can hit. */
export const TARGET = 48;
export const CONTROL_HEIGHT = 52;

/** Centres a page's content on a wide window. */
export const COLUMN = {
  width: '100%',
  maxWidth: 920,
  alignSelf: 'center',
  paddingHorizontal: SPACE.gutter,
} as const;
export const FILL = {
  position: 'absolute',
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
} as const;
export const CENTER = {
  alignItems: 'center',
  justifyContent: 'center',
} as const;
export const ROW = { flexDirection: 'row', alignItems: 'center' } as const;
