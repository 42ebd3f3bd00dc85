import Check from 'lucide-react-native/icons/check';
import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { TARGET } from '../../constants/theme';
import { usePalette, useStyles } from '../../hooks/usePalette';
import { AppText } from '../AppText/AppText';
import { Tappable } from '../Tappable/Tappable';
import { viewerStyles } from './ManualViewer.styles';

const SHOWN_BEFORE = 2;

interface Props {
  done: boolean[];
  current: number;
  onChoose(index: number): void;
}

/** Every step at a glance, and the way to jump to one. */
export function StepStrip({ done, current, onChoose }: Props) {
  const palette = usePalette();
  const styles = useStyles(viewerStyles);
  const strip = useRef<ScrollView>(null);

  useEffect(() => {
    strip.current?.scrollTo({
      x: Math.max(0, current - SHOWN_BEFORE) * TARGET,
    });
  }, [current]);

  return (
    <ScrollView ref={strip} horizontal style={styles.strip}>
      {done.map((isDone, index) => (
        <Tappable
          key={index}
          aria-label={`Step ${index + 1}${isDone ? ', done' : ''}`}
          onPress={() => onChoose(index)}
          style={styles.stop}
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
        </Tappable>
      ))}
    </ScrollView>
  );
}
