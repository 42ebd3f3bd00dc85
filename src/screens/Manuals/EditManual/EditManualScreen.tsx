import { useCallback } from 'react';
import { EmptyState, failure } from '../../../components/EmptyState/EmptyState';
import { HeroHeader } from '../../../components/HeroHeader/HeroHeader';
import { Loading } from '../../../components/Loading/Loading';
import { ScrollPage } from '../../../components/Page/ScrollPage';
import { openEdit } from '../../../hooks/manuals/useManualEditor';
import { useMember } from '../../../hooks/useAccount';
import { useLoaded } from '../../../hooks/useLoaded';
import type { MemberScreenProps } from '../../../types/navigation';
import { Editor } from './components/Editor';

export default function EditManualScreen({
  navigation,
  route,
}: MemberScreenProps<'EditManual'>) {
  const { id } = route.params;
  const { role } = useMember();
  const { value, error, retry } = useLoaded(
    useCallback(() => openEdit(id, role), [id, role]),
  );
  if (value) {
    return <Editor key={id} id={id} opened={value} />;
  }
  return (
    <ScrollPage
      header={<HeroHeader title="Edit manual" onBack={navigation.goBack} />}
    >
      {error ? (
        <EmptyState {...failure('The editor did not open', error, retry)} />
      ) : (
        <Loading />
      )}
    </ScrollPage>
  );
}
