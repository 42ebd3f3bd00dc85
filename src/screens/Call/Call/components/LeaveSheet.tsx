import { AppText } from '../../../../components/AppText/AppText';
import { Button } from '../../../../components/Button/Button';
import { ErrorText } from '../../../../components/ErrorText/ErrorText';
import { Sheet } from '../../../../components/Sheet/Sheet';
import { useCall, usePowers } from '../../../../hooks/call/useCall';
import { usePeople, type Person } from '../../../../hooks/call/usePeople';
import { useTask } from '../../../../hooks/useTask';

function whatFollows(others: Person[]) {
  if (others.length === 0) {
    return 'You are the last one here, so the call will end.';
  }
  return others.every(person => person.isGuest)
    ? 'With only guests left, the call ends after two minutes.'
    : 'The call goes on without you, and you can rejoin it.';
}

export function LeaveSheet({ onClose }: { onClose(): void }) {
  const call = useCall();
  const { isHost } = usePowers();
  const others = usePeople().filter(person => !person.isMe);
  const end = useTask(call.endForAll);
  return (
    <Sheet title="Leave the call?" onClose={onClose}>
      <AppText color="secondary">{whatFollows(others)}</AppText>
      <ErrorText message={end.error} />
      <Button kind="danger" label="Leave call" onPress={call.leave} />
      {isHost && others.length > 0 && (
        <Button
          kind="softDanger"
          label="End for all"
          busy={end.busy}
          onPress={end.run}
        />
      )}
      <Button kind="neutral" label="Stay" onPress={onClose} />
    </Sheet>
  );
}
