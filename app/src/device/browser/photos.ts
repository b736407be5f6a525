import {limits} from '@brakeline/contract';
import type {LocalFile, Photos} from '../device';
import {chooseFile, toLocalFile} from './documents';

/** At this quality even pure noise of the largest size is under half the upload limit. */
const JPEG_QUALITY = 0.8;

/** Drawing the photo also turns it upright and drops its location tags. */
async function compress(photo: Blob): Promise<Blob> {
  const bitmap = await createImageBitmap(photo);
  const scale = Math.min(1, limits.photoSide / Math.max(bitmap.width, bitmap.height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  const canvas = new OffscreenCanvas(scaled(bitmap.width), scaled(bitmap.height));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('This browser cannot draw a photo.');
  // JPEG would turn transparent parts black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas.convertToBlob({type: 'image/jpeg', quality: JPEG_QUALITY});
}

const contentOf = async ({uri}: LocalFile) => (await fetch(uri)).blob();

const toDataUrl = (content: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(content);
  });

export const photos: Photos = {
  // Only a phone's browser can open the camera from a file input.
  sources: 'capture' in HTMLInputElement.prototype ? ['camera', 'gallery'] : ['gallery'],
  async pick(source) {
    const file = await chooseFile({
      accept: 'image/*',
      ...(source === 'camera' && {capture: 'environment'}),
    });
    return file ? toLocalFile(await compress(file), 'photo.jpg') : 'cancelled';
  },
  // A data URL holds the photo itself, so it is stored and removed with its outbox item.
  keep: async file => ({...file, uri: await toDataUrl(await contentOf(file))}),
  discard: async () => {},
  appendTo: async (form, file) => form.append('file', await contentOf(file), file.name),
};
