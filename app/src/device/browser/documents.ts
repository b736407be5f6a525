import type {Documents, LocalFile} from '../device';

/** Opens the browser's file chooser. Gives nothing if that is closed without a choice. */
export function chooseFile(attributes: {accept: string; capture?: string}) {
  const input = Object.assign(document.createElement('input'), attributes, {
    type: 'file',
    hidden: true,
  });
  // Safari sends no events from an input that is outside the page.
  document.body.append(input);
  return new Promise<File | undefined>(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  }).finally(() => input.remove());
}

export const toLocalFile = (content: Blob, name: string): LocalFile => ({
  uri: URL.createObjectURL(content),
  name,
  type: content.type,
});

export const documents: Documents = {
  async pick(accept) {
    const file = await chooseFile({accept: accept.join(',')});
    return file ? toLocalFile(file, file.name) : 'cancelled';
  },
};
