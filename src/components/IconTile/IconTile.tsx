import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { CENTER, type Tone } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon: Icon, tone = 'blue', size = 44 }: Props) {
  const { fill, ink } = usePalette().tones[tone];
  return (
    <View
      aria-hidden
      style={[
        CENTER,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: fill,
        },
      ]}
    >
      <Icon size={size / 2} color={ink} />
    </View>
  );
}
