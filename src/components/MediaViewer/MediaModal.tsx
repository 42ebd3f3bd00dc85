import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Item } from '../../../core/media/model';
import { kindAndTime } from '../../utils/media';
import { DarkArea } from '../DarkArea/DarkArea';
import { Layer } from '../Layer/Layer';
import { Notices } from '../Notices/Notices';
import { MediaViewer } from './MediaViewer';
import { SaveButton } from './SaveButton';
import { ViewerHeader } from './ViewerHeader';

/** An item on the whole screen, over whatever is going on. It is open while it is mounted. */
export function MediaModal({ item, onClose }: { item: Item; onClose(): void }) {
  return (
    <Layer
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={item.name}
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {/* A modal is a native window of its own, with its own insets. */}
      <SafeAreaProvider>
        <DarkArea>
          <ViewerHeader
            title={item.name}
            detail={kindAndTime(item)}
            onBack={onClose}
          >
            <SaveButton item={item} />
          </ViewerHeader>
          <MediaViewer item={item} />
        </DarkArea>
        <Notices />
      </SafeAreaProvider>
    </Layer>
  );
}
