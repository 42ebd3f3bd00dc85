import { useNavigation } from '@react-navigation/native';
import type { Item } from '../../../core/media/model';
import { browse } from '../../services/media/items';
import type { MemberNavigation } from '../../types/navigation';

/** Opens one of these items, from where its neighbours are one step away. */
export function useOpenItem(items: Item[]) {
  const navigation = useNavigation<MemberNavigation>();
  return ({ id }: Item) => {
    browse(items);
    navigation.navigate('Item', { id });
  };
}
