import {createRequire} from 'node:module';
import {type Font, type GlyphRun, openSync} from 'fontkit';

const LATIN = /^[ -~₹·]+$/;

function sideBySide(font: Font, text: string): Partial<GlyphRun> {
  const glyphs = font.glyphsForString(text);
  const positions = glyphs.map(({advanceWidth: xAdvance}) => ({
    xAdvance,
    yAdvance: 0,
    xOffset: 0,
    yOffset: 0,
  }));
  return {
    glyphs,
    positions,
    get advanceWidth() {
      return positions.reduce((width, {xAdvance}) => width + xAdvance, 0);
    },
  };
}

/** Parsed once for all statements. pdfkit takes a parsed font, though its types do not. */
function mukta(weight: string) {
  const file = `@expo-google-fonts/mukta/${weight}/Mukta_${weight}.ttf`;
  const font = openSync(createRequire(import.meta.url).resolve(file)) as Font;
  const shape = font.layout.bind(font);
  // pdfkit shapes each new word, which is slow. Hindi needs it, but English and figures do not.
  const layout = (word: string) => (LATIN.test(word) ? sideBySide(font, word) : shape(word));
  return Object.assign(font, {layout}) as unknown as Uint8Array;
}

// A PDF's built-in fonts have neither ₹ nor Devanagari.
export const fonts = {regular: mukta('400Regular'), bold: mukta('700Bold')};
