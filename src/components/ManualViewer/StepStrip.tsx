import Check from 'lucide-react-native/icons/check';
import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import type { Step } from '../../../core/manuals/model';
import { TARGET } from '../../constants/theme';
import { usePalette, useStyles } from '../../hooks/usePalette';
import { AppText } from '../AppText/AppText';
import { Tappable } from '../Tappable/Tappable';
import { OUTLINE_ROW, viewerStyles } from './ManualViewer.styles';

const SHOWN_BEFORE = 2;

interface Props {
  steps: Step[];
  done: boolean[];
  current: number;
  /** A column beside the step, with the start of each one's text. */
  upright: boolean;
  onChoose(index: number): void;
}

/** Every step at a glance, and the way to jump to one. */
export function StepStrip({ steps, done, current, upright, onChoose }: Props) {
  const palette = usePalette();
  const styles = useStyles(viewerStyles);
  const strip = useRef<ScrollView>(null);

  useEffect(() => {
    const hidden = Math.max(0, current - SHOWN_BEFORE);
    strip.current?.scrollTo(
      upright ? { y: hidden * OUTLINE_ROW } : { x: hidden * TARGET },
    );
  }, [current, upright]);

  return (
    <ScrollView
      ref={strip}
      horizontal={!upright}
      style={upright ? styles.outline : styles.strip}
    >
      {done.map((isDone, index) => (
        <Tappable
          key={index}
          aria-label={`Step ${index + 1}${isDone ? ', done' : ''}`}
          onPress={() => onChoose(index)}
          style={
            upright
              ? [styles.entry, index === current && styles.currentEntry]
              : styles.stop
          }
        >
          <View
            style={[
              styles.disc,
              isDone && styles.doneDisc,
              index === current && styles.currentDisc,
            ]}
          >
            {isDone ? (
              <Check
                size={18}
                strokeWidth={3}
                color={
                  index === current
                    ? palette.onPrimary
                    : palette.tones.green.ink
                }
              />
            ) : (
              <AppText
                variant="label"
                maxFontSizeMultiplier={1.3}
                color={index === current ? 'onPrimary' : 'text'}
              >
                {index + 1}
              </AppText>
            )}
          </View>
          {upright && (
            <AppText
              variant="label"
              color={index === current ? 'text' : 'secondary'}
              numberOfLines={2}
              style={styles.fill}
            >
              {steps[index].text}
            </AppText>
          )}
        </Tappable>
      ))}
    </ScrollView>
  );
}
