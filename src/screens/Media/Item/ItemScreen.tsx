import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { Item } from '../../../../core/media/model';
import { IconButton } from '../../../components/Button/IconButton';
import { ConfirmSheet } from '../../../components/ConfirmSheet/ConfirmSheet';
import { MediaViewer } from '../../../components/MediaViewer/MediaViewer';
import { SaveButton } from '../../../components/MediaViewer/SaveButton';
import { ViewerHeader } from '../../../components/MediaViewer/ViewerHeader';
import { useItemDetails } from '../../../hooks/media/useItemDetails';
import { useLayout } from '../../../hooks/useLayout';
import { useStyles } from '../../../hooks/usePalette';
import type { MemberScreenProps } from '../../../types/navigation';
import { kindAndTime } from '../../../utils/media';
import { ItemGate } from '../ItemGate/ItemGate';
import { ItemDetails } from './components/ItemDetails';
import { Neighbours } from './components/Neighbours';
import { itemStyles } from './Item.styles';

type Props = MemberScreenProps<'Item'>;

function OpenItem({
  item,
  navigation,
}: Pick<Props, 'navigation'> & { item: Item }) {
  const details = useItemDetails(item);
  const styles = useStyles(itemStyles);
  const { across, wide } = useLayout();
  const [deleting, setDeleting] = useState(false);

  async function remove() {
    await details.remove();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <>
      <ViewerHeader
        title={item.name}
        detail={kindAndTime(item)}
        onBack={navigation.goBack}
      >
        <SaveButton item={item} />
        {details.manages && (
          <IconButton
            icon={Trash}
            label="Delete"
            onPress={() => setDeleting(true)}
          />
        )}
      </ViewerHeader>
      <View style={[styles.body, across && styles.across]}>
        <View style={styles.frame}>
          <MediaViewer item={item} />
          <Neighbours item={item} onStep={id => navigation.setParams({ id })} />
        </View>
        <ScrollView
          style={[across ? styles.beside : styles.below, wide && styles.panel]}
          keyboardShouldPersistTaps="handled"
        >
          <ItemDetails key={item.id} item={item} details={details} />
        </ScrollView>
      </View>
      {deleting && (
        <ConfirmSheet
          title="Delete this file?"
          message="It is removed for everyone, also from chats. This cannot be undone."
          confirmLabel="Delete file"
          onConfirm={remove}
          onClose={() => setDeleting(false)}
        />
      )}
    </>
  );
}

export default function ItemScreen({ navigation, route }: Props) {
  return (
    <ItemGate id={route.params.id}>
      {item => <OpenItem item={item} navigation={navigation} />}
    </ItemGate>
  );
}
