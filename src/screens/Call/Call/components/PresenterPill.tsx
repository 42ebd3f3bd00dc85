import AudioLines from 'lucide-react-native/icons/audio-lines';
import MicOff from 'lucide-react-native/icons/mic-off';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Pill } from '../../../../components/Pill/Pill';
import type { Person } from '../../../../hooks/call/usePeople';

export const whose = (person: Person) =>
  person.isMe ? 'Your' : `${person.name}’s`;

function iconFor({ micOn, speaking, platform }: Person) {
  if (!micOn || speaking) {
    return speaking ? AudioLines : MicOff;
  }
  return platform === 'pc' ? Monitor : Smartphone;
}

/** Says whose picture the large tile shows. */
export function PresenterPill({ presenter }: { presenter: Person }) {
  if (presenter.link === 'interrupted') {
    return (
      <Pill
        tone="amber"
        icon={WifiOff}
        label={`Waiting for ${presenter.name}`}
      />
    );
  }
  return presenter.name ? (
    <Pill
      tone="onPicture"
      icon={iconFor(presenter)}
      label={`${whose(presenter)} ${presenter.sharingScreen ? 'screen' : 'camera'}`}
    />
  ) : null;
}
