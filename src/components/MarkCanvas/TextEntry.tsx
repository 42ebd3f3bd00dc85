import Check from 'lucide-react-native/icons/check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import X from 'lucide-react-native/icons/x';
import { useEffect, useMemo, useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';
import { v4 as uuid } from 'uuid';
import { firstProblem } from '../../../core/fields';
import { TEXT_MAX } from '../../../core/marks/limits';
import {
  markTextField,
  packPoints,
  type Drawing,
} from '../../../core/marks/model';
import type { PicturePoint } from '../../../core/marks/space';
import { usePalette, useStyles } from '../../hooks/usePalette';
import { useSelect } from '../../hooks/useStore';
import type { MarkEditor } from '../../types/markEditor';
import { AppText } from '../AppText/AppText';
import { IconButton } from '../Button/IconButton';
import { Tappable } from '../Tappable/Tappable';
import { TextField } from '../TextField/TextField';
import { canvasStyles } from './MarkCanvas.styles';

interface Props {
  editor: MarkEditor;
  at: PicturePoint;
  pinnable: boolean;
  onClose(): void;
}

/** Types a text mark. It sits at the top, clear of the keyboard, while the text shows in its place. */
export function TextEntry({ editor, at, pinnable, onClose }: Props) {
  const palette = usePalette();
  const styles = useStyles(canvasStyles);
  const { color, width } = useSelect(state => state.pen);
  const [id] = useState(() => uuid());
  const [typed, setTyped] = useState('');
  const [pinned, setPinned] = useState(false);
  const [error, setError] = useState<string>();
  const input = useRef<TextInput>(null);
  const finished = useRef(false);

  const parsed = markTextField.safeParse(typed);
  const text = parsed.data;
  const drawing = useMemo(
    (): Drawing | null =>
      text
        ? { id, type: 'text', text, color, width, points: packPoints([at]) }
        : null,
    [id, text, color, width, at],
  );

  useEffect(() => {
    editor.begin?.();
    return () => {
      if (!finished.current) {
        editor.discard(id);
      }
      editor.end?.();
    };
  }, [editor, id]);

  useEffect(
    () => (drawing ? editor.sketch(drawing) : editor.discard(id)),
    [editor, id, drawing],
  );

  // The press that places the text takes the focus, so the field takes it back afterwards.
  useEffect(() => {
    const timer = setTimeout(() => input.current?.focus(), 0);
    return () => clearTimeout(timer);
  }, [at]);

  function add() {
    setError(parsed.error && firstProblem(parsed.error));
    if (drawing) {
      finished.current = true;
      editor.finish(drawing, pinned);
      onClose();
    }
  }

  const Box = pinned ? SquareCheck : Square;
  return (
    <View style={styles.textEntry}>
      <TextField
        ref={input}
        compact
        label="Text of the mark"
        value={typed}
        error={error}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={next => {
          setTyped(next);
          setError(undefined);
        }}
        onSubmitEditing={add}
        onKeyPress={({ nativeEvent }) =>
          nativeEvent.key === 'Escape' && onClose()
        }
        accessory={
          <IconButton icon={X} label="Cancel the text" onPress={onClose} />
        }
        action={
          <IconButton
            kind="primary"
            icon={Check}
            label="Add the text"
            onPress={add}
          />
        }
      />
      <View style={styles.textFoot}>
        {pinnable && (
          <Tappable
            role="checkbox"
            aria-checked={pinned}
            onPress={() => setPinned(!pinned)}
            style={styles.pin}
          >
            <Box size={20} color={pinned ? palette.link : palette.secondary} />
            <AppText variant="label">Pin to the screen</AppText>
          </Tappable>
        )}
        <AppText
          variant="meta"
          color={typed.length > TEXT_MAX ? 'dangerText' : 'secondary'}
          style={styles.counter}
        >
          {typed.length}/{TEXT_MAX}
        </AppText>
      </View>
    </View>
  );
}
