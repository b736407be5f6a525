import {press} from './steps.ts';

/** Checks a pack on the Scan screen without the camera. */
export async function typeCode(page, code) {
  await press(page, 'Type code');
  await page.getByLabel('Code on the pack').fill(code);
  await press(page, 'Check pack');
}
