import {access, constants, mkdir, open, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {Readable} from 'node:stream';
import {SetupError} from './settings.ts';

const variants = ['full', 'thumbnail'] as const;
type MediaVariant = (typeof variants)[number];

const makeFolder = (folder: string) => mkdir(folder, {recursive: true, mode: 0o750});

export const checkMediaFolder = (folder: string) =>
  makeFolder(folder)
    .then(() => access(folder, constants.W_OK))
    .catch(({message}: Error) => {
      throw new SetupError(`MEDIA_DIR cannot be written to: ${message}.`);
    });

/** The files behind upload addresses (`/media/<id>`). */
export class MediaStore {
  constructor(private readonly folder: string) {}

  async write(url: string, variant: MediaVariant, content: Buffer): Promise<void> {
    const file = this.fileOf(url, variant);
    await makeFolder(path.dirname(file));
    await writeFile(file, content, {flush: true});
  }

  async read(url: string, variant: MediaVariant): Promise<Readable> {
    const handle = await open(this.fileOf(url, variant));
    return handle.createReadStream();
  }

  async remove(urls: readonly string[]): Promise<void> {
    for (const url of urls) {
      await Promise.all(variants.map(variant => rm(this.fileOf(url, variant), {force: true})));
    }
  }

  // An id ends in random digits, which spread the files over 256 folders.
  private fileOf(url: string, variant: MediaVariant): string {
    return path.join(this.folder, url.slice(-2), `${path.basename(url)}.${variant}`);
  }
}
