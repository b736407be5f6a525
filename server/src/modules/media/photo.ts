import {limits} from '@brakeline/contract';
import sharp from 'sharp';
import {Refusal} from '../../platform/refusal.ts';

const THUMBNAIL_SIDE = 240;
const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];

// No upload is read twice, so a cache would only hold memory.
sharp.cache(false);

const jpegWithin = (content: Buffer, side: number) =>
  sharp(content, {autoOrient: true, failOn: 'truncated'})
    .resize(side, side, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .jpeg({quality: 82})
    .toBuffer();

function refuseAsNoImage(): never {
  throw new Refusal('not_an_image');
}

/** Redraws an upload upright and within the size limit, which also leaves its tags behind. */
export async function preparePhoto(content: Buffer): Promise<{full: Buffer; thumbnail: Buffer}> {
  if (content.length === 0) refuseAsNoImage();
  const {format, width, height} = await sharp(content, {limitInputPixels: false})
    .metadata()
    .catch(refuseAsNoImage);
  if (!PHOTO_FORMATS.includes(format)) refuseAsNoImage();
  if (width * height > limits.uploadPixels) {
    throw new Refusal('too_many_pixels', {megapixels: limits.uploadPixels / 1e6});
  }
  const full = await jpegWithin(content, limits.photoSide).catch(refuseAsNoImage);
  return {full, thumbnail: await jpegWithin(full, THUMBNAIL_SIDE)};
}
