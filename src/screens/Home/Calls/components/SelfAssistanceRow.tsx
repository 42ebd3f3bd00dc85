import ScanEye from 'lucide-react-native/icons/scan-eye';
import { ActivityIndicator } from 'react-native';
import { ErrorText } from '../../../../components/ErrorText/ErrorText';
import { IconTile } from '../../../../components/IconTile/IconTile';
import { ListRow } from '../../../../components/ListRow/ListRow';
import { useNewSession } from '../../../../hooks/call/useNewSession';

export function SelfAssistanceRow() {
  const start = useNewSession('self');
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
