import { Thread, type ThreadProps } from '../Thread/Thread';
import { Enclosure } from './Enclosure';

/** A thread with what only members have. */
export function MemberThread(props: ThreadProps) {
  return <Thread {...props} Enclosure={Enclosure} />;
}
