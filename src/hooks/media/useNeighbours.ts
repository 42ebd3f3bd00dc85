import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { Item } from '../../../core/media/model';
import { neighboursOf } from '../../services/media/items';
import { useShortcuts } from '../useShortcuts';

const STEPS = [
  {
    id: 'previous',
    label: 'Previous photo',
    icon: ChevronLeft,
    shortcut: 'arrowleft',
  },
  {
    id: 'next',
    label: 'Next photo',
    icon: ChevronRight,
    shortcut: 'arrowright',
  },
] as const;

/** Controls for the photos before and after this one, in the list that it was opened from. */
export function useNeighbours({ id }: Item, onStep: (id: string) => void) {
  const neighbours = neighboursOf(id);
  const controls = STEPS.flatMap(step => {
    const to = neighbours[step.id];
    return to ? [{ ...step, onPress: () => onStep(to) }] : [];
  });
  useShortcuts(controls);
  return controls;
}
