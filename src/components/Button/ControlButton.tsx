import type { Control } from '../../types/control';
import type { ButtonKind } from './Button.styles';
import { IconButton } from './IconButton';

const LIT = { on: 'primary', alert: 'danger' } as const;

/** A control as a round button, away from the toolbar. */
export function ControlButton({
  control,
  kind,
  size,
}: {
  control: Control;
  kind?: ButtonKind;
  size?: number;
}) {
  const { label, icon, state, disabled, onPress } = control;
  return (
    <IconButton
      label={label}
      icon={icon}
      kind={state ? LIT[state] : kind}
      size={size}
      disabled={disabled}
      onPress={onPress}
    />
  );
}
