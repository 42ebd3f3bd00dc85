import SignalHigh from 'lucide-react-native/icons/signal';
import SignalLow from 'lucide-react-native/icons/signal-low';
import SignalMedium from 'lucide-react-native/icons/signal-medium';
import { Pill } from '../../../../components/Pill/Pill';
import { useQuality } from '../../../../hooks/call/useQuality';

const LOOKS = {
  good: { label: 'Good connection', icon: SignalHigh, tone: 'onPicture' },
  fair: { label: 'Fair connection', icon: SignalMedium, tone: 'amber' },
  weak: { label: 'Weak connection', icon: SignalLow, tone: 'red' },
} as const;

export function QualityPill({ evenIfGood }: { evenIfGood?: boolean }) {
  const quality = useQuality();
  return quality && (evenIfGood || quality !== 'good') ? (
    <Pill {...LOOKS[quality]} />
  ) : null;
}
