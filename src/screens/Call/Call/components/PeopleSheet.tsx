import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Maximize from 'lucide-react-native/icons/maximize';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { MAX_PEOPLE } from '../../../../../core/calls/limits';
import { AppText } from '../../../../components/AppText/AppText';
import { Avatar } from '../../../../components/Avatar/Avatar';
import { Button } from '../../../../components/Button/Button';
import { IconButton } from '../../../../components/Button/IconButton';
import { ConfirmSheet } from '../../../../components/ConfirmSheet/ConfirmSheet';
import { ErrorText } from '../../../../components/ErrorText/ErrorText';
import { ListRow } from '../../../../components/ListRow/ListRow';
import { Sheet } from '../../../../components/Sheet/Sheet';
import { usePowers, useSession } from '../../../../hooks/call/useCall';
import { usePeople, type Person } from '../../../../hooks/call/usePeople';
import { useRosterActions } from '../../../../hooks/call/useRosterActions';
import { useTask } from '../../../../hooks/useTask';

const describe = (person: Person) =>
  [
    person.isHost && 'Host',
    person.isGuest && 'Guest',
    person.presenting &&
      (person.sharingScreen ? 'Sharing a screen' : 'Large view'),
    !person.micOn && 'Muted',
    !person.cameraOn && 'Camera off',
    person.link === 'interrupted' && 'Connection lost',
  ]
    .filter(Boolean)
    .join(' · ');

/** Who is here. Anyone picks the large view; the host also locks the call and removes people. */
export function PeopleSheet({ onClose }: { onClose(): void }) {
  const roster = useRosterActions();
  const { locked, screenId } = useSession();
  const { isHost } = usePowers();
  const people = usePeople();
  const [removing, setRemoving] = useState<Person>();
  const lock = useTask(() => roster.setLocked(!locked));
  const present = useTask((uid: string) => roster.present(uid).then(onClose));

  if (removing) {
    return (
      <ConfirmSheet
        title={`Remove ${removing.name}?`}
        message="They cannot come back to this call, and its code and link will change."
        confirmLabel="Remove"
        onConfirm={() => roster.remove(removing.uid)}
        onClose={() => setRemoving(undefined)}
      />
    );
  }
  return (
    <Sheet
      title={`People (${people.length} of ${MAX_PEOPLE})`}
      onClose={onClose}
    >
      {people.map(person => (
        <ListRow
          key={person.uid}
          bare
          leading={<Avatar name={person.name} />}
          title={person.isMe ? `${person.name} (you)` : person.name}
          detail={describe(person)}
          trailing={
            <>
              {!person.presenting && person.cameraOn && !screenId && (
                <IconButton
                  kind="soft"
                  icon={Maximize}
                  label={`Show ${person.name} large`}
                  onPress={() => present.run(person.uid)}
                />
              )}
              {isHost && !person.isMe && (
                <IconButton
                  kind="softDanger"
                  icon={UserX}
                  label={`Remove ${person.name}`}
                  onPress={() => setRemoving(person)}
                />
              )}
            </>
          }
        />
      ))}
      <ErrorText message={present.error ?? lock.error} />
      {locked && (
        <AppText color="secondary">
          The call is locked: nobody new can join.
        </AppText>
      )}
      {isHost && (
        <Button
          kind="neutral"
          icon={locked ? LockOpen : Lock}
          label={locked ? 'Unlock call' : 'Lock call'}
          busy={lock.busy}
          onPress={lock.run}
        />
      )}
    </Sheet>
  );
}
