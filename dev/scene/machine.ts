/** Our own drawing of a pump station: the stand-in for a real machine in front of the camera. */
import { cog, disc, hexagon, ring, rod, slab, wire } from './forms';
import { Painter } from './painter';

const SIDE = 1600;
/** The only magenta thing, so that tests can find it in a picture. */
export const LAMP = { x: 800, y: 760, radius: 17 };

const STEEL = 0x9aa3ab;
const IRON = 0x3b434c;
const BLACK = 0x15181c;
const BRASS = 0xb8934a;
const RED = 0xc0392b;
const CREAM = 0xece8dc;

const polar = (x: number, y: number, reach: number, angle: number) =>
  [x + reach * Math.cos(angle), y + reach * Math.sin(angle)] as const;

const repeat = (count: number, draw: (index: number) => void) =>
  Array.from({ length: count }, (_, index) => draw(index));

function bolt(paint: Painter, x: number, y: number, size = 11) {
  paint.part(disc(x, y, size * 1.5), 0x737b83, 2);
  paint.part(hexagon(x, y, size, (x * 7 + y) % 5), 0xb9c0c6, 4);
}

function plate(
  paint: Painter,
  left: number,
  top: number,
  width: number,
  height: number,
  color: number,
) {
  paint.part(slab(left, top, width, height, 22), color, 9);
  repeat(4, corner =>
    bolt(
      paint,
      left + (corner % 2 ? width - 28 : 28),
      top + (corner < 2 ? 28 : height - 28),
      9,
    ),
  );
}

function gear(
  paint: Painter,
  x: number,
  y: number,
  radius: number,
  holes: number,
  color: number,
) {
  paint.part(cog(x, y, radius, Math.round(radius / 5.5)), color, 6);
  paint.coat(ring(x, y, radius * 0.57, radius * 0.42), color - 0x1c1c1c, -6);
  repeat(holes, hole =>
    paint.coat(
      disc(
        ...polar(x, y, radius * 0.57, (hole * 2 * Math.PI) / holes + x),
        radius * 0.13,
      ),
      BLACK,
      -5,
    ),
  );
  bolt(paint, x, y, radius * 0.15);
}

function gauge(
  paint: Painter,
  x: number,
  y: number,
  radius: number,
  reading: number,
) {
  const angleOf = (share: number) => Math.PI * (0.75 + 1.5 * share);
  paint.part(disc(x, y, radius), STEEL, 12);
  paint.coat(disc(x, y, radius * 0.84), CREAM, -5);
  repeat(21, tick => {
    const from = polar(
      x,
      y,
      radius * (tick % 4 ? 0.68 : 0.56),
      angleOf(tick / 20),
    );
    paint.coat(
      rod(...from, ...polar(x, y, radius * 0.76, angleOf(tick / 20)), 3.5),
      tick > 15 ? RED : BLACK,
    );
  });
  paint.coat(
    rod(x, y, ...polar(x, y, radius * 0.66, angleOf(reading)), 5),
    RED,
  );
  paint.part(disc(x, y, 9), BLACK, 4);
}

function valve(
  paint: Painter,
  x: number,
  y: number,
  radius: number,
  color: number,
) {
  paint.part(disc(x, y, radius * 0.66), IRON, 30);
  repeat(5, spoke =>
    paint.part(
      rod(x, y, ...polar(x, y, radius, spoke * 0.4 * Math.PI + y), 15),
      color,
      8,
    ),
  );
  paint.part(ring(x, y, radius, 22), color, 11);
  bolt(paint, x, y, 14);
}

function pipe(paint: Painter, y: number, color: number, flanges: number[]) {
  paint.part(rod(-50, y, SIDE + 50, y, 78), color, 39);
  for (const x of flanges) {
    repeat(2, side =>
      paint.part(
        rod(x - 12, y - 48 + side * 96, x + 58, y - 48 + side * 96, 13),
        0xb9c0c6,
        6,
      ),
    );
    repeat(2, half =>
      paint.part(slab(x + half * 24, y - 66, 22, 132, 5), color, 7),
    );
  }
}

// Which of seven segments each digit lights, and where each segment runs.
const DIGITS = [0x3f, 0x06, 0x5b, 0x4f, 0x66, 0x6d, 0x7d, 0x07, 0x7f, 0x6f];
const SEGMENTS = ['0010', '1011', '1112', '0212', '0102', '0001', '0111'].map(
  ends => Array.from(ends, Number),
);

