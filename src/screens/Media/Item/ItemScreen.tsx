import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { mayManage, type Item } from '../../../../core/media/model';
import { IconButton } from '../../../components/Button/IconButton';
import { ConfirmSheet } from '../../../components/ConfirmSheet/ConfirmSheet';
import { MediaViewer } from '../../../components/MediaViewer/MediaViewer';
import {
  SaveButton,
  ViewerHeader,
} from '../../../components/MediaViewer/ViewerHeader';
import { useMember } from '../../../hooks/useAccount';
import { useLayout } from '../../../hooks/useLayout';
import { deleteItem } from '../../../services/media/items';
import { notify } from '../../../services/notices';
import type { MemberScreenProps } from '../../../types/navigation';
import { kindAndTime } from '../../../utils/media';
import { ItemGate } from '../ItemGate/ItemGate';
import { ItemDetails } from './components/ItemDetails';
import { Steps } from './components/Steps';
import { styles } from './Item.styles';

type Props = MemberScreenProps<'Item'>;

function OpenItem({
  item,
  navigation,
}: Pick<Props, 'navigation'> & { item: Item }) {
  const member = useMember();
  const { wide, short } = useLayout();
  const [deleting, setDeleting] = useState(false);
  const sideBySide = wide || short;

  async function remove() {
    await deleteItem(item.id);
    notify('The file is deleted.');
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
        {mayManage(member, item) && (
          <IconButton
            icon={Trash}
            label="Delete"
            onPress={() => setDeleting(true)}
          />
        )}
      </ViewerHeader>
      <View style={[styles.body, sideBySide && styles.across]}>
        <View style={styles.frame}>
          <MediaViewer item={item} />
          <Steps item={item} onStep={id => navigation.setParams({ id })} />
        </View>
        <ScrollView
          style={sideBySide ? styles.beside : styles.below}
          keyboardShouldPersistTaps="handled"
        >
          <ItemDetails key={item.id} item={item} />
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
