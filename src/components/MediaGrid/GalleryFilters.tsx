import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { TAG_MAX } from '../../../core/media/limits';
import type { Gallery } from '../../hooks/media/useGallery';
import { IconButton } from '../Button/IconButton';
import { Chip } from '../Chip/Chip';
import { TagChip } from '../TagEditor/TagChip';
import { TextField } from '../TextField/TextField';
import { styles } from './MediaGrid.styles';

const KINDS = [
  ['All', undefined],
  ['Photos', 'photo'],
  ['Videos', 'video'],
  ['Documents', 'document'],
] as const;

export function TagSearch({
  gallery: { search, setSearch },
}: {
  gallery: Gallery;
}) {
  return (
    <TextField
      compact
      label="Search by tag"
      icon={Search}
      value={search}
      onChangeText={setSearch}
      maxLength={4 * TAG_MAX}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      accessory={
        !!search && (
          <IconButton
            kind="link"
            icon={X}
            label="Clear search"
            onPress={() => setSearch('')}
          />
        )
      }
    />
  );
}

function Strip(group: ViewProps & { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      <View style={styles.chips} {...group} />
    </ScrollView>
  );
}

/** The tags that complete a search, and the choice of kind. */
export function GalleryFilters({ gallery }: { gallery: Gallery }) {
  const { search, suggestions } = gallery;
  return (
    <View>
      <Strip role="radiogroup" aria-label="Kind of file">
        {KINDS.map(([label, kind]) => (
          <Chip
            key={label}
            label={label}
            selected={gallery.kind === kind}
            onPress={() => gallery.setKind(kind)}
          />
        ))}
      </Strip>
      {!!search && suggestions.length > 0 && (
        <Strip role="group" aria-label="Suggested tags">
          {suggestions.map(tag => (
            <TagChip
              key={tag}
              tag={tag}
              action="search"
              onPress={() => gallery.setSearch(tag)}
            />
          ))}
        </Strip>
      )}
    </View>
  );
}
