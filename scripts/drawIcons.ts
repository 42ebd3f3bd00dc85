// Draws the phone projects' icons from the web client's. Run `npx tsx scripts/drawIcons.ts` after changing it.
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Overshoulder/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const icon = readFileSync('web/public/icon.svg', 'utf8');
/** iOS rounds the corners itself. */
const square = icon.replace(/ rx="\d+"/, '');
/** The sign without its ground, with a margin in the icon's own units. */
const sign = (margin: number) =>
  icon
    .replace(/<rect .*?>/, '')
    .replace(
      '0 0 64 64',
      [-margin, -margin, 64 + 2 * margin, 64 + 2 * margin].join(' '),
    );

function draw(svg: string, side: number, file: string) {
  mkdirSync(path.dirname(file), { recursive: true });
  const picture = sharp(
    Buffer.from(svg.replace('<svg', `<svg width="${side}" height="${side}"`)),
  );
  // The App Store refuses an icon with an alpha channel.
  void (svg === square ? picture.removeAlpha() : picture).toFile(file);
}

for (const [density, scale] of Object.entries(DENSITIES)) {
  const mipmap = `${ANDROID}/mipmap-${density}`;
  const drawable = `${ANDROID}/drawable-${density}`;
  draw(icon, 48 * scale, `${mipmap}/ic_launcher.png`);
  draw(sign(18), 108 * scale, `${mipmap}/ic_launcher_foreground.png`);
  draw(sign(-8), 24 * scale, `${drawable}/ic_ongoing_call.png`);
}
draw(square, 1024, `${IOS}/AppIcon.appiconset/AppIcon.png`);
for (const scale of [2, 3]) {
  draw(icon, 96 * scale, `${IOS}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`);
}
