import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { PagedList } from '../../hooks/usePagedList';
import { useOnline } from '../../hooks/useStore';
import {
  EmptyState,
  failure,
  type EmptyStateProps,
} from '../EmptyState/EmptyState';
import { Loading } from '../Loading/Loading';

interface Props {
  list: PagedList<unknown>;
  empty: EmptyStateProps;
}

/** The foot of a paged list: its loading, offline, failed or empty state. */
export function ListStatus({ list, empty }: Props) {
  const online = useOnline();
  const { bare } = empty;
  if (list.error) {
    return (
      <EmptyState
        bare={bare}
        {...failure('This did not load', list.error, list.retry)}
      />
    );
  }
  if (list.loading || list.hasMore) {
    return online ? (
      <Loading />
    ) : (
      <EmptyState
        bare={bare}
        icon={WifiOff}
        tone="amber"
        title="No connection"
        line="This will load when you are back online."
      />
    );
  }
  return list.items.length === 0 ? <EmptyState {...empty} /> : null;
}
