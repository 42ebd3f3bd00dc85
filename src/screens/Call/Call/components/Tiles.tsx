import MicOff from 'lucide-react-native/icons/mic-off';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../../../components/AppText/AppText';
import { Avatar } from '../../../../components/Avatar/Avatar';
import { Tappable } from '../../../../components/Tappable/Tappable';
import { FILL } from '../../../../constants/theme';
import { usePeople, type Person } from '../../../../hooks/call/usePeople';
import { usePalette, useStyles } from '../../../../hooks/usePalette';
import { device } from '../../../../services/environment';
import { tileStyles } from './Tiles.styles';

const LINK_NOTES = {
  connecting: 'Joining…',
  interrupted: 'No signal',
  connected: undefined,
};

interface TileProps {
  person: Person;
  small: boolean;
  style: StyleProp<ViewStyle>;
  onPress(): void;
}

function Tile({ person, small, style, onPress }: TileProps) {
  const palette = usePalette();
  const styles = useStyles(tileStyles);
  const { VideoView } = device();
  const name = person.isMe ? 'You' : person.name;
  const note =
    LINK_NOTES[person.link] ?? (person.paused ? 'Paused' : undefined);
  const facts = [
    name,
    person.isGuest && 'guest',
    !person.micOn && 'muted',
    person.speaking && 'speaking',
    note,
  ];
  return (
    <Tappable
      testID="tile"
      aria-label={facts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.tile, style, person.speaking && styles.speaking]}
    >
      <Avatar name={person.name} size={small ? 34 : 48} />
      {person.video && !person.presenting && !note && (
        <VideoView
          track={person.video}
          mirrored={person.mirrored}
          fit="cover"
          style={FILL}
        />
      )}
      {(note || person.isGuest) && (
        <AppText variant="tag" allowFontScaling={false} style={styles.note}>
          {note ?? 'Guest'}
        </AppText>
      )}
      <View style={styles.caption}>
        {!person.micOn && <MicOff size={12} color={palette.dangerText} />}
        <AppText
          variant="tag"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.name}
        >
          {small ? name.split(' ')[0] : name}
        </AppText>
      </View>
    </Tappable>
  );
}

/** Everyone's thumbnail. Floating on a phone's large tile, they leave out the presenter. */
export function Tiles({
  floating = false,
  onPress,
}: {
  floating?: boolean;
  onPress(): void;
}) {
  const styles = useStyles(tileStyles);
  const people = usePeople().filter(person => !floating || !person.presenting);
  const size = floating
    ? styles[people.length > 2 ? 'crowded' : 'small']
    : styles.large;
  return (
    <View style={floating ? styles.floating : styles.grid}>
      {people.map(person => (
        <Tile
          key={person.uid}
          person={person}
          small={floating}
          style={size}
          onPress={onPress}
        />
      ))}
    </View>
  );
}
