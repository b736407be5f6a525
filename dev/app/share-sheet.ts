import {showSystemDialog} from './system-dialog';

export async function share(text: string) {
  const pressed = await showSystemDialog('Share', text, ['Copy', 'Close']);
  if (pressed === 'Copy') await navigator.clipboard.writeText(text);
}
