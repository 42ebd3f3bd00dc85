import Hash from 'lucide-react-native/icons/hash';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { AppText } from '../AppText/AppText';
import { Tappable } from '../Tappable/Tappable';
import { styles } from './TagEditor.styles';

const ACTIONS = {
  search: { verb: 'Search for', Icon: Hash, tone: 'blue' },
  add: { verb: 'Add tag', Icon: Plus, tone: 'grey' },
  remove: { verb: 'Remove tag', Icon: X, tone: 'blue' },
} as const;

interface Props {
  tag: string;
  action: keyof typeof ACTIONS;
  onPress(tag: string): void;
}

export function TagChip({ tag, action, onPress }: Props) {
  const { verb, Icon, tone } = ACTIONS[action];
  const { fill, ink } = usePalette().tones[tone];
  return (
    <Tappable
      aria-label={`${verb} ${tag}`}
      onPress={() => onPress(tag)}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          action === 'remove' && styles.reversed,
          { backgroundColor: fill },
        ]}
      >
        <Icon size={14} color={ink} />
        <AppText
          variant="label"
          numberOfLines={1}
          style={[styles.text, { color: ink }]}
        >
          {tag}
        </AppText>
      </View>
    </Tappable>
  );
}

export function TagChips({
  tags,
  ...each
}: Omit<Props, 'tag'> & { tags: string[] }) {
  return tags.length > 0 ? (
    <View style={styles.tags}>
      {tags.map(tag => (
        <TagChip key={tag} tag={tag} {...each} />
      ))}
    </View>
  ) : null;
}
