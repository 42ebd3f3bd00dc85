import SearchX from 'lucide-react-native/icons/search-x';

/** The empty state of a search for people. */
export const NOBODY_FOUND = {
  icon: SearchX,
  title: 'Nobody found',
  line: 'Try the start of a name or an email address.',
};
