// ARKit, in the simulated room. The phone is held upright.
import { sceneSurfaces } from '../../../dev/scene/surfaces';
import { PICTURE } from './frames';
import { phone } from './system';

/** What a test can make ARKit report. */
export const arkit = { tracking: 'steady', failed: false };

const room = sceneSurfaces(() => ({
  ...phone.aim,
  picture: PICTURE,
  rotation: 90,
  tracking: arkit.tracking,
}));

export const modules = global.PLATFORM === 'ios' && {
  SurfacesIOS: {
    ...room,
    isSupported: () => true,
    start: jest.fn(room.start),
    stop: jest.fn(room.stop),
    observe: () =>
      arkit.failed
        ? Promise.reject(new Error('Sensor failed'))
        : room.observe(),
  },
};
