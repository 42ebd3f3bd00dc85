import { View } from 'react-native';
import { AppText } from '../../../../components/AppText/AppText';
import { Avatar } from '../../../../components/Avatar/Avatar';
import type { Person } from '../../../../hooks/call/usePeople';
import { useStyles } from '../../../../hooks/usePalette';
import { whose } from './PresenterPill';
import { stageStyles } from './Stage.styles';

function reason(presenter: Person) {
  if (presenter.paused) {
    return `${whose(presenter)} video is paused`;
  }
  return presenter.cameraOn || presenter.sharingScreen
    ? 'Waiting for the picture…'
    : `${whose(presenter)} camera is off`;
}

export function NoPicture({ presenter }: { presenter: Person }) {
  const styles = useStyles(stageStyles);
  return (
    <View style={styles.noPicture}>
      {!!presenter.name && <Avatar name={presenter.name} size={88} />}
      <AppText color="secondary" centered>
        {reason(presenter)}
      </AppText>
    </View>
  );
}
