import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../../hooks/usePalette';
import { AppText } from '../AppText/AppText';
import { countStyles } from './CountBadge.styles';

/** A count of things waiting. Shows nothing for none. */
export function CountBadge({
  count,
  style,
}: {
  count?: number;
  style?: StyleProp<ViewStyle>;
}) {
  const styles = useStyles(countStyles);
  return count ? (
    <View style={[styles.badge, style]}>
      <AppText variant="tag" color="onPrimary" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  ) : null;
}
