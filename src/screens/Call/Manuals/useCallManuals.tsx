import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import type { Control } from '../../../types/control';
import { ManualsPanel } from './ManualsPanel';

/** Manuals in the call. The panel opens again at the manual that was being read. */
export function useCallManuals() {
  const [open, setOpen] = useState(false);
  const [manualId, setManualId] = useState<string>();
  const control: Control = {
    id: 'manuals',
    label: 'Manuals',
    icon: BookOpen,
    onPress: () => setOpen(true),
  };
  const panel = open && (
    <ManualsPanel
      manualId={manualId}
      onChoose={setManualId}
      onClose={() => setOpen(false)}
    />
  );
  return { control, panel };
}
