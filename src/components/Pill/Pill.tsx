import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { Tone } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';
import { AppText } from '../AppText/AppText';
import { buttonColors } from '../Button/Button.styles';
import { styles } from './Pill.styles';

interface Props {
  label: string;
  tone?: Tone | 'primary' | 'danger' | 'onPicture';
  icon?: LucideIcon;
}

/** A small status label. */
export function Pill({ label, tone = 'grey', icon: Icon }: Props) {
  const palette = usePalette();
  const { fill, ink } = { ...palette.tones, ...buttonColors(palette) }[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      {Icon && <Icon size={14} color={ink} />}
      <AppText
        variant="tag"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={[styles.label, { color: ink }]}
      >
        {label}
      </AppText>
    </View>
  );
}
