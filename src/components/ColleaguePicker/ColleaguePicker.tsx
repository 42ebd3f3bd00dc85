import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { ROLE_NAMES } from '../../../core/accounts/model';
import { usePeopleSearch } from '../../hooks/accounts/usePeopleSearch';
import { useMember } from '../../hooks/useAccount';
import { usePalette, useStyles } from '../../hooks/usePalette';
import { Avatar } from '../Avatar/Avatar';
import { ListRow } from '../ListRow/ListRow';
import { listRowStyles } from '../ListRow/ListRow.styles';
import { SheetList } from '../SheetList/SheetList';
import { Tappable } from '../Tappable/Tappable';
import { SearchField } from '../TextField/SearchField';

interface Props {
  /** Given when several can be chosen. */
  chosenIds?: string[];
  exceptIds?: string[];
  onPick(uid: string): void;
  /** Above the search field. */
  header?: ReactNode;
  footer?: ReactNode;
}

export const toggled = (uids: string[], uid: string) =>
  uids.includes(uid) ? uids.filter(each => each !== uid) : [...uids, uid];

/** Searches the organisation's other active members. Put it in a tall sheet. */
export function ColleaguePicker({
  chosenIds,
  exceptIds = [],
  onPick,
  header,
  footer,
}: Props) {
  const palette = usePalette();
  const { target } = useStyles(listRowStyles);
  const me = useMember();
  const [search, setSearch] = useState('');
  const found = usePeopleSearch(search, true);
  const items = found.items.filter(
    ({ id }) => id !== me.id && !exceptIds.includes(id),
  );

  return (
    <SheetList
      list={{ ...found, items }}
      header={
        <>
          {header}
          <SearchField
            label="Search people"
            value={search}
            onChangeText={setSearch}
          />
        </>
      }
      footer={footer}
      empty={{
        icon: Users,
        title: search ? 'Nobody found' : 'Nobody else to choose',
        line: 'An admin can invite more people to the organisation.',
      }}
      renderRow={({ id, displayName, role }) => {
        const chosen = chosenIds?.includes(id);
        const Tick = chosen ? CircleCheck : Circle;
        return (
          <Tappable
            role={chosenIds ? 'checkbox' : 'button'}
            aria-checked={chosen}
            onPress={() => onPick(id)}
            style={target}
          >
            <ListRow
              bare
              leading={<Avatar name={displayName} />}
              title={displayName}
              detail={ROLE_NAMES[role]}
              trailing={
                chosenIds && (
                  <Tick
                    size={24}
                    color={chosen ? palette.link : palette.secondary}
                  />
                )
              }
            />
          </Tappable>
        );
      }}
    />
  );
}
