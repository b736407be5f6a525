import {palettes, tones} from '../../src/theme/palette';

const channels = hex => hex.match(/\w\w/g).map(pair => parseInt(pair, 16) / 255);

/** Of the colour that results from painting each layer over the one before. */
function luminance(...layers) {
  const [red, green, blue] = layers
    .map(channels)
    .reduce((under, [r, g, b, alpha = 1]) =>
      [r, g, b].map((over, at) => over * alpha + under[at] * (1 - alpha)),
    )
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(palettes))('the %s palette', (_scheme, palette) => {
  function contrast([ink, ...ground]) {
    const ratio =
      (luminance(palette[ink]) + 0.05) / (luminance(...ground.map(name => palette[name])) + 0.05);
    return Math.max(ratio, 1 / ratio);
  }

  it('gives all text a contrast of 4.5', () => {
    const pairs = [
      ...['ink', ...tones].flatMap(tone =>
        ['page', 'card', 'raised'].map(ground => [tone, ground]),
      ),
      ...tones.flatMap(tone => ['page', 'card'].map(ground => [tone, ground, `${tone}-tint`])),
      ...['on-brand', 'on-brand-success', 'on-brand-warning'].map(ink => [ink, 'brand']),
      ['on-brand', 'alarm'],
      ['on-brand', 'night'],
      ['muted', 'track'],
    ];
    expect(pairs.filter(pair => !(contrast(pair) >= 4.5))).toEqual([]);
  });

  it("gives a field's border a contrast of 3", () => {
    expect(contrast(['field-line', 'card'])).toBeGreaterThanOrEqual(3);
  });
});
