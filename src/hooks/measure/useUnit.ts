import { useEffect, useState } from 'react';
import type { Unit } from '../../../core/measure/length';
import { readCopy, saveCopy } from '../../services/copies';

const COPY = 'measureUnit';

/** The unit that this person last chose on this device. */
export function useUnit() {
  const [unit, setUnit] = useState<Unit>('cm');
  useEffect(() => {
    void readCopy<Unit>(COPY).then(known => known && setUnit(known));
  }, []);

  function chooseUnit(chosen: Unit) {
    setUnit(chosen);
    saveCopy(COPY, chosen);
  }
  return { unit, chooseUnit };
}
