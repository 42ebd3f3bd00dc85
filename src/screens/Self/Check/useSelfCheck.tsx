import Activity from 'lucide-react-native/icons/activity';
import { useState } from 'react';
import { Sheet } from '../../../components/Sheet/Sheet';
import { useCall, useSessionKind } from '../../../hooks/call/useCall';
import type { Control } from '../../../types/control';
import { MicLevel } from './MicLevel';
import { SelfCheck } from './SelfCheck';

/** What self-assistance adds to the call screen. In a call, nothing. */
export function useSelfCheck() {
  const { seat, media } = useCall();
  const [open, setOpen] = useState(false);
  const control: Control = {
    id: 'check',
    label: 'Check connection',
    caption: 'Check',
    icon: Activity,
    onPress: () => setOpen(true),
  };
  return useSessionKind() === 'self'
    ? {
        control,
        badge: <MicLevel media={media} />,
        sheet: open && (
          <Sheet title="Sound and connection" onClose={() => setOpen(false)}>
            <SelfCheck sessionId={seat.sessionId} media={media} />
          </Sheet>
        ),
      }
    : undefined;
}
