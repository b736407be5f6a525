import {Readable} from 'node:stream';
import {setImmediate} from 'node:timers/promises';
import {createInflateRaw} from 'node:zlib';
import {Unzip, UnzipPassThrough} from 'fflate';
import {Parser} from 'saxen';
import {MOST_UNPACKED_MEGABYTES, sheetTooBig} from './sheet.ts';

const MEGABYTE = 1024 * 1024;
const BYTES_PER_STEP = 64 * 1024;
const MOST_PARTS = 2000;
const DEEPEST_NESTING = 100;

export type Attributes = Partial<Record<string, string>>;

/** Names come without their prefix, and attributes with their entities still to `decode`. */
export interface XmlListener {
  open(name: string, attributes: () => Attributes, decode: (text: string) => string): void;
  /** `text` is what stands between this tag and the one before it. */
  close(name: string, text: string): void;
}

const unprefixed = (name: string) => name.slice(name.indexOf(':') + 1);

// The parser would cut a numbered character such as `&#128663;` down to 16 bits.
const withWideCharacters = (text: string) =>
  text.replace(/&#([1-9]\d{4,}|x[1-9a-f][\da-f]{4,});/gi, (_entity, code: string) =>
    String.fromCodePoint(Number(`0${code}`)),
  );

async function parseXml(pieces: AsyncIterable<Uint8Array>, listener: XmlListener) {
  const decoder = new TextDecoder('utf-8', {fatal: true});
  const parser = new Parser();
  let text = '';
  let depth = 0;
  let bytesWithoutTag = 0;
  parser.on('openTag', (name, attributes, decode) => {
    if (++depth > DEEPEST_NESTING) throw sheetTooBig();
    bytesWithoutTag = 0;
    text = '';
    listener.open(unprefixed(name), attributes, decode);
  });
  parser.on('text', (more, decode) => {
    text += more.includes('&') ? decode(withWideCharacters(more)) : more;
  });
  parser.on('cdata', more => (text += more));
  parser.on('closeTag', name => {
    depth -= 1;
    listener.close(unprefixed(name), text);
  });

  let rest = Buffer.alloc(0);
  for await (const piece of pieces) {
    if (bytesWithoutTag > MEGABYTE) throw sheetTooBig();
    bytesWithoutTag += piece.length;
    // The parser is a fifth faster if it is never left in the middle of a tag.
    const bytes = Buffer.concat([rest, piece]);
    const end = bytes.lastIndexOf('>') + 1;
    parser.write(decoder.decode(bytes.subarray(0, end)));
    rest = bytes.subarray(end);
    await setImmediate();
  }
  parser.write(decoder.decode(rest));
  parser.end();
}

/** Leaves a file deflated for Node, which unpacks it faster and on another thread. */
class StillDeflated extends UnzipPassThrough {
  static override compression = 8;
}

interface Part {
  listener: XmlListener;
  isDeflated: boolean;
  packed: Uint8Array[];
}

type ListenerFor = (path: string) => XmlListener | undefined;

async function findParts(content: Buffer, listenerFor: ListenerFor): Promise<Part[]> {
  const parts: Part[] = [];
  let files = 0;
  const unzip = new Unzip(file => {
    if (++files > MOST_PARTS) throw sheetTooBig();
    const listener = listenerFor(file.name);
    if (!listener) return;
    const packed: Uint8Array[] = [];
    parts.push({listener, packed, isDeflated: file.compression === StillDeflated.compression});
    file.ondata = (error, piece) => {
      if (error) throw error;
      packed.push(piece);
    };
    file.start();
  });
  unzip.register(StillDeflated);
  for (let start = 0; start < content.length; start += BYTES_PER_STEP) {
    const end = start + BYTES_PER_STEP;
    unzip.push(content.subarray(start, end), end >= content.length);
    await setImmediate();
  }
  return parts;
}

/**
 * Reads a zip's XML files as they unpack, in constant memory and in turns with other requests.
 * It counts the bytes that come out, since the sizes that a zip declares can lie.
 */
export async function readZippedXml(content: Buffer, listenerFor: ListenerFor) {
  let unpacked = 0;
  async function* unpack({packed, isDeflated}: Part): AsyncGenerator<Uint8Array> {
    const stored = Readable.from(packed);
    const pieces = isDeflated ? stored.pipe(createInflateRaw({chunkSize: BYTES_PER_STEP})) : stored;
    for await (const piece of pieces) {
      unpacked += piece.length;
      if (unpacked > MOST_UNPACKED_MEGABYTES * MEGABYTE) throw sheetTooBig();
      yield piece;
    }
  }
  for (const part of await findParts(content, listenerFor))
    await parseXml(unpack(part), part.listener);
}
