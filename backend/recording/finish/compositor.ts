import { parseJson } from '../../../core/json';
import { marksOn } from '../../../core/marks/model';
import {
  opacityOf,
  posesSchema,
  sightingOf,
  sightingsAt,
  type Sightings,
} from '../../../core/marks/placing';
import { shapeOf } from '../../../core/marks/shapes';
import type { Size, Viewport } from '../../../core/marks/space';
import { loadSharp } from '../../media/thumbnail';
import { logFailure } from '../../shared/errors';
import type { Scene } from '../segment';
import { Painter } from './painter';
import type { Replay } from './replay';
import {
  blackPicture,
  blend,
  bufferRing,
  centred,
  framed,
  pictureBytes,
  placeIn,
  type Patch,
  type Picture,
} from './yuv';

const MAX_STILL_PIXELS = 8192 * 8192;

const NOTICES: Record<Scene['picture'], string> = {
  live: 'Waiting for the picture…',
  off: 'The camera is off',
  paused: 'The video is paused',
  interrupted: 'The recording was interrupted',
};

/** A whole frame without marks, and what decides where they go on it. */
interface Backdrop {
  frame: Picture;
  surface?: {
    viewport: Viewport;
    view: string;
    freezeId?: string;
    sightings: Sightings;
  };
}

export interface LiveView {
  picture: Picture;
  view: string;
  sightings: Sightings;
}

/** Makes each frame as the large tile showed it: the frozen still, else the live picture, with their marks. */
export class Compositor {
  private readonly painter: Painter;
  private readonly nextBuffer: () => Buffer;
  private frozen?: { freezeId: string; backdrop?: Backdrop };
  private notice?: { words: string; frame: Picture };
  private drawn?: { look: string; patches: Patch[] };

  constructor(
    private readonly size: Size,
    private readonly replay: Replay,
  ) {
    this.painter = new Painter(size);
    this.nextBuffer = bufferRing(pictureBytes(size));
  }

  /** `interest` is 0 for a notice, 1 for a picture and 2 for one with marks. */
  async frameAt(time: number, scene: Scene, live?: LiveView) {
    const { frame, surface } =
      (await this.frozenBackdrop(scene.freezeId)) ??
      this.liveBackdrop(scene, live);
    const patches = surface ? this.marksOn(surface, time) : [];
    if (patches.length === 0) {
      return { frame, interest: surface ? 1 : 0 };
    }
    const marked = { ...frame, planes: this.nextBuffer() };
    frame.planes.copy(marked.planes);
    patches.forEach(patch => blend(marked, patch));
    return { frame: marked, interest: 2 };
  }

  private marksOn(
    { viewport, view, freezeId, sightings }: NonNullable<Backdrop['surface']>,
    time: number,
  ) {
    const shown = marksOn(this.replay.marks, view, freezeId)
      .filter(({ from, to }) => from <= time && time < to)
      .map(mark => {
        const sighting = sightingOf(mark, sightings);
        return { mark, pose: sighting.pose, opacity: opacityOf(sighting) };
      })
      .filter(({ opacity }) => opacity > 0);
    // Marks that have not moved are not drawn again.
    const look = JSON.stringify([
      viewport,
      shown.map(({ mark, pose, opacity }) => [mark.id, pose, opacity]),
    ]);
    if (this.drawn?.look !== look) {
      const shapes = shown.map(({ mark, pose, opacity }) => ({
        shape: shapeOf(mark, viewport, pose),
        opacity,
      }));
      this.drawn = { look, patches: this.painter.marks(shapes) };
    }
    return this.drawn.patches;
  }

  private liveBackdrop(scene: Scene, live?: LiveView): Backdrop {
    if (live && scene.picture === 'live') {
      const { picture, view, sightings } = live;
      return {
        frame: framed(picture, this.size),
        surface: { viewport: centred(picture, this.size), view, sightings },
      };
    }
    const words = NOTICES[scene.picture];
    if (this.notice?.words !== words) {
      this.notice = {
        words,
        frame: this.painted(...this.painter.notice(words)),
      };
    }
    return this.notice;
  }

  private async frozenBackdrop(freezeId: string | null) {
    if (freezeId && this.frozen?.freezeId !== freezeId) {
      this.frozen = { freezeId, backdrop: await this.loadStill(freezeId) };
    }
    return freezeId ? this.frozen?.backdrop : undefined;
  }

  /** A still that cannot be read leaves the live picture on show. */
  private async loadStill(freezeId: string): Promise<Backdrop | undefined> {
    const still = await this.replay.still(freezeId);
    if (!still) {
      return undefined;
    }
    const viewport = placeIn(still, this.size);
    const sharp = await loadSharp();
    const rgba = await sharp(still.jpeg, { limitInputPixels: MAX_STILL_PIXELS })
      .resize(viewport.width, viewport.height, { fit: 'fill' })
      .toColourspace('srgb')
      .ensureAlpha()
      .raw()
      .toBuffer()
      .catch(logFailure('A frozen still could not be read', { freezeId }));
    if (!rgba) {
      return undefined;
    }
    const sightings = sightingsAt(parseJson(posesSchema, still.poses) ?? {});
    return {
      frame: this.painted(
        { ...viewport, rgba },
        ...this.painter.frozenBorder(viewport),
      ),
      surface: { viewport, view: still.view, freezeId, sightings },
    };
  }

  private painted(...patches: Patch[]) {
    const frame = blackPicture(this.size);
    patches.forEach(patch => blend(frame, patch));
    return frame;
  }
}
