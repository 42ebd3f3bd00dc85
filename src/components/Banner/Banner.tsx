import type { LucideIcon } from 'lucide-react-native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import type { Tone } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';
import { useOnline } from '../../hooks/useStore';
import { AppText } from '../AppText/AppText';
import { styles } from './Banner.styles';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  text: string;
}

export function Banner({ icon: Icon, tone = 'amber', text }: Props) {
  const { fill, ink } = usePalette().tones[tone];
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: fill }]}
    >
      <Icon size={18} color={ink} />
      <AppText variant="label" style={[styles.text, { color: ink }]}>
        {text}
      </AppText>
    </View>
  );
}

/** Shows only while there is no network. `consequence` says what that means on this screen. */
export function NoNetworkBanner({ consequence }: { consequence: string }) {
  return useOnline() ? null : (
    <Banner icon={WifiOff} text={`You are offline. ${consequence}`} />
  );
}
