import type { Allowance } from '../budget';
import type { View } from '../scene/camera';
import type { Group } from '../state';

/** What every way of finding marks is given in a step. */
export interface Round {
  readonly groups: readonly Group[];
  readonly view: View;
  readonly left: Allowance;
}
