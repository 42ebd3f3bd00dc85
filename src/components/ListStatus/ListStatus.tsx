import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { PagedList } from '../../hooks/usePagedList';
import { useOnline } from '../../hooks/useStore';
import { EmptyState, type EmptyStateProps } from '../EmptyState/EmptyState';
import { Loading } from '../Loading/Loading';

interface Props {
  list: PagedList<unknown>;
  empty: EmptyStateProps;
}

/** The foot of a paged list: its loading, offline, failed or empty state. */
export function ListStatus({ list, empty }: Props) {
  const online = useOnline();
  if (list.error) {
    return (
      <EmptyState
        icon={CircleAlert}
        tone="red"
        title="This did not load"
        line={list.error}
        action={{ label: 'Try again', onPress: list.retry }}
      />
    );
  }
  if (list.loading || list.hasMore) {
    return online ? (
      <Loading />
    ) : (
      <EmptyState
        icon={WifiOff}
        tone="amber"
        title="No connection"
        line="This will load when you are back online."
      />
    );
  }
  return list.items.length === 0 ? <EmptyState {...empty} /> : null;
}
