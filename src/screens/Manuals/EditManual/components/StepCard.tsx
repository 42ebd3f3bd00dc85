import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, useState } from 'react';
import { View } from 'react-native';
import type { Step } from '../../../../../core/manuals/model';
import { AppText } from '../../../../components/AppText/AppText';
import { Banner } from '../../../../components/Banner/Banner';
import { IconButton } from '../../../../components/Button/IconButton';
import { Card } from '../../../../components/Card/Card';
import { ConfirmSheet } from '../../../../components/ConfirmSheet/ConfirmSheet';
import { TextField } from '../../../../components/TextField/TextField';
import type { StepActions } from '../../../../hooks/manuals/useManualEditor';
import { styles } from '../EditManual.styles';
import { StepAttachment } from './StepAttachment';

interface Props {
  step: Step;
  index: number;
  isLast: boolean;
  error?: string;
  /** Another admin changed it too. */
  clashes: boolean;
  actions: StepActions;
}

function StepForm({ step, index, isLast, error, clashes, actions }: Props) {
  const { id, text, media } = step;
  const number = index + 1;
  const [removing, setRemoving] = useState(false);
  const remove = () => actions.remove(id);

  return (
    <Card>
      <View style={styles.line}>
        <AppText role="heading" variant="section" style={styles.fill}>
          Step {number}
        </AppText>
        <IconButton
          kind="neutral"
          icon={ArrowUp}
          label={`Move step ${number} up`}
          disabled={index === 0}
          onPress={() => actions.move(index, index - 1)}
        />
        <IconButton
          kind="neutral"
          icon={ArrowDown}
          label={`Move step ${number} down`}
          disabled={isLast}
          onPress={() => actions.move(index, index + 1)}
        />
        <IconButton
          kind="softDanger"
          icon={Trash}
          label={`Remove step ${number}`}
          onPress={text || media ? () => setRemoving(true) : remove}
        />
      </View>
      {clashes && (
        <Banner
          icon={TriangleAlert}
          text="You both changed this step. This is your version, and theirs was kept as a step of its own."
        />
      )}
      <TextField
        compact
        multiline
        label={`What to do in step ${number}`}
        value={text}
        error={error}
        onChangeText={typed => actions.change(id, { text: typed })}
        style={styles.text}
      />
      <StepAttachment
        number={number}
        step={step}
        onChange={item =>
          actions.change(id, { media: item, mediaId: item?.id ?? null })
        }
      />
      {removing && (
        <ConfirmSheet
          title={`Remove step ${number}?`}
          message="It leaves the manual when you save."
          confirmLabel="Remove step"
          onConfirm={remove}
          onClose={() => setRemoving(false)}
        />
      )}
    </Card>
  );
}

export const StepCard = memo(StepForm);
