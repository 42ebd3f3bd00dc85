import BookOpen from 'lucide-react-native/icons/book-open';
import Search from 'lucide-react-native/icons/search';
import { MANUAL_TITLE_MAX } from '../../../core/manuals/limits';
import type { EmptyStateProps } from '../EmptyState/EmptyState';
import { SearchField } from '../TextField/SearchField';
import type { TextFieldProps } from '../TextField/TextField';

export const noManuals = (typed: string): EmptyStateProps =>
  typed
    ? {
        icon: Search,
        title: 'No manual matches',
        line: 'Try the start of a word in its title.',
      }
    : {
        icon: BookOpen,
        title: 'None published',
        line: 'Procedures appear here once an admin publishes them.',
      };

export function ManualSearch(
  props: Pick<TextFieldProps, 'value' | 'onChangeText'>,
) {
  return (
    <SearchField
      label="Search manuals"
      maxLength={MANUAL_TITLE_MAX}
      {...props}
    />
  );
}
