import ImageOff from 'lucide-react-native/icons/image-off';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { NoNetworkBanner } from '../../../components/Banner/Banner';
import { Button } from '../../../components/Button/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet/ConfirmSheet';
import { HeroHeader } from '../../../components/HeroHeader/HeroHeader';
import { ListStatus } from '../../../components/ListStatus/ListStatus';
import { TileSet } from '../../../components/MediaGrid/TileSet';
import { ScrollPage } from '../../../components/Page/ScrollPage';
import { PendingRecordings } from '../../../components/PendingRecordings/PendingRecordings';
import { ShareToChat } from '../../../components/ShareToChat/ShareToChat';
import { UploadList } from '../../../components/UploadList/UploadList';
import { useOpenItem } from '../../../hooks/media/useOpenItem';
import { useSaved } from '../../../hooks/recording/useSaved';
import { notify } from '../../../services/notices';
import type { MemberScreenProps } from '../../../types/navigation';
import { counted } from '../../../utils/format';
import { styles } from './Finish.styles';

const NOTHING = {
  icon: ImageOff,
  title: 'Nothing was saved',
  line: 'Take a snapshot or record a video to keep what you show.',
};

const summaryOf = (videos: number, snapshots: number) =>
  [
    videos && counted(videos, 'video'),
    snapshots && counted(snapshots, 'snapshot'),
  ]
    .filter(Boolean)
    .join(' and ');

export default function FinishScreen({
  navigation,
  route,
}: MemberScreenProps<'Finish'>) {
  const { session, files, uploading, shareable, videoCount, count, discard } =
    useSaved(route.params.sessionId);
  const open = useOpenItem(files.items);
  const [sheet, setSheet] = useState<'share' | 'discard'>();
  const close = () => setSheet(undefined);
  const goHome = () => navigation.popTo('Home', { screen: 'Calls' });
  const summary = summaryOf(videoCount, count - videoCount);

  const actions = (
    <View style={styles.actions}>
      {count > 0 && (
        <Button
          icon={Send}
          label="Share to chat"
          disabled={shareable.length === 0 || uploading.length > 0}
          onPress={() => setSheet('share')}
          style={styles.action}
        />
      )}
      <Button
        kind={count > 0 ? 'soft' : 'primary'}
        label="Done"
        onPress={goHome}
        style={styles.action}
      />
    </View>
  );

  return (
    <ScrollPage
      header={
        <HeroHeader eyebrow="Self-assistance" title="Finished" card={actions} />
      }
    >
      <NoNetworkBanner consequence="Sharing and discarding need a connection." />
      {count > 0 && (
        <View>
          <AppText role="heading" variant="section">
            {summary}
          </AppText>
          <AppText color="secondary">
            Saved to the gallery, for members only.
          </AppText>
        </View>
      )}
      {session && <PendingRecordings session={session} />}
      <UploadList uploads={uploading} />
      {files.items.length > 0 && <TileSet items={files.items} onPress={open} />}
      {files.hasMore && (
        <Button kind="link" label="Show more" onPress={files.loadMore} />
      )}
      {(count === 0 || !!files.error) && (
        <ListStatus list={files} empty={NOTHING} />
      )}
      {count > 0 && (
        <Button
          kind="softDanger"
          icon={Trash}
          label="Discard"
          onPress={() => setSheet('discard')}
          style={styles.discard}
        />
      )}

      {sheet === 'share' && <ShareToChat files={shareable} onClose={close} />}
      {sheet === 'discard' && (
        <ConfirmSheet
          title="Discard what you saved?"
          message="It is deleted from the gallery and from any chat. This cannot be undone."
          confirmLabel="Discard all"
          onConfirm={async () => {
            await discard();
            goHome();
            notify('Discarded');
          }}
          onClose={close}
        />
      )}
    </ScrollPage>
  );
}
