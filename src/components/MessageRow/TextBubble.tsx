import Clipboard from '@react-native-clipboard/clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import {
  Linking,
  Pressable,
  Text,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { findLinks } from '../../../core/chat/links';
import { usePalette, useStyles } from '../../hooks/usePalette';
import { device } from '../../services/environment';
import { notify, notifyError } from '../../services/notices';
import { AppText } from '../AppText/AppText';
import { Tappable } from '../Tappable/Tappable';
import { messageStyles } from './MessageRow.styles';

const COPY = 'Copy message';
const ACTIONS = [{ name: 'copy', label: COPY }];

interface Props {
  text: string;
  mine: boolean;
  ground: StyleProp<ViewStyle>;
}

/** Words and their links. A long press copies them, or on a PC a button that shows on hover. */
export function TextBubble({ text, mine, ground }: Props) {
  const { link } = usePalette();
  const styles = useStyles(messageStyles);
  const [pointedAt, setPointedAt] = useState(false);

  function copy() {
    Clipboard.setString(text);
    notify('Message copied');
  }

  const line = [styles.line, mine && styles.ownLine];
  const bubble = [
    styles.holder,
    styles.bubble,
    mine ? styles.own : [styles.theirs, ground],
  ];
  const words = (
    <AppText color={mine ? 'onPrimary' : 'text'}>
      {findLinks(text).map(({ text: part, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            style={[styles.link, !mine && { color: link }]}
            onPress={() => Linking.openURL(url).catch(notifyError)}
          >
            {part}
          </Text>
        ) : (
          part
        ),
      )}
    </AppText>
  );

  if (device().platform !== 'pc') {
    return (
      <View style={line}>
        <Pressable
          accessibilityActions={ACTIONS}
          onAccessibilityAction={copy}
          onLongPress={copy}
          style={bubble}
        >
          {words}
        </Pressable>
      </View>
    );
  }
  return (
    <View
      style={line}
      onPointerEnter={() => setPointedAt(true)}
      onPointerLeave={() => setPointedAt(false)}
    >
      <View style={bubble}>{words}</View>
      <Tappable
        aria-label={COPY}
        style={[styles.action, styles.copy]}
        onFocus={() => setPointedAt(true)}
        onBlur={() => setPointedAt(false)}
        onPress={copy}
      >
        {pointedAt && <Copy size={20} color={link} />}
      </Tappable>
    </View>
  );
}
