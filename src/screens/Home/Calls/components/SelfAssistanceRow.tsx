import { useNavigation } from '@react-navigation/native';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import { ActivityIndicator } from 'react-native';
import { ErrorText } from '../../../../components/ErrorText/ErrorText';
import { IconTile } from '../../../../components/IconTile/IconTile';
import { ListRow } from '../../../../components/ListRow/ListRow';
import { useTask } from '../../../../hooks/useTask';
import { createSession } from '../../../../services/call/entry';
import type { MemberNavigation } from '../../../../types/navigation';

export function SelfAssistanceRow() {
  const navigation = useNavigation<MemberNavigation>();
  const start = useTask(async () =>
    navigation.navigate('Room', await createSession('self')),
  );
  return (
    <>
      <ListRow
        bare
        leading={<IconTile icon={ScanEye} tone="green" size={52} />}
        title="Self-assistance"
        detail="Try the tools or record a fix"
        trailing={
          start.busy ? <ActivityIndicator aria-label="Opening" /> : undefined
        }
        onPress={start.run}
      />
      <ErrorText message={start.error} />
    </>
  );
}
