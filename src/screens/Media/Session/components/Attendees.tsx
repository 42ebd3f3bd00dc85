import type { Participant, Session } from '../../../../../core/calls/model';
import { Avatar } from '../../../../components/Avatar/Avatar';
import { Card } from '../../../../components/Card/Card';
import { ListRow } from '../../../../components/ListRow/ListRow';
import { Pill } from '../../../../components/Pill/Pill';
import type { PagedList } from '../../../../hooks/usePagedList';
import { clockTime } from '../../../../utils/format';
import { Section } from './Section';

const stayOf = ({ joinedAt, leftAt }: Participant) =>
  leftAt
    ? `${clockTime(joinedAt)}–${clockTime(leftAt)}`
    : `Since ${clockTime(joinedAt)}`;

export function Attendees({
  session,
  people,
}: {
  session: Session;
  people: PagedList<Participant>;
}) {
  return (
    <Section title="Participants" list={people}>
      <Card>
        {people.items.map(person => (
          <ListRow
            key={person.id}
            bare
            leading={<Avatar name={person.name} />}
            title={person.name}
            detail={stayOf(person)}
            trailing={
              person.isGuest ? (
                <Pill label="Guest" />
              ) : (
                person.id === session.hostId && (
                  <Pill tone="blue" label="Host" />
                )
              )
            }
          />
        ))}
      </Card>
    </Section>
  );
}
