import { createContext, useContext } from 'react';
import type { Viewport } from '../../../core/marks/space';

export const ViewportContext = createContext<Viewport>({
  x: 0,
  y: 0,
  width: 0,
  height: 0,
  mirrored: false,
});

/** Where the picture lies, for what is laid over a `MarkCanvas`. */
export const useViewport = () => useContext(ViewportContext);
