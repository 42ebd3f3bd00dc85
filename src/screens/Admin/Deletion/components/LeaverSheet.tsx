import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { AppText } from '../../../../components/AppText/AppText';
import { Avatar } from '../../../../components/Avatar/Avatar';
import { ErrorText } from '../../../../components/ErrorText/ErrorText';
import { ListRow } from '../../../../components/ListRow/ListRow';
import { Loading } from '../../../../components/Loading/Loading';
import { Sheet } from '../../../../components/Sheet/Sheet';
import { SheetList } from '../../../../components/SheetList/SheetList';
import { SearchField } from '../../../../components/TextField/SearchField';
import { usePeopleSearch } from '../../../../hooks/accounts/usePeopleSearch';
import { useTask } from '../../../../hooks/useTask';

interface Props {
  /** The sheet closes when this succeeds, and shows its failure otherwise. */
  onPick(userId: string): Promise<unknown>;
  onClose(): void;
}

/** Picks the deactivated member to open a request for. */
export function LeaverSheet({ onPick, onClose }: Props) {
  const [typed, setTyped] = useState('');
  const leavers = usePeopleSearch(typed, false);
  const open = useTask((userId: string) => onPick(userId).then(onClose));

  return (
    <Sheet tall title="Who has left?" onClose={onClose}>
      {open.busy ? (
        <Loading label="Opening the request" />
      ) : (
        <SheetList
          list={leavers}
          header={
            <>
              <AppText color="secondary">
                This opens a request. Nothing is deleted until you review it.
              </AppText>
              <SearchField
                label="Search deactivated members"
                value={typed}
                onChangeText={setTyped}
              />
              <ErrorText message={open.error} />
            </>
          }
          renderRow={({ id, displayName, email }) => (
            <ListRow
              bare
              leading={<Avatar name={displayName} />}
              title={displayName}
              detail={email}
              onPress={() => open.run(id)}
            />
          )}
          empty={{
            icon: UserX,
            title: 'Nobody found',
            line: 'Deactivate them under Members first.',
          }}
        />
      )}
    </Sheet>
  );
}
