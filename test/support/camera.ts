import {writeFile} from 'node:fs/promises';
import QRCode from 'qrcode';
import sharp from 'sharp';

const [WIDTH, HEIGHT] = [640, 480];

/** Writes a one-frame film of a QR code, and gives the flags that make it Chromium's camera. */
export async function cameraShowing(text, file) {
  const brightness = await sharp(await QRCode.toBuffer(text, {margin: 12, scale: 12}))
    .resize(WIDTH, HEIGHT, {fit: 'contain', background: 'white'})
    .extractChannel(0)
    .raw()
    .toBuffer();
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(file, [header, brightness, noColour]);
  return ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${file}`];
}
