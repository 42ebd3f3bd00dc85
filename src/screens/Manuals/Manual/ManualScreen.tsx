import Pencil from 'lucide-react-native/icons/pencil';
import { HeroAction } from '../../../components/HeroHeader/HeroAction';
import { HeroHeader } from '../../../components/HeroHeader/HeroHeader';
import { ManualViewer } from '../../../components/ManualViewer/ManualViewer';
import { Page } from '../../../components/Page/Page';
import { useManual } from '../../../hooks/manuals/useManual';
import { useMember } from '../../../hooks/useAccount';
import type { MemberScreenProps } from '../../../types/navigation';

export default function ManualScreen({
  navigation,
  route,
}: MemberScreenProps<'Manual'>) {
  const { role } = useMember();
  const found = useManual(route.params.id);
  const [manual] = found.items;

  return (
    <Page>
      <HeroHeader
        eyebrow={manual?.published === false ? 'Draft' : undefined}
        title={manual?.title ?? 'Manual'}
        onBack={() => navigation.popTo('Home', { screen: 'Manuals' })}
        trailing={
          manual &&
          role === 'admin' && (
            <HeroAction
              icon={Pencil}
              label="Edit manual"
              onPress={() => navigation.navigate('EditManual', route.params)}
            />
          )
        }
      />
      <ManualViewer found={found} />
    </Page>
  );
}
