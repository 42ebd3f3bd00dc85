import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import type { Item } from '../../../../core/media/model';
import { Button } from '../../../components/Button/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet/ConfirmSheet';
import { PhotoView } from '../../../components/MediaViewer/PhotoView';
import { ViewerHeader } from '../../../components/MediaViewer/ViewerHeader';
import { Toolbar } from '../../../components/Toolbar/Toolbar';
import { useAnnotating } from '../../../hooks/media/useAnnotating';
import { useLayout } from '../../../hooks/useLayout';
import { useShortcuts } from '../../../hooks/useShortcuts';
import type { MemberScreenProps } from '../../../types/navigation';
import { ItemGate } from '../ItemGate/ItemGate';
import { styles } from './Annotate.styles';

type Props = MemberScreenProps<'Annotate'>;

function Annotator({
  item,
  navigation,
}: Pick<Props, 'navigation'> & { item: Item }) {
  const { short } = useLayout();
  const { marks, editor, controls, save, saved } = useAnnotating(item);
  const [leaving, setLeaving] = useState<NavigationAction>();

  useShortcuts(controls);
  usePreventRemove(marks.length > 0 && !saved, ({ data }) =>
    setLeaving(data.action),
  );
  useEffect(() => {
    if (saved) {
      navigation.popTo('Home', { screen: 'Gallery' });
    }
  }, [navigation, saved]);

  return (
    <>
      <ViewerHeader
        title="Annotate image"
        detail={item.name}
        onBack={navigation.goBack}
      >
        <Button
          label="Save copy"
          disabled={marks.length === 0}
          busy={save.busy}
          onPress={save.run}
          style={styles.save}
        />
      </ViewerHeader>
      <View style={[styles.body, short && styles.across]}>
        <View testID="annotator" style={styles.frame}>
          <PhotoView item={item} marks={marks} editor={editor} />
        </View>
        <Toolbar controls={controls} slots={controls.length} upright={short} />
      </View>
      {leaving && (
        <ConfirmSheet
          title="Discard your marks?"
          message="They have not been saved."
          confirmLabel="Discard"
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </>
  );
}

export default function AnnotateScreen({ navigation, route }: Props) {
  return (
    <ItemGate id={route.params.id} kind="photo">
      {item => <Annotator item={item} navigation={navigation} />}
    </ItemGate>
  );
}
