import type { Control } from '../types/control';

/** Drops the controls that this device or person does not have. */
export const available = (controls: (Control | false)[]) =>
  controls.filter(control => control !== false);

/** Those of the named controls that exist, in the order of their names. */
export const pickControls = (controls: Control[], ids: string[]) =>
  ids.flatMap(id => controls.find(control => control.id === id) ?? []);
