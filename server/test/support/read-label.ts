import {execFileSync} from 'node:child_process';
import jsQR from 'jsqr';
import sharp from 'sharp';

const DOTS_PER_MM = 8;

/** Prints a PDF of labels with pdftoppm, and reads the QR code of one label, counted from 0. */
export async function readLabel(pdf, index = 0) {
  const [page, row, column] = [Math.floor(index / 24) + 1, Math.floor(index / 3) % 8, index % 3];
  const sticker = {x: 7.25 + column * 66, y: 12.9 + row * 33.9, W: 63.5, H: 33.9};
  const crop = Object.entries(sticker).flatMap(([side, mm]) => [
    `-${side}`,
    Math.round(mm * DOTS_PER_MM),
  ]);
  const options = ['-png', '-r', DOTS_PER_MM * 25.4, '-f', page, '-l', page, ...crop];
  const picture = execFileSync('pdftoppm', [...options.map(String), '-'], {input: pdf});
  const {data, info} = await sharp(picture).ensureAlpha().raw().toBuffer({resolveWithObject: true});
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}
