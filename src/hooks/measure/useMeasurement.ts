import { lengthMm } from '../../../core/measure/length';
import type { SurfaceView } from '../../../core/measure/model';
import { logMeasurement } from '../../services/call/sessionDocuments';
import type { Measurer } from '../../services/measure/measurer';
import { useCall } from '../call/useCall';
import type { Shutter } from '../media/useSnapshot';
import { useTask } from '../useTask';
import { useWatched } from '../useWatched';
import { useTape } from './useTape';
import { useUnit } from './useUnit';

const FIND_SURFACES = 'Move the phone slowly to find surfaces';
const WHILE_POOR = {
  starting: FIND_SURFACES,
  tooFast: 'Move the phone more slowly',
  featureless: 'Add light, or aim at more detail',
  interrupted: 'Waiting for the camera',
};

function nextStep({ tracking, surfaceAhead, pins }: SurfaceView) {
  if (tracking !== 'steady') {
    return WHILE_POOR[tracking];
  }
  if (pins.length > 0) {
    return 'Tap the other end';
  }
  return surfaceAhead ? 'Tap one end of the part' : FIND_SURFACES;
}

/** The open measuring tool: what to do next, or the length and what can be done with it. */
export function useMeasurement(measurer: Measurer, shutter: Shutter) {
  const { seat, freezer, report } = useCall();
  const view = useWatched(measurer.view);
  const frozen = !!useWatched(freezer.shown);
  const { unit, chooseUnit } = useUnit();
  useTape(measurer.view, unit);

  const saving = useTask(async (measurementMm: number) => {
    await shutter.take({ measurementMm });
    // Offline, the write waits for the connection, as the snapshot does.
    logMeasurement(seat, measurementMm).catch(report);
    measurer.redo();
  });

  return {
    mm: lengthMm(view),
    guidance: frozen ? 'Unfreeze to go on measuring' : nextStep(view),
    picking: !frozen && view.pins.length < 2,
    canRedo: !frozen && view.pins.length > 0,
    unit,
    chooseUnit,
    saving,
  };
}
