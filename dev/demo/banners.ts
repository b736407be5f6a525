import {fileURLToPath} from 'node:url';
import {type Font, openSync} from 'fontkit';
import {type Drawing, drawPart, renderSvg} from './part-pictures.ts';

const mukta = openSync(
  fileURLToPath(new URL('../../app/src/assets/fonts/Mukta-ExtraBold.ttf', import.meta.url)),
) as Font;

/** Outlines, so that a banner looks the same whatever fonts the computer has. */
function lettering(text: string, {y, size, fill}: {y: number; size: number; fill: string}) {
  let x = 0;
  const outlines = mukta.layout(text).glyphs.map(({path, advanceWidth}) => {
    x += advanceWidth;
    return `<path transform="translate(${x - advanceWidth})" d="${path.toSVG()}"/>`;
  });
  const scale = size / mukta.unitsPerEm;
  return `<g fill="${fill}" transform="translate(20 ${y}) scale(${scale} ${-scale})">${outlines.join('')}</g>`;
}

export interface Banner {
  lines: [above: string, first: string, second: string, below: string];
  part: Drawing;
  ground: string;
  highlight: string;
}

export async function drawBanner({lines, part, ground, highlight}: Banner) {
  const picture = (await drawPart(part)).toString('base64');
  return renderSvg(`<svg xmlns="http://www.w3.org/2000/svg" width="1120" height="630" viewBox="0 0 320 180">
    <rect width="320" height="180" fill="${ground}"/>
    <circle cx="246" cy="90" r="112" fill="#fff" opacity=".06"/>
    <circle cx="246" cy="90" r="62" fill="none" stroke="${highlight}" stroke-width="5" stroke-dasharray="2 4.49"/>
    <clipPath id="round"><circle cx="246" cy="90" r="54"/></clipPath>
    <image x="190" y="34" width="112" height="112" clip-path="url(#round)" href="data:image/png;base64,${picture}"/>
    ${lettering(lines[0], {y: 44, size: 11, fill: highlight})}
    ${lettering(lines[1], {y: 82, size: 30, fill: '#fff'})}
    ${lettering(lines[2], {y: 114, size: 30, fill: '#fff'})}
    ${lettering(lines[3], {y: 144, size: 12, fill: highlight})}</svg>`);
}
