import { ConfirmSheet } from '../../../../components/ConfirmSheet/ConfirmSheet';
import { useCall } from '../../../../hooks/call/useCall';
import { useSelect, useSend } from '../../../../hooks/useStore';
import { eraseMarks } from '../../../../redux/call/marks';
import { standingMarks } from '../../../../redux/slices/board';
import { counted } from '../../../../utils/format';

export function ClearMarksSheet({ onClose }: { onClose(): void }) {
  const call = useCall();
  const send = useSend();
  const ids = useSelect(standingMarks).map(mark => mark.id);
  function clear() {
    void send(eraseMarks(call, ids));
  }
  return (
    <ConfirmSheet
      title="Clear all marks?"
      message={`This erases ${counted(ids.length, 'mark')} for everyone, including any that are out of sight.`}
      confirmLabel="Clear all"
      onConfirm={clear}
      onClose={onClose}
    />
  );
}
