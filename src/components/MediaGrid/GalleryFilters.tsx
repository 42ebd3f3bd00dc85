import type { ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { TAG_MAX } from '../../../core/media/limits';
import type { Gallery } from '../../hooks/media/useGallery';
import { Chips } from '../Chips/Chips';
import { TagChip } from '../TagEditor/TagChip';
import { SearchField } from '../TextField/SearchField';
import { styles } from './MediaGrid.styles';

const KINDS = [
  { id: undefined, label: 'All' },
  { id: 'photo', label: 'Photos' },
  { id: 'video', label: 'Videos' },
  { id: 'document', label: 'Documents' },
] as const;

export function TagSearch({
  gallery: { search, setSearch },
}: {
  gallery: Gallery;
}) {
  return (
    <SearchField
      label="Search by tag"
      value={search}
      onChangeText={setSearch}
      maxLength={4 * TAG_MAX}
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
      <Strip>
        <Chips
          label="Kind of file"
          choices={KINDS}
          chosenId={gallery.kind}
          onChoose={gallery.setKind}
        />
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
