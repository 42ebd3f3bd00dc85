import type { Session } from '../../../../../core/calls/model';
import type { WithId } from '../../../../../core/fields';
import type { MediaItem } from '../../../../../core/media/model';
import { AppText } from '../../../../components/AppText/AppText';
import { TileSet } from '../../../../components/MediaGrid/TileSet';
import { PendingRecordings } from '../../../../components/PendingRecordings/PendingRecordings';
import { UploadList } from '../../../../components/UploadList/UploadList';
import { useOpenItem } from '../../../../hooks/media/useOpenItem';
import { useAllUploads } from '../../../../hooks/media/useUploader';
import type { PagedList } from '../../../../hooks/usePagedList';
import { MakeManualButton } from './MakeManualButton';
import { Section } from './Section';

interface Props {
  session: WithId<Session>;
  files: PagedList<MediaItem>;
}

export function SessionFiles({ session, files }: Props) {
  const open = useOpenItem(files.items);
  const waiting = useAllUploads().filter(
    ({ request: { source } }) =>
      source.origin === 'snapshot' && source.sessionId === session.id,
  );
  const from = (...origins: MediaItem['origin'][]) =>
    files.items.filter(({ origin }) => origins.includes(origin));
  const snapshots = from('snapshot');
  const recordings = from('recording');
  const others = from('upload', 'annotated');

  return (
    <>
      <Section title="Snapshots" list={files}>
        {snapshots.length > 0 ? (
          <TileSet items={snapshots} onPress={open} />
        ) : (
          <AppText color="secondary">
            None in the gallery from this call.
          </AppText>
        )}
      </Section>
      <UploadList uploads={waiting} />
      <MakeManualButton session={session} />
      {recordings.length + session.recordings.length > 0 && (
        <Section title="Recordings">
          <PendingRecordings session={session} />
          {recordings.length > 0 && (
            <TileSet items={recordings} onPress={open} />
          )}
        </Section>
      )}
      {others.length > 0 && (
        <Section title="Other files">
          <TileSet items={others} onPress={open} />
        </Section>
      )}
    </>
  );
}
