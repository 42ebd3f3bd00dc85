import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { memo, useRef, useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputKeyPressEvent } from 'react-native';
import { MESSAGE_MAX } from '../../../core/chat/limits';
import { tidyMessage } from '../../../core/chat/model';
import { useLayout } from '../../hooks/useLayout';
import { usePalette, useStyles } from '../../hooks/usePalette';
import { useOnline } from '../../hooks/useStore';
import { useWatched } from '../../hooks/useWatched';
import type { Outbox } from '../../services/chat/outbox';
import { device } from '../../services/environment';
import { AppText } from '../AppText/AppText';
import { IconButton } from '../Button/IconButton';
import { ErrorText } from '../ErrorText/ErrorText';
import { threadStyles } from './Thread.styles';

/** Enough text to fill the field at its tallest. */
const GAUGED = 1000;
/** Any key that an input method takes, such as the Enter that confirms a Japanese word. */
const INPUT_METHOD_KEY = 229;

type KeyPress = { key: string; shiftKey?: boolean; keyCode?: number };

interface Props {
  outbox: Outbox;
  autoFocus: boolean;
  /** Inside the field, at its end. */
  accessory?: ReactNode;
}

function Field({ outbox, autoFocus, accessory }: Props) {
  const palette = usePalette();
  const styles = useStyles(threadStyles);
  const online = useOnline();
  const { short } = useLayout();
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const draft = useWatched(outbox.draft);
  const hasKeyboard = device().platform === 'pc';
  const text = tidyMessage(draft);
  const excess = text.length - MESSAGE_MAX;
  const ready = online && !!text && excess <= 0;

  function send() {
    if (ready) {
      outbox.type('');
      void outbox.send({ text });
      input.current?.focus();
    }
  }

  function sendOnEnter(event: TextInputKeyPressEvent) {
    const { key, shiftKey, keyCode }: KeyPress = event.nativeEvent;
    if (key === 'Enter' && !shiftKey && keyCode !== INPUT_METHOD_KEY) {
      event.preventDefault();
      send();
    }
  }

  return (
    <>
      {excess > 0 && (
        <ErrorText
          message={`A message holds up to ${MESSAGE_MAX.toLocaleString('en')} characters. Remove ${excess.toLocaleString('en')}, or send it in parts.`}
        />
      )}
      <View style={styles.line}>
        <View
          style={[
            styles.box,
            focused && styles.focused,
            !online && styles.disabled,
          ]}
        >
          <View style={[styles.field, short && styles.lowField]}>
            {/* A browser's field does not grow, so it takes the height of this unseen twin. */}
            <AppText aria-hidden style={[styles.words, styles.gauge]}>
              {draft.slice(0, GAUGED)}
              {'\u200B'}
            </AppText>
            <TextInput
              ref={input}
              multiline
              aria-label="Message"
              aria-disabled={!online}
              placeholder="Message"
              placeholderTextColor={palette.secondary}
              maxFontSizeMultiplier={2}
              autoFocus={autoFocus && hasKeyboard}
              readOnly={!online}

              value={draft}
              onChangeText={outbox.type}
              onKeyPress={hasKeyboard ? sendOnEnter : undefined}
              onFocus={() => setFocused(true)}
              onBlur={() => setFocused(false)}
              style={[styles.words, styles.input]}
            />
          </View>
          {!!accessory && <View style={styles.accessory}>{accessory}</View>}
        </View>
        <IconButton
          kind="primary"
          icon={SendHorizontal}
          label="Send"
          disabled={!ready}
          onPress={send}
        />
      </View>
    </>
  );
}

export const Composer = memo(Field);
