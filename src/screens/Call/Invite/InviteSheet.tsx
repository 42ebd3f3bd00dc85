import { useState } from 'react';
import { Segments } from '../../../components/Segments/Segments';
import { Sheet } from '../../../components/Sheet/Sheet';
import { useInvite } from '../../../hooks/call/useInvite';
import { CallCode } from './components/CallCode';
import { Colleagues } from './components/Colleagues';
import { GuestInvites } from './components/GuestInvites';

const WAYS = [
  { id: 'colleague', label: 'Ring a colleague', Way: Colleagues },
  { id: 'guest', label: 'Send to a guest', Way: GuestInvites },
];

export function InviteSheet({
  sessionId,
  onClose,
}: {
  sessionId: string;
  onClose(): void;
}) {
  const [{ id, Way }, setWay] = useState(WAYS[0]);
  const invitation = useInvite(sessionId);
  return (
    <Sheet tall title="Invite" onClose={onClose}>
      <Way sessionId={sessionId}>
        <CallCode {...invitation} />
        <Segments
          label="Whom to invite"
          segments={WAYS}
          chosenId={id}
          onChoose={setWay}
        />
      </Way>
    </Sheet>
  );
}
