import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/AppText/AppText';
import { Banner } from '../../../../components/Banner/Banner';
import { IconButton } from '../../../../components/Button/IconButton';
import { Card } from '../../../../components/Card/Card';
import { ConfirmSheet } from '../../../../components/ConfirmSheet/ConfirmSheet';
import { TextField } from '../../../../components/TextField/TextField';
import type { ManualEditor } from '../../../../hooks/manuals/useManualEditor';
import { styles } from '../EditManual.styles';
import { StepAttachment } from './StepAttachment';

interface Props {
  editor: ManualEditor;
  index: number;
}

export function StepCard({ editor, index }: Props) {
  const { steps } = editor.draft;
  const { id, text, media } = steps[index];
  const number = index + 1;
  const [removing, setRemoving] = useState(false);
  const remove = () => editor.removeStep(id);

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
          onPress={() => editor.moveStep(index, index - 1)}
        />
        <IconButton
          kind="neutral"
          icon={ArrowDown}
          label={`Move step ${number} down`}
          disabled={number === steps.length}
          onPress={() => editor.moveStep(index, index + 1)}
        />
        <IconButton
          kind="softDanger"
          icon={Trash}
          label={`Remove step ${number}`}
          onPress={text || media ? () => setRemoving(true) : remove}
        />
      </View>
      {editor.clashIds?.includes(id) && (
        <Banner
          icon={TriangleAlert}
          text="You both changed this step. This is your version, and the step above is theirs."
        />
      )}
      <TextField
        compact
        multiline
        label={`What to do in step ${number}`}
        value={text}
        error={editor.stepError(index)}
        onChangeText={typed => editor.changeStep(id, { text: typed })}
        style={styles.text}
      />
      <StepAttachment
        number={number}
        step={steps[index]}
        onChange={item =>
          editor.changeStep(id, { media: item, mediaId: item?.id ?? null })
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
