import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { groupForm } from '../../../core/chat/model';
import { useForm } from '../../hooks/useForm';
import { useTask } from '../../hooks/useTask';
import { askChat } from '../../services/chat/api';
import { peopleCount } from '../../utils/format';
import { Button } from '../Button/Button';
import { ColleaguePicker, toggled } from '../ColleaguePicker/ColleaguePicker';
import { ErrorText } from '../ErrorText/ErrorText';
import { IconTile } from '../IconTile/IconTile';
import { ListRow } from '../ListRow/ListRow';
import { Loading } from '../Loading/Loading';
import { TextField } from '../TextField/TextField';

interface Props {
  onStarted(conversationId: string): unknown;
}

function NewGroup({ onStarted }: Props) {
  const [requestId] = useState(() => uuid());
  const [uids, setUids] = useState<string[]>([]);
  const form = useForm(groupForm, { title: '' }, async ({ title }) =>
    onStarted(
      (await askChat('startGroup', { requestId, title, uids })).conversationId,
    ),
  );
  return (
    <ColleaguePicker
      chosenIds={uids}
      onPick={uid => setUids(toggled(uids, uid))}
      header={<TextField label="Group name" {...form.field('title')} />}
      footer={
        <>
          <ErrorText message={form.error} />
          <Button
            label={
              uids.length > 0
                ? `Start group with ${peopleCount(uids.length)}`
                : 'Choose people'
            }
            disabled={uids.length === 0}
            busy={form.busy}
            onPress={form.submit}
          />
        </>
      }
    />
  );
}

/** Starts a direct conversation or a group. Put it in a tall sheet. */
export function NewConversation({ onStarted }: Props) {
  const [asGroup, setAsGroup] = useState(false);
  const direct = useTask(async (uid: string) =>
    onStarted((await askChat('startDirect', { uid })).conversationId),
  );
  if (asGroup) {
    return <NewGroup onStarted={onStarted} />;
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
