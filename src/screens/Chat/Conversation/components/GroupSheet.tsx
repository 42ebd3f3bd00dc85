import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { groupForm } from '../../../../../core/chat/model';
import { AppText } from '../../../../components/AppText/AppText';
import { Avatar } from '../../../../components/Avatar/Avatar';
import { Button } from '../../../../components/Button/Button';
import {
  ColleaguePicker,
  toggled,
} from '../../../../components/ColleaguePicker/ColleaguePicker';
import { ConfirmSheet } from '../../../../components/ConfirmSheet/ConfirmSheet';
import { ErrorText } from '../../../../components/ErrorText/ErrorText';
import { IconTile } from '../../../../components/IconTile/IconTile';
import { ListRow } from '../../../../components/ListRow/ListRow';
import { RenameSheet } from '../../../../components/RenameSheet/RenameSheet';
import { Sheet } from '../../../../components/Sheet/Sheet';
import { useChatActions } from '../../../../hooks/chat/useChatActions';
import { useNames } from '../../../../hooks/chat/useNames';
import { useMember } from '../../../../hooks/useAccount';
import { useTask } from '../../../../hooks/useTask';
import type { Chat } from '../../../../types/chat';
import { senderName } from '../../../../utils/chat';
import { peopleCount } from '../../../../utils/format';

interface Props {
  group: Chat;
  onClose(): void;
}

function AddPeopleSheet({ group, onClose }: Props) {
  const [uids, setUids] = useState<string[]>([]);
  const actions = useChatActions(group);
  const add = useTask(() => actions.add(uids).then(onClose));
  return (
    <Sheet tall title="Add people" onClose={onClose}>
      <ColleaguePicker
        chosenIds={uids}
        exceptIds={group.memberIds}
        onPick={uid => setUids(toggled(uids, uid))}
        header={
          <AppText color="secondary">
            They will also see the earlier messages and files.
          </AppText>
        }
        footer={
          <>
            <ErrorText message={add.error} />
            <Button
              label={
                uids.length > 0
                  ? `Add ${peopleCount(uids.length)}`
                  : 'Choose people'
              }
              disabled={uids.length === 0}
              busy={add.busy}
              onPress={add.run}
            />
          </>
        }
      />
    </Sheet>
  );
}

/** Who is in a group, and what any of them can do to it. */
export function GroupSheet({
  group,
  onLeft,
  onClose,
}: Props & { onLeft(): void }) {
  const me = useMember();
  const { rename, leave } = useChatActions(group);
  const names = useNames(group.memberIds);
  const [step, setStep] = useState<'add' | 'rename' | 'leave'>();
  const back = () => setStep(undefined);
  const people = group.memberIds
    .map(uid => ({ uid, name: senderName(uid, names) }))
    .sort((a, b) => a.name.localeCompare(b.name));

  switch (step) {
    case 'add':
      return <AddPeopleSheet group={group} onClose={back} />;
    case 'rename':
      return (
        <RenameSheet
          title="Rename group"
          name={group.title}
          rule={groupForm.shape.title}
          input={{ label: 'Group name' }}
          onSave={rename}
          onClose={back}
        />
      );
    case 'leave':
      return (
        <ConfirmSheet
          title={`Leave ${group.title}?`}
          message={
            people.length > 1
              ? 'You will no longer see its messages and files, unless someone adds you again.'
              : 'You are the last one in it, so its messages will be deleted.'
          }
          confirmLabel="Leave"
          onConfirm={() => leave().then(onLeft)}
          onClose={back}
        />
      );
  }
  return (
    <Sheet title={group.title} onClose={onClose}>
      <ListRow
        bare
        leading={<IconTile icon={UserPlus} />}
        title="Add people"
        onPress={() => setStep('add')}
      />
      <ListRow
        bare
        leading={<IconTile icon={Pencil} tone="grey" />}
        title="Rename group"
        onPress={() => setStep('rename')}
      />
      <ListRow
        bare
        leading={<IconTile icon={LogOut} tone="red" />}
        title="Leave group"
        onPress={() => setStep('leave')}
      />
      <AppText variant="label" color="secondary">
        {peopleCount(people.length)}
      </AppText>
      {people.map(({ uid, name }) => (
        <ListRow
          key={uid}
          bare
          leading={<Avatar name={name} />}
          title={uid === me.id ? `${name} (you)` : name}
        />
      ))}
    </Sheet>
  );
}
