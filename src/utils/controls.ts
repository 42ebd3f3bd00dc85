import type { Control } from '../types/control';

/** Drops the controls that this device or person does not have. */
export const available = (controls: (Control | false)[]) =>
  controls.filter(control => control !== false);
