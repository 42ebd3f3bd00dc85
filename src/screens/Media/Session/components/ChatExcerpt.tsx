import { useState } from 'react';
import { View } from 'react-native';
import type { Participant, Session } from '../../../../../core/calls/model';
import { callChatId, tookPart } from '../../../../../core/chat/model';
import type { WithId } from '../../../../../core/fields';
import { Button } from '../../../../components/Button/Button';
import { Card } from '../../../../components/Card/Card';
import { ErrorText } from '../../../../components/ErrorText/ErrorText';
import { Enclosure } from '../../../../components/MemberThread/Enclosure';
import { threadMessage } from '../../../../components/MessageRow/threadMessage';
import { Sheet } from '../../../../components/Sheet/Sheet';
import { MessageList } from '../../../../components/Thread/MessageList';
import { useThread } from '../../../../hooks/chat/useThread';
import { useMember } from '../../../../hooks/useAccount';
import { useStyles } from '../../../../hooks/usePalette';
import { namesOf } from '../../../../utils/chat';
import { sessionStyles } from '../Session.styles';
import { Section } from './Section';

const SHOWN = 5;

interface Props {
  session: WithId<Session>;
  participants: WithId<Participant>[];
}

function Excerpt({ session, participants }: Props) {
  const styles = useStyles(sessionStyles);
  const thread = useThread(callChatId(session.id));
  const [whole, setWhole] = useState(false);
  const newest = thread.items.slice(0, SHOWN);
  const look = {
    names: namesOf(participants.map(person => [person.id, person])),
    withNames: true,
    Enclosure,
  };
  if (newest.length === 0 && !thread.error) {
    return null;
  }
  return (
    <Section title="Chat">
      <Card style={styles.excerpt}>
        <View>
          {newest
            .map((_, index) => threadMessage(thread, index, look))
            .reverse()}
        </View>
        <ErrorText message={thread.error} />
        {!!thread.error && (
          <Button kind="soft" label="Try again" onPress={thread.retry} />
        )}
        {thread.items.length > SHOWN && (
          <Button
            kind="soft"
            label="Read the whole chat"
            onPress={() => setWhole(true)}
          />
        )}
      </Card>
      {whole && (
        <Sheet tall title="Chat" onClose={() => setWhole(false)}>
          <MessageList thread={thread} {...look} />
        </Sheet>
      )}
    </Section>
  );
}

/** The end of a call's chat, for those who took part. Shows nothing to others, or if nobody wrote. */
export function ChatExcerpt(props: Props) {
  const { id } = useMember();
  return props.session.kind === 'call' && tookPart(props.session, id) ? (
    <Excerpt {...props} />
  ) : null;
}
