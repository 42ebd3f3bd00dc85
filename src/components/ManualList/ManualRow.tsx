import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import type { WithId } from '../../../core/fields';
import type { Manual } from '../../../core/manuals/model';
import { useProgress } from '../../hooks/manuals/useSteps';
import { counted, dayName } from '../../utils/format';
import { IconTile } from '../IconTile/IconTile';
import { ListRow } from '../ListRow/ListRow';
import { Pill } from '../Pill/Pill';

interface Props {
  manual: WithId<Manual>;
  bare?: boolean;
  onPress(): void;
}

function statusOf({ published, steps }: Manual, doneCount: number) {
  if (!published) {
    return <Pill tone="amber" label="Draft" />;
  }
  if (doneCount === steps.length) {
    return <Pill tone="green" icon={Check} label="Done" />;
  }
  return doneCount > 0 ? (
    <Pill tone="blue" label={`${doneCount} of ${steps.length}`} />
  ) : undefined;
}

export function ManualRow({ manual, ...row }: Props) {
  const { doneCount } = useProgress(manual);
  return (
    <ListRow
      {...row}
      leading={
        <IconTile icon={BookOpen} tone={manual.published ? 'blue' : 'grey'} />
      }
      title={manual.title}
      detail={`${counted(manual.steps.length, 'step')} · ${dayName(manual.updatedAt)}`}
      trailing={statusOf(manual, doneCount)}
    />
  );
}
