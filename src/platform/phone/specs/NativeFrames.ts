import { TurboModuleRegistry, type TurboModule } from 'react-native';

/**
 * An upright picture, one ASCII character a pixel: half its brightness, and never 0.
 * Modules cannot pass bytes, and Hermes copies such text far faster than it decodes base64.
 */
export type GreyText = { width: number; height: number; text: string };

export type VideoFrame = { width: number; height: number; grey: GreyText };

export type Layer = {
  /** In base64, as is every JPEG here. */
  jpeg: string;
  /** a, b, c, d, e and f, from the unit square to the painting's pixels. */
  matrix: number[];
};

export type TextLine = { text: string; x: number; y: number; size: number };

export type Figure = {
  /** Red, green, blue and alpha, from 0 to 255. */
  color: number[];
  /** The width of a line with round caps and joins. With 0 the figure is filled. */
  lineWidth: number;
  /** Each is x and y of a start, then of two control points and an end for each segment. */
  curves: number[][];
  /** Each is x, y, width, height and corner radius. */
  boxes: number[][];
  /** In Inter SemiBold, centred on x, with the baseline at y. */
  lines: TextLine[];
};

export interface Spec extends TurboModule {
  /** Takes frames from this video track in place of the one before. */
  attach(connectionId: number, trackId: string): void;
  detach(): void;
  /** Waits for one frame, so that none queue up. Gives null if it is detached first. */
  nextFrame(longSide: number): Promise<VideoFrame | null>;
  /** The frame that `nextFrame` gave last, or null if there was none. */
  hold(
    longSide: number,
    quality: number,
  ): Promise<{ frame: VideoFrame; jpeg: string } | null>;
  greyOf(jpeg: string, longSide: number): Promise<GreyText>;
  /** Draws the layers and then the figures, and gives a JPEG. */
  compose(
    width: number,
    height: number,
    layers: Layer[],
    figures: Figure[],
    quality: number,
  ): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Frames');
