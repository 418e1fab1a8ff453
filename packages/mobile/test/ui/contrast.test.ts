import { DOCUMENT_ACCENTS, palettes } from '@/theme/palettes';

// WCAG 2's relative luminance.
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TONES = ['neutral', 'accent', 'success', 'warning', 'danger'];
const TEXT_ON_GROUND = [
  ['onHeader', 'header'],
  ...['text', 'secondary', 'placeholder', ...TONES].flatMap((ink) => [
    [ink, 'page'],
    [ink, 'card'],
  ]),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Tint`],
    ['secondary', `${tone}Tint`],
    ['onSolid', tone],
  ]),
];

test.each(Object.entries(palettes))(
  'text and field edges stand out in the %s palette',
  (_, colors) => {
    expect(
      TEXT_ON_GROUND.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5),
    ).toEqual([]);
    expect(contrast(colors.fieldBorder, colors.card)).toBeGreaterThanOrEqual(3);
  },
);

test('every offered accent reads on paper', () => {
  expect(
    Object.values(DOCUMENT_ACCENTS).filter(
      (accent) => contrast(accent, palettes.light.paper) < 4.5,
    ),
  ).toEqual([]);
});
