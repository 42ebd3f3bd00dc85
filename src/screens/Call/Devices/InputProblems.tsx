import MicOff from 'lucide-react-native/icons/mic-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect, useState } from 'react';
import { AppState, View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { Banner } from '../../../components/Banner/Banner';
import { Button } from '../../../components/Button/Button';
import { useWatched } from '../../../hooks/useWatched';
import type { LocalMedia } from '../../../services/call/localMedia';
import { device } from '../../../services/environment';
import { explainProblem } from '../../../utils/captureError';
import { styles } from './Devices.styles';

const IN_A_BROWSER =
  'Open the site settings from the icon beside this page’s address, allow the camera and the microphone, and try again.';

/** Says why the camera or the microphone did not open, with the way to the settings. */
export function InputProblems({ media }: { media: LocalMedia }) {
  const { cameraProblem, micProblem } = useWatched(media.state);
  const [wentToSettings, setWentToSettings] = useState(false);
  const { openSettings } = device();

  useEffect(() => {
    if (wentToSettings && openSettings) {
      const subscription = AppState.addEventListener('change', state => {
        if (state === 'active') {
          setWentToSettings(false);
          void media.retry();
        }
      });
      return () => subscription.remove();
    }
  }, [media, wentToSettings, openSettings]);

  function goToSettings() {
    setWentToSettings(true);
    openSettings?.();
  }

  if (!cameraProblem && !micProblem) {
    return null;
  }
  return (
    <View style={styles.problems}>
      {cameraProblem && (
        <Banner
          icon={VideoOff}
          text={explainProblem('camera', cameraProblem)}
        />
      )}
      {micProblem && (
        <Banner icon={MicOff} text={explainProblem('microphone', micProblem)} />
      )}
      {wentToSettings && !openSettings && (
        <AppText color="secondary">{IN_A_BROWSER}</AppText>
      )}
      <View style={styles.links}>
        <Button kind="link" label="Settings" onPress={goToSettings} />
        <Button kind="link" label="Try again" onPress={() => media.retry()} />
      </View>
    </View>
  );
}
