import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AVATAR_COLORS } from '../../constants/theme';
import { initials } from '../../utils/format';
import { AppText } from '../AppText/AppText';
import { styles } from './Avatar.styles';

interface Props {
  name: string;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** A person keeps one colour wherever they appear. */
export const personColor = (name: string) =>
  AVATAR_COLORS[
    Array.from(name).reduce(
      (sum, letter, index) => sum + letter.charCodeAt(0) * (index + 1),
      0,
    ) % AVATAR_COLORS.length
  ];

export function Avatar({ name, size = 44, style }: Props) {
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: personColor(name) },
        style,
      ]}
    >
      <AppText
        variant="button"
        color="onPrimary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.34, lineHeight: size * 0.5 }}
      >
        {name && initials(name)}
      </AppText>
    </View>
  );
}
