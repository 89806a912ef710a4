import { HERO_GRADIENT, darkPalette, lightPalette } from '../../../src/config/palettes';

/** Relative luminance of "#RRGGBB", as WCAG 2.2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = [...Buffer.from(color.slice(1), 'hex')]
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function listPairsBelow(minContrast, pairs) {
  return pairs.filter((pair) => {
    const luminances = pair.map((color) => getLuminance(color) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < minContrast;
  });
}

const combineColors = (foregrounds, backgrounds) =>
  foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_name, { colors, tones, accents }) => {
  const surfaces = [colors.page, colors.surface, colors.card, colors.inputFill];
  const toneList = Object.values(tones);

  test('text has a contrast of 4.5 on every surface', () => {
    const textColors = [
      colors.text,
      colors.textSecondary,
      colors.placeholder,
      colors.primary,
      tones.error.solid,
      ...toneList.map(({ text }) => text),
    ];
    expect(listPairsBelow(4.5, combineColors(textColors, surfaces))).toEqual([]);
  });

  test('text has a contrast of 4.5 on every tinted fill', () => {
    const fills = toneList.map(({ fill }) => fill);
    const pairs = [
      ...combineColors([colors.text, colors.textSecondary, colors.primary], fills),
      ...[...toneList, ...accents].map(({ text, fill }) => [text, fill]),
    ];
    expect(listPairsBelow(4.5, pairs)).toEqual([]);
  });

  test('text has a contrast of 4.5 on solid fills and the hero', () => {
    const pairs = [
      ...toneList.map(({ onSolid, solid }) => [onSolid, solid]),
      ...combineColors([colors.onHero, colors.onHeroSecondary], HERO_GRADIENT),
    ];
    expect(listPairsBelow(4.5, pairs)).toEqual([]);
  });

  test("a control's edge has a contrast of 3 on every surface", () => {
    expect(listPairsBelow(3, combineColors([colors.controlBorder], surfaces))).toEqual([]);
  });
});
