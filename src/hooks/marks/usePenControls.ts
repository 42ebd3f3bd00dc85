import Eraser from 'lucide-react-native/icons/eraser';
import MousePointer from 'lucide-react-native/icons/mouse-pointer-2';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import PenLine from 'lucide-react-native/icons/pen-line';
import Type from 'lucide-react-native/icons/type';
import Undo from 'lucide-react-native/icons/undo-2';
import { leavesMark, toolPicked, type Tool } from '../../redux/slices/pen';
import type { Control } from '../../types/control';
import { useSelect, useSend } from '../useStore';

const TOOLS: (Pick<Control, 'label' | 'icon' | 'shortcut'> & { id: Tool })[] = [
  { id: 'point', label: 'Point', icon: MousePointer, shortcut: 'o' },
  { id: 'stroke', label: 'Pen', icon: PenLine, shortcut: 'p' },
  { id: 'arrow', label: 'Arrow', icon: MoveUpRight, shortcut: 'a' },
  { id: 'text', label: 'Text', icon: Type, shortcut: 't' },
  { id: 'eraser', label: 'Eraser', icon: Eraser, shortcut: 'e' },
];

/** The drawing tools and Undo, for any toolbar. Outside a call, Point moves a zoomed picture. */
export function usePenControls(undo: () => void, canUndo: boolean): Control[] {
  const send = useSend();
  const { tool, color } = useSelect(state => state.pen);
  return [
    ...TOOLS.map((each): Control => ({
      ...each,
      ...(each.id === tool && {
        state: 'on',
        swatch: leavesMark(tool) ? color : undefined,
      }),
      onPress: () => send(toolPicked(each.id)),
    })),
    {
      id: 'undo',
      label: 'Undo',
      icon: Undo,
      shortcut: 'mod+z',
      disabled: !canUndo,
      onPress: undo,
    },
  ];
}
