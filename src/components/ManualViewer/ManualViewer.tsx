import BookOpen from 'lucide-react-native/icons/book-open';
import BookX from 'lucide-react-native/icons/book-x';
import { ScrollView } from 'react-native';
import { MANUAL_GONE, type Manual } from '../../../core/manuals/model';
import type { PagedList } from '../../hooks/usePagedList';
import { useStyles } from '../../hooks/usePalette';
import { EmptyState } from '../EmptyState/EmptyState';
import { ListStatus } from '../ListStatus/ListStatus';
import { viewerStyles } from './ManualViewer.styles';
import { Steps } from './Steps';

interface Props {
  /** From `useManual`. */
  found: PagedList<Manual>;
  inSheet?: boolean;
}

/** A manual step by step, or why it is not there. */
export function ManualViewer({ found, inSheet }: Props) {
  const styles = useStyles(viewerStyles);
  const [manual] = found.items;
  if (manual?.steps.length) {
    return <Steps key={manual.id} manual={manual} inSheet={inSheet} />;
  }
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {manual ? (
        <EmptyState
          icon={BookOpen}
          title="No steps yet"
          line="Edit this draft to add some."
        />
      ) : (
        <ListStatus
          list={found}
          empty={{
            icon: BookX,
            tone: 'amber',
            title: 'Not available',
            line: MANUAL_GONE,
          }}
        />
      )}
    </ScrollView>
  );
}
