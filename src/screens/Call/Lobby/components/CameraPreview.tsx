import VideoOff from 'lucide-react-native/icons/video-off';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/AppText/AppText';
import { ControlButton } from '../../../../components/Button/ControlButton';
import { IconTile } from '../../../../components/IconTile/IconTile';
import { Loading } from '../../../../components/Loading/Loading';
import { FILL } from '../../../../constants/theme';
import { useMediaControls } from '../../../../hooks/call/useMediaControls';
import { useStyles } from '../../../../hooks/usePalette';
import { useWatched } from '../../../../hooks/useWatched';
import type { LocalMedia } from '../../../../services/call/localMedia';
import { device } from '../../../../services/environment';
import { DevicesSheet } from '../../Devices/DevicesSheet';
import { lobbyStyles } from '../Lobby.styles';

export function CameraPreview({ media }: { media: LocalMedia }) {
  const styles = useStyles(lobbyStyles);
  const { ready, camera } = useWatched(media.state);
  const [choosing, setChoosing] = useState(false);
  const controls = useMediaControls(media, () => setChoosing(true));
  const { VideoView } = device();

  return (
    <View testID="preview" style={styles.preview}>
      {camera && (
        <VideoView
          track={camera.track}
          mirrored={camera.mirrored}
          fit="contain"
          style={FILL}
        />
      )}
      <View style={styles.placeholder}>
        {!camera &&
          (ready ? (
            <IconTile icon={VideoOff} tone="grey" size={52} />
          ) : (
            <Loading />
          ))}
        {!camera && (
          <AppText color="secondary" centered>
            {ready
              ? 'Your camera is off'
              : 'Allow the camera and the microphone if you are asked.'}
          </AppText>
        )}
      </View>
      {ready && (
        <View style={styles.toggles}>
          {controls.map(control => (
            <ControlButton
              key={control.id}
              control={control}
              kind={camera ? 'onPicture' : 'surface'}
              size={56}
            />
          ))}
        </View>
      )}
      {choosing && (
        <DevicesSheet media={media} onClose={() => setChoosing(false)} />
      )}
    </View>
  );
}
