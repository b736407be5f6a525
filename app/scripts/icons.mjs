// Redraws both phones' icons and launch pictures from src/assets/logo.svg.
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import {appFolder} from './folders.mjs';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Brakeline/Images.xcassets';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const logo = fs.readFileSync(path.join(appFolder, 'src/assets/logo.svg'), 'utf8');
const [, brand] = logo.match(/id="ground"[^>]*fill="([^"]+)"/);

const draw = (svg, side) => sharp(Buffer.from(svg)).resize(side, side);
const square = side => draw(logo, side).flatten({background: brand});

/** The logo with all that has the ground's colour cut away, in the middle two thirds of a square. */
async function mark(side) {
  const margin = side / 6;
  const inner = side - 2 * margin;
  const stencil = logo.replace(/#[\da-f]{3,6}\b/g, colour => (colour === brand ? '#000' : '#fff'));
  const alpha = await draw(stencil, inner).flatten().extractChannel('red').png().toBuffer();
  const cut = sharp(await square(inner).png().toBuffer()).joinChannel(alpha);
  const edges = {top: margin, right: margin, bottom: margin, left: margin};
  return sharp(await cut.png().toBuffer()).extend({...edges, background: 'transparent'});
}

async function save(picture, file) {
  const target = path.join(appFolder, file);
  fs.mkdirSync(path.dirname(target), {recursive: true});
  await picture.png({compressionLevel: 9}).toFile(target);
}

for (const [density, scale] of Object.entries(DENSITIES)) {
  await save(draw(logo, 48 * scale), `${ANDROID}/mipmap-${density}/ic_launcher.png`);
  await save(await mark(108 * scale), `${ANDROID}/mipmap-${density}/ic_launcher_foreground.png`);
}
await save(await mark(216 * 3), `${ANDROID}/drawable-xxhdpi/launch_mark.png`);

// The App Store refuses an icon with transparency, and rounds the corners itself.
await save(square(1024), `${IOS}/AppIcon.appiconset/icon.png`);
for (const scale of [2, 3]) {
  await save(await mark(216 * scale), `${IOS}/LaunchMark.imageset/mark@${scale}x.png`);
}
