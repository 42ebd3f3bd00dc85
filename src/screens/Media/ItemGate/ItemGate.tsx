import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { FILE_GONE, type Item } from '../../../../core/media/model';
import { DarkArea } from '../../../components/DarkArea/DarkArea';
import { ViewerHeader } from '../../../components/MediaViewer/ViewerHeader';
import {
  ViewerCard,
  ViewerStatus,
} from '../../../components/MediaViewer/ViewerStatus';
import { useItem } from '../../../hooks/media/useItem';
import { useOnline } from '../../../hooks/useStore';

const OFFLINE = 'It will open when you are back online.';

interface Props {
  id: string;
  /** The only kind that the screen can work on. */
  kind?: Item['kind'];
  children(item: Item): ReactNode;
}

/** The dark ground of a screen about one item, which stands in for it while it is loading or gone. */
export function ItemGate({ id, kind, children }: Props) {
  const navigation = useNavigation();
  const online = useOnline();
  const { item, error, reload } = useItem(id);
  if (item && (!kind || item.kind === kind)) {
    return <DarkArea>{children(item)}</DarkArea>;
  }
  return (
    <DarkArea>
      <ViewerHeader title="File" onBack={navigation.goBack} />
      {item !== undefined ? (
        <ViewerCard
          icon={Lock}
          tone="grey"
          title="Not available"
          line={FILE_GONE}
        />
      ) : (
        <ViewerStatus error={online ? error : OFFLINE} retry={reload} />
      )}
    </DarkArea>
  );
}
