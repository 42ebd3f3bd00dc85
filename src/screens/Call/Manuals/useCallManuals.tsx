import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import type { Control } from '../../../types/control';
import { ManualsSheet } from './ManualsSheet';

/** Manuals over the call. The sheet opens again at the manual that was being read. */
export function useCallManuals() {
  const [open, setOpen] = useState(false);
  const [manualId, setManualId] = useState<string>();
  const control: Control = {
    id: 'manuals',
    label: 'Manuals',
    icon: BookOpen,
    onPress: () => setOpen(true),
  };
  const sheet = open && (
    <ManualsSheet
      manualId={manualId}
      onChoose={setManualId}
      onClose={() => setOpen(false)}
    />
  );
  return { control, sheet };
}
