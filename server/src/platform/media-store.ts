import {mkdir, open, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {Readable} from 'node:stream';

const variants = ['full', 'thumbnail'] as const;
export type MediaVariant = (typeof variants)[number];

/** The files behind upload addresses (`/media/<id>`). */
export class MediaStore {
  constructor(private readonly folder: string) {}

  async write(url: string, variant: MediaVariant, content: Buffer): Promise<void> {
    const file = this.fileOf(url, variant);
    await mkdir(path.dirname(file), {recursive: true, mode: 0o750});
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
