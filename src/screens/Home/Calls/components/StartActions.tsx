import { useNavigation } from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';
import { View } from 'react-native';
import { Button } from '../../../../components/Button/Button';
import { ErrorText } from '../../../../components/ErrorText/ErrorText';
import { JoinWithCode } from '../../../../components/JoinWithCode/JoinWithCode';
import { useNewSession } from '../../../../hooks/call/useNewSession';
import { useLayout } from '../../../../hooks/useLayout';
import type { MemberNavigation } from '../../../../types/navigation';
import { styles } from '../Calls.styles';
import { SelfAssistanceRow } from './SelfAssistanceRow';

export function StartActions() {
  const navigation = useNavigation<MemberNavigation>();
  const { across } = useLayout();
  const start = useNewSession('call');

  return (
    <View style={across ? styles.actionsAcross : styles.actions}>
      <View style={across ? styles.third : styles.actions}>
        <Button
          label="New call"
          icon={Video}
          busy={start.busy}
          onPress={start.run}
        />
        <ErrorText message={start.error} />
      </View>
      <View style={across && styles.third}>
        <JoinWithCode onFound={call => navigation.navigate('Room', call)} />
      </View>
      <View style={across && styles.third}>
        <SelfAssistanceRow />
      </View>
    </View>
  );
}
