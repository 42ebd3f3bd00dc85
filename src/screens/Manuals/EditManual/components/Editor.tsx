import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useDeferredValue, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { MAX_STEPS } from '../../../../../core/manuals/limits';
import { ActionBar } from '../../../../components/ActionBar/ActionBar';
import { Banner, NoNetworkBanner } from '../../../../components/Banner/Banner';
import { Button } from '../../../../components/Button/Button';
import { ConfirmSheet } from '../../../../components/ConfirmSheet/ConfirmSheet';
import { HeroAction } from '../../../../components/HeroHeader/HeroAction';
import { HeroHeader } from '../../../../components/HeroHeader/HeroHeader';
import { Page } from '../../../../components/Page/Page';
import { TextField } from '../../../../components/TextField/TextField';
import {
  useManualEditor,
  type Edit,
} from '../../../../hooks/manuals/useManualEditor';
import type { MemberNavigation } from '../../../../types/navigation';
import { styles } from '../EditManual.styles';
import { StepCard } from './StepCard';

const STEPS_AT_FIRST = 4;

export function Editor({ id, opened }: { id: string; opened: Edit }) {
  const navigation = useNavigation<MemberNavigation>();
  const editor = useManualEditor(id, opened);
  const { base, draft, notice, ending } = editor;
  const [asking, setAsking] = useState<'discard' | 'delete'>();
  const scroller = useRef<ScrollView>(null);
  // A long manual shows its top before the rest is built.
  const built = useDeferredValue(Infinity, STEPS_AT_FIRST);
  const stopAsking = () => setAsking(undefined);

  usePreventRemove(editor.changed, () => setAsking('discard'));
  useEffect(() => {
    if (ending === 'deleted') {
      navigation.popTo('Home', { screen: 'Manuals' });
    } else if (ending) {
      navigation.goBack();
    }
  }, [navigation, ending]);

  // A save that met another admin's brings a new base, and a notice that must be seen.
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0 });
  }, [base]);

  const saveButton = (published: boolean, label: string) => (
    <Button
      kind={published ? 'primary' : 'neutral'}
      label={label}
      busy={editor.savingAs === published}
      onPress={() => editor.save(published)}
      style={styles.choice}
    />
  );

  return (
    <Page>
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
        <HeroHeader
          eyebrow={base.published ? 'Published' : 'Draft'}
          title={base.revision > 0 ? 'Edit manual' : 'New manual'}
          onBack={navigation.goBack}
          trailing={
            base.revision > 0 && (
              <HeroAction
                icon={Trash}
                label="Delete manual"
                onPress={() => setAsking('delete')}
              />
            )
          }
          card={
            <TextField
              label="Title"
              value={draft.title}
              error={editor.titleError}
              onChangeText={editor.setTitle}
            />
          }
        />
        <View style={styles.steps}>
          <NoNetworkBanner consequence="Your changes stay on this device until you can save." />
          {!!notice && <Banner icon={Info} text={notice} />}
          {draft.steps.slice(0, built).map((step, index) => (
            <StepCard
              key={step.id}
              step={step}
              index={index}
              isLast={index === draft.steps.length - 1}
              error={editor.stepError(index)}
              clashes={!!editor.clashIds?.includes(step.id)}
              actions={editor.stepActions}
            />
          ))}
          {draft.steps.length < MAX_STEPS && (
            <Button
              kind="soft"
              icon={Plus}
              label="Add step"
              onPress={editor.stepActions.add}
            />
          )}
        </View>
      </ScrollView>
      <ActionBar error={editor.error}>
        {saveButton(false, base.published ? 'Unpublish' : 'Save draft')}
        {saveButton(true, base.published ? 'Save changes' : 'Publish')}
      </ActionBar>

      {asking === 'discard' && (
        <ConfirmSheet
          title="Discard your changes?"
          message="They have not been saved."
          confirmLabel="Discard changes"
          onConfirm={editor.discard}
          onClose={stopAsking}
        />
      )}
      {asking === 'delete' && (
        <ConfirmSheet
          title="Delete this manual?"
          message="Its steps and everyone’s ticks go with it. Files in the gallery stay."
          confirmLabel="Delete for everyone"
          onConfirm={editor.remove}
          onClose={stopAsking}
        />
      )}
    </Page>
  );
}