function number(
  paint: Painter,
  left: number,
  top: number,
  size: number,
  digits: string,
  color: number,
) {
  Array.from(digits, Number).forEach((digit, place) => {
    const x = left + place * size * 1.7;
    SEGMENTS.filter((_, segment) => DIGITS[digit] & (1 << segment)).forEach(
      ([x1, y1, x2, y2]) =>
        paint.coat(
          rod(
            x + x1 * size,
            top + y1 * size,
            x + x2 * size,
            top + y2 * size,
            size / 3.6,
          ),
          color,
        ),
    );
  });
}

function gearbox(paint: Painter) {
  plate(paint, 180, 540, 500, 480, 0x2f6f5e);
  paint.coat(slab(228, 588, 404, 384, 40), 0x1d2126, -14);
  gear(paint, 372, 742, 118, 6, STEEL);
  gear(paint, 536, 858, 72, 4, BRASS);
  gear(paint, 548, 676, 52, 3, 0x7f8890);
}

function controlBox(paint: Painter) {
  plate(paint, 720, 560, 300, 440, 0xc9c5b8);
  paint.coat(slab(764, 612, 212, 84), BLACK, -5);
  number(paint, 792, 630, 24, '0742', 0xff8a3c);
  [0xff00ff, 0x2ecc71, 0xf1a10f].forEach((color, index) => {
    paint.part(disc(LAMP.x + index * 70, LAMP.y, 26), IRON, 6);
    paint.coat(disc(LAMP.x + index * 70, LAMP.y, LAMP.radius), color);
  });
  paint.coat(disc(928, 864, 50), 0xe8c21a);
  paint.part(disc(928, 864, 33), RED, 22);
  paint.part(disc(808, 864, 32), BLACK, 10);
  paint.part(rod(792, 884, 824, 844, 12), STEEL);
  paint.part(slab(778, 936, 184, 36, 4), 0xdfe3e6, 2);
  number(paint, 794, 945, 9, '2000025718', BLACK);
}

function motor(paint: Painter) {
  plate(paint, 1060, 580, 440, 400, 0x2c5c94);
  repeat(8, fin =>
    paint.part(slab(1240, 630 + fin * 39, 226, 18), 0x3a72b3, 7),
  );
  paint.part(disc(1150, 850, 58), IRON, 14);
  repeat(5, index =>
    bolt(paint, ...polar(1150, 850, 36, index * 0.4 * Math.PI), 7),
  );
  gauge(paint, 1150, 700, 62, 0.3);
}

function terminals(paint: Painter) {
  const colors = [RED, 0x2d6cdf, 0xe8c21a, BLACK, 0x2e9e5b, CREAM, 0xd9731e];
  paint.part(slab(620, 1050, 400, 80), 0x5d656d);
  colors.forEach((color, index) => {
    const x = 665 + index * 52;
    paint.part(
      wire(x, 1110, 1340, (((index * 37) % 11) - 5) * 9, 13),
      color,
      7,
    );
    paint.part(slab(x - 20, 1062, 40, 56, 5), CREAM, 4);
    paint.part(disc(x, 1088, 12), BRASS, 5);
    paint.coat(
      rod(...polar(x, 1088, 9, index * 2), ...polar(x, 1088, -9, index * 2), 3),
      BLACK,
    );
  });
}

export function drawMachine() {
  const paint = new Painter(SIDE, SIDE);
  paint.coat(slab(-9, -9, SIDE + 18, SIDE + 18), 0x56606b);
  repeat(14, slot =>
    paint.coat(
      slab(240 + (slot % 2) * 150, 90 + (slot >> 1) * 30, 126, 13, 6),
      BLACK,
      -3,
    ),
  );
  plate(paint, 1080, 80, 380, 220, 0x7a838c);
  number(paint, 1180, 160, 30, '2141', CREAM);
  paint.part(rod(720, 260, 720, 420, 26), BRASS, 13);
  pipe(paint, 430, 0x8d969e, [250, 560, 1240]);
  gauge(paint, 720, 230, 105, 0.82);
  valve(paint, 960, 420, 96, RED);
  gearbox(paint);
  controlBox(paint);
  motor(paint);
  terminals(paint);
  plate(paint, 200, 1070, 330, 170, 0xe0b81c);
  repeat(5, stripe =>
    paint.coat(
      rod(265 + stripe * 42, 1195, 305 + stripe * 42, 1115, 17),
      BLACK,
    ),
  );
  pipe(paint, 1360, 0xa86a3c, [380, 1000, 1400]);
  valve(paint, 1210, 1340, 110, 0x2d6cdf);
  gauge(paint, 1260, 1110, 70, 0.55);
  repeat(11, index => bolt(paint, 90 + index * 142, 1520));
  paint.weather();
  return paint;
}
