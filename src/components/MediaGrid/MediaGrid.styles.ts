import { StyleSheet } from 'react-native';
import { COLUMN, ROW, SPACE } from '../../constants/theme';

export const GAP = 8;
const LARGEST_TILE = 176;

/** At least three tiles across, and more as there is room. */
export function gridFor(width: number) {
  const columns = Math.max(3, Math.ceil((width + GAP) / (LARGEST_TILE + GAP)));
  return { columns, size: Math.floor((width + GAP) / columns - GAP) };
}

export const styles = StyleSheet.create({
  row: { ...COLUMN, paddingBottom: GAP },
  day: { paddingTop: 14, paddingBottom: SPACE.row },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  showAll: { width: '100%' },
  foot: { ...COLUMN, paddingTop: SPACE.row, paddingBottom: SPACE.section },
  // The chips scroll from edge to edge, past the gutter.
  strip: { marginHorizontal: -SPACE.gutter, flexGrow: 0 },
  chips: { ...ROW, gap: GAP, paddingHorizontal: SPACE.gutter },
});
