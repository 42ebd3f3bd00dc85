import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { WithId } from '../../../core/fields';
import type { Manual } from '../../../core/manuals/model';
import { CONTROL_HEIGHT } from '../../constants/theme';
import { useSteps } from '../../hooks/manuals/useSteps';
import { useLayout } from '../../hooks/useLayout';
import { useStyles } from '../../hooks/usePalette';
import { ActionBar } from '../ActionBar/ActionBar';
import { AppText } from '../AppText/AppText';
import { NoNetworkBanner } from '../Banner/Banner';
import { Button } from '../Button/Button';
import { IconButton } from '../Button/IconButton';
import { ConfirmSheet } from '../ConfirmSheet/ConfirmSheet';
import { EmptyState } from '../EmptyState/EmptyState';
import { Pill } from '../Pill/Pill';
import { viewerStyles } from './ManualViewer.styles';
import { StepMedia } from './StepMedia';
import { StepStrip } from './StepStrip';

interface Props {
  manual: WithId<Manual>;
  inSheet?: boolean;
}

export function Steps({ manual, inSheet }: Props) {
  const styles = useStyles(viewerStyles);
  const { index, done, doneCount, goTo, setDone, restart } = useSteps(manual);
  const [restarting, setRestarting] = useState(false);
  const step = index < 0 ? null : manual.steps[index];

  const upright = useLayout().wide && !inSheet;
  const strip = (
    <StepStrip
      steps={manual.steps}
      done={done}
      current={index}
      upright={upright}
      onChoose={goTo}
    />
  );

  return (
    <>
      <View style={[styles.fill, upright && styles.panes]}>
        {upright && strip}
        {/* Each step starts at its top. */}
        <ScrollView
          key={step?.id}
          style={styles.fill}
          contentContainerStyle={[
            styles.content,
            upright && styles.besideOutline,
          ]}
        >
          <NoNetworkBanner consequence="Your ticks are kept and sent later." />
          {!upright && strip}
          {step ? (
            <>
              <View style={styles.line}>
                <AppText role="heading" variant="section">
                  Step {index + 1} of {done.length}
                </AppText>
                {done[index] && <Pill tone="green" icon={Check} label="Done" />}
              </View>
              <AppText selectable style={styles.instruction}>
                {step.text}
              </AppText>
              {step.media && <StepMedia item={step.media} />}
              {doneCount > 0 && (
                <Button
                  kind="link"
                  icon={RotateCcw}
                  label="Start again"
                  onPress={() => setRestarting(true)}
                />
              )}
            </>
          ) : (
            <EmptyState
              icon={CircleCheck}
              tone="green"
              title="All steps done"
              line="Start again the next time you do this job."
              action={{ label: 'Start again', onPress: restart }}
            />
          )}
        </ScrollView>
      </View>
      {step && (
        <ActionBar inSheet={inSheet}>
          <IconButton
            kind="neutral"
            size={CONTROL_HEIGHT}
            icon={ChevronLeft}
            label="Previous step"
            disabled={index === 0}
            onPress={() => goTo(index - 1)}
          />
          <Button
            kind={done[index] ? 'neutral' : 'primary'}
            icon={done[index] ? undefined : Check}
            label={done[index] ? 'Mark not done' : 'Mark done'}
            onPress={() => setDone(!done[index])}
            style={styles.fill}
          />
          <IconButton
            kind="neutral"
            size={CONTROL_HEIGHT}
            icon={ChevronRight}
            label="Next step"
            disabled={index === done.length - 1}
            onPress={() => goTo(index + 1)}
          />
        </ActionBar>
      )}
      {restarting && (
        <ConfirmSheet
          title="Start again?"
          message="Your ticks in this manual will be cleared."
          confirmLabel="Clear my ticks"
          onConfirm={restart}
          onClose={() => setRestarting(false)}
        />
      )}
    </>
  );
}
