/** Outlines as signed distances: negative inside. */

export interface Form {
  /** Left, top, right and bottom. */
  bounds: [number, number, number, number];
  distance(x: number, y: number): number;
}

const length = (x: number, y: number) => Math.sqrt(x * x + y * y);

const around = (
  cx: number,
  cy: number,
  radius: number,
  distance: (reach: number, x: number, y: number) => number,
): Form => ({
  bounds: [cx - radius, cy - radius, cx + radius, cy + radius],
  distance: (x, y) => distance(length(x - cx, y - cy), x - cx, y - cy),
});

export const disc = (cx: number, cy: number, radius: number) =>
  around(cx, cy, radius, reach => reach - radius);

export const ring = (cx: number, cy: number, radius: number, width: number) =>
  around(
    cx,
    cy,
    radius + width / 2,
    reach => Math.abs(reach - radius) - width / 2,
  );

export const cog = (cx: number, cy: number, radius: number, teeth: number) =>
  around(
    cx,
    cy,
    radius + 12,
    (reach, x, y) =>
      reach - radius - 11 * Math.tanh(2.2 * Math.sin(teeth * Math.atan2(y, x))),
  );

export const hexagon = (cx: number, cy: number, radius: number, turn: number) =>
  around(
    cx,
    cy,
    radius * 1.2,
    (reach, x, y) =>
      reach *
        Math.cos(
          ((Math.atan2(y, x) + Math.PI + turn) % (Math.PI / 3)) - Math.PI / 6,
        ) -
      radius,
  );

export const slab = (
  left: number,
  top: number,
  width: number,
  height: number,
  radius = 8,
): Form => ({
  bounds: [left, top, left + width, top + height],
  distance(x, y) {
    const dx = Math.abs(x - left - width / 2) - width / 2 + radius;
    const dy = Math.abs(y - top - height / 2) - height / 2 + radius;
    return (
      length(Math.max(dx, 0), Math.max(dy, 0)) +
      Math.min(Math.max(dx, dy), 0) -
      radius
    );
  },
});

export const rod = (
  x1: number,
  y1: number,
  x2: number,
  y2: number,
  width: number,
): Form => ({
  bounds: [
    Math.min(x1, x2) - width,
    Math.min(y1, y2) - width,
    Math.max(x1, x2) + width,
    Math.max(y1, y2) + width,
  ],
  distance(x, y) {
    const along = Math.min(
      1,
      Math.max(
        0,
        ((x - x1) * (x2 - x1) + (y - y1) * (y2 - y1)) /
          ((x2 - x1) ** 2 + (y2 - y1) ** 2),
      ),
    );
    return (
      length(x - x1 - along * (x2 - x1), y - y1 - along * (y2 - y1)) - width / 2
    );
  },
});

/** A wire that hangs from a point and swings sideways by `swing`. */
export const wire = (
  x0: number,
  top: number,
  bottom: number,
  swing: number,
  width: number,
): Form => ({
  bounds: [
    x0 - Math.abs(2 * swing) - width,
    top,
    x0 + Math.abs(2 * swing) + width,
    bottom,
  ],
  distance(x, y) {
    const pace = Math.PI / (bottom - top);
    const across = Math.abs(x - x0 - swing * (1 - Math.cos((y - top) * pace)));
    return Math.max(
      across / length(1, swing * pace * Math.sin((y - top) * pace)) - width / 2,
      top - y,
      y - bottom,
    );
  },
});
