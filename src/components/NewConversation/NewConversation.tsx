import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import {
  useNewConversation,
  type OnStarted,
} from '../../hooks/chat/useNewConversation';
import { peopleCount } from '../../utils/format';
import { Button } from '../Button/Button';
import { ColleaguePicker, toggled } from '../ColleaguePicker/ColleaguePicker';
import { ErrorText } from '../ErrorText/ErrorText';
import { IconTile } from '../IconTile/IconTile';
import { ListRow } from '../ListRow/ListRow';
import { Loading } from '../Loading/Loading';
import { TextField } from '../TextField/TextField';

/** Starts a direct conversation or a group. Put it in a tall sheet. */
export function NewConversation({ onStarted }: { onStarted: OnStarted }) {
  const [asGroup, setAsGroup] = useState(false);
  const [uids, setUids] = useState<string[]>([]);
  const { direct, group } = useNewConversation(uids, onStarted);

  if (asGroup) {
    return (
      <ColleaguePicker
        chosenIds={uids}
        onPick={uid => setUids(toggled(uids, uid))}
        header={<TextField label="Group name" {...group.field('title')} />}
        footer={
          <>
            <ErrorText message={group.error} />
            <Button
              label={
                uids.length > 0
                  ? `Start group with ${peopleCount(uids.length)}`
                  : 'Choose people'
              }
              disabled={uids.length === 0}
              busy={group.busy}
              onPress={group.submit}
            />
          </>
        }
      />
    );
  }
  return direct.busy ? (
    <Loading label="Opening the conversation" />
  ) : (
    <ColleaguePicker
      onPick={direct.run}
      header={
        <ListRow
          bare
          leading={<IconTile icon={Users} tone="purple" />}
          title="New group"
          onPress={() => setAsGroup(true)}
        />
      }
      footer={direct.error && <ErrorText message={direct.error} />}
    />
  );
}
