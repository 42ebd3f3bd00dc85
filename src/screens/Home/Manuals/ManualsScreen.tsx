import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { NoNetworkBanner } from '../../../components/Banner/Banner';
import { HeroAction } from '../../../components/HeroHeader/HeroAction';
import { HeroHeader } from '../../../components/HeroHeader/HeroHeader';
import { ManualRow } from '../../../components/ManualList/ManualRow';
import {
  ManualSearch,
  noManuals,
} from '../../../components/ManualList/ManualSearch';
import { ListPage } from '../../../components/Page/ListPage';
import { newManualId } from '../../../hooks/manuals/useManualEditor';
import { useManualList } from '../../../hooks/manuals/useManualList';
import { useMember } from '../../../hooks/useAccount';
import type { MemberNavigation } from '../../../types/navigation';

export default function ManualsScreen() {
  const navigation = useNavigation<MemberNavigation>();
  const { orgName, role } = useMember();
  const [typed, setTyped] = useState('');
  const list = useManualList(typed);
  const create = async () =>
    navigation.navigate('EditManual', { id: await newManualId() });

  return (
    <ListPage
      header={
        <HeroHeader
          eyebrow={orgName}
          title="Manuals"
          trailing={
            role === 'admin' && (
              <HeroAction icon={Plus} label="New manual" onPress={create} />
            )
          }
        >
          <ManualSearch value={typed} onChangeText={setTyped} />
        </HeroHeader>
      }
      list={list}
      renderRow={manual => (
        <ManualRow
          manual={manual}
          onPress={() => navigation.navigate('Manual', { id: manual.id })}
        />
      )}
      empty={{
        ...noManuals(typed),
        ...(role === 'admin' &&
          !typed && {
            title: 'No manuals yet',
            line: 'Write a procedure once, and everyone can follow it step by step.',
            action: { label: 'Create first manual', onPress: create },
          }),
      }}
    >
      <NoNetworkBanner consequence="Manuals that you opened recently still work." />
    </ListPage>
  );
}
