import Signal from 'lucide-react-native/icons/signal';
import SignalHigh from 'lucide-react-native/icons/signal-high';
import SignalMedium from 'lucide-react-native/icons/signal-medium';
import { Pill } from '../../../../components/Pill/Pill';
import { useQuality } from '../../../../hooks/call/useQuality';

const LOOKS = {
  good: { label: 'Good connection', icon: Signal, tone: 'onPicture' },
  fair: { label: 'Fair connection', icon: SignalHigh, tone: 'amber' },
  weak: { label: 'Weak connection', icon: SignalMedium, tone: 'red' },
} as const;

export function QualityPill({ evenIfGood }: { evenIfGood?: boolean }) {
  const quality = useQuality();
  return quality && (evenIfGood || quality !== 'good') ? (
    <Pill {...LOOKS[quality]} />
  ) : null;
}
