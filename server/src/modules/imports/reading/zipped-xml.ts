import {setImmediate} from 'node:timers/promises';
import {Unzip, type UnzipFile, UnzipInflate} from 'fflate';
import {Parser} from 'saxen';
import {MOST_UNPACKED_MEGABYTES, sheetTooBig} from './sheet.ts';

const MEGABYTE = 1024 * 1024;
/** Deflate packs a thousandfold at most, which bounds what one step can unpack. */
const PACKED_BYTES_PER_STEP = 4096;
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

function parsePart(part: UnzipFile, listener: XmlListener, countBytes: (bytes: number) => void) {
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
  parser.on('text', (more, decode) => (text += decode(withWideCharacters(more))));
  parser.on('cdata', more => (text += more));
  parser.on('closeTag', name => {
    depth -= 1;
    listener.close(unprefixed(name), text);
  });

  part.ondata = (error, piece, isLast) => {
    if (error) throw error;
    if (bytesWithoutTag > MEGABYTE) throw sheetTooBig();
    bytesWithoutTag += piece.length;
    countBytes(piece.length);
    parser.write(decoder.decode(piece, {stream: !isLast}));
    if (isLast) parser.end();
  };
  part.start();
}

/**
 * Reads a zip's XML files as they unpack, in constant memory and in turns with other requests.
 * It counts the bytes that come out, since the sizes that a zip declares can lie.
 */
export async function readZippedXml(
  content: Buffer,
  listenerFor: (path: string) => XmlListener | undefined,
) {
  let parts = 0;
  let unpacked = 0;
  const unzip = new Unzip(part => {
    if (++parts > MOST_PARTS) throw sheetTooBig();
    const listener = listenerFor(part.name);
    if (!listener) return;
    parsePart(part, listener, bytes => {
      unpacked += bytes;
      if (unpacked > MOST_UNPACKED_MEGABYTES * MEGABYTE) throw sheetTooBig();
    });
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < content.length; start += PACKED_BYTES_PER_STEP) {
    const end = start + PACKED_BYTES_PER_STEP;
    unzip.push(content.subarray(start, end), end >= content.length);
    await setImmediate();
  }
}
