import type { Form } from './forms';

const SHADOW = { dx: 4, dy: 7, blur: 9, depth: 0.45 };

const unit = (value: number) => Math.min(1, Math.max(0, value));

function hash(x: number, y: number) {
  const mixed = Math.imul(
    Math.imul(x, 374761393) ^ Math.imul(y, 668265263),
    1274126177,
  );
  return (Math.imul(mixed ^ (mixed >>> 15), 1103515245) >>> 8) / 2 ** 24 - 0.5;
}

function blotches(x: number, y: number) {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const across = x - column;
  const upper =
    hash(column, row) * (1 - across) + hash(column + 1, row) * across;
  const lower =
    hash(column, row + 1) * (1 - across) + hash(column + 1, row + 1) * across;
  return upper + (lower - upper) * (y - row);
}

/** Paints lit, shadowed parts with no canvas, so that browsers, Node and Hermes draw the same scene. */
export class Painter {
  readonly rgba: Uint8ClampedArray<ArrayBuffer>;

  constructor(
    readonly width: number,
    readonly height: number,
  ) {
    this.rgba = new Uint8ClampedArray(width * height * 4).fill(255);
  }

  /** A raised part, lit from the upper left. `bevel` is the width of its rounded edge. */
  part(form: Form, color: number, bevel = 5) {
    this.cover(form, SHADOW.blur * 2, (x, y, at) => {
      const light =
        1 -
        SHADOW.depth *
          unit(
            0.5 -
              form.distance(x - SHADOW.dx, y - SHADOW.dy) / (2 * SHADOW.blur),
          );
      for (let channel = at; channel < at + 3; channel++) {
        this.rgba[channel] *= light;
      }
    });
    this.coat(form, color, bevel);
  }

  /** Paint with no shadow. A negative `bevel` makes a hollow. */
  coat(form: Form, color: number, bevel = 0) {
    this.cover(form, 1, (x, y, at) => {
      const distance = form.distance(x, y);
      const coverage = unit(0.5 - distance);
      const steepness =
        coverage &&
        bevel &&
        unit(1 + distance / Math.abs(bevel)) * Math.sign(bevel);
      const light =
        1 +
        (steepness &&
          0.55 *
            steepness *
            Math.tanh(form.distance(x - 0.6, y - 0.8) - distance));
      for (let channel = 0; coverage > 0 && channel < 3; channel++) {
        this.rgba[at + channel] +=
          (((color >> (16 - 8 * channel)) & 255) * light -
            this.rgba[at + channel]) *
          coverage;
      }
    });
  }

  /** Grime and grain over everything, so that no two places look alike. */
  weather() {
    for (let y = 0, at = 0; y < this.height; y++) {
      for (let x = 0; x < this.width; x++, at += 4) {
        const light =
          1 +
          0.16 * blotches(x / 70, y / 90) +
          0.09 * blotches(x / 11, y / 9) +
          0.04 * hash(x, y);
        this.rgba[at] *= light;
        this.rgba[at + 1] *= light;
        this.rgba[at + 2] *= light;
      }
    }
  }

  private cover(
    { bounds: [left, top, right, bottom] }: Form,
    margin: number,
    visit: (x: number, y: number, at: number) => void,
  ) {
    for (
      let y = Math.max(0, Math.floor(top - margin));
      y < Math.min(this.height, bottom + margin);
      y++
    ) {
      for (
        let x = Math.max(0, Math.floor(left - margin));
        x < Math.min(this.width, right + margin);
        x++
      ) {
        visit(x + 0.5, y + 0.5, (y * this.width + x) * 4);
      }
    }
  }
}
