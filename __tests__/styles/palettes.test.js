import { darkColors, lightColors, tones } from '../../src/styles/palettes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

const TINTS = Object.values(tones).map(tone => tone.background);
const TEXT_BACKGROUNDS = {
  text: ['card', 'canvas', 'pressedFill', 'brandHighlight', ...TINTS],
  textSupporting: [
    'card',
    'canvas',
    'pressedFill',
    'disabledFill',
    'brandTint',
    'divider',
  ],
  textHint: ['card', 'canvas'],
  brandText: ['card', 'canvas', 'brandTint', 'brandHighlight'],
  positive: ['card', 'positiveTint'],
  caution: ['card', 'cautionTint'],
  danger: ['card', 'dangerTint'],
  info: ['card', 'infoTint'],
  onBrand: ['brand', 'brandPressed'],
  onDanger: ['dangerFill', 'dangerFillPressed'],
  onInverse: ['inverse', 'inversePressed', 'camera', 'cameraControl'],
  inverseAction: ['inverse'],
};
const CONTROL_BACKGROUNDS = {
  brandStroke: ['card', 'brandTint'],
  fieldOutline: ['card'],
};

function listPairs(backgroundsByForeground) {
  return Object.entries(backgroundsByForeground).flatMap(
    ([foreground, backgrounds]) =>
      backgrounds.map(background => [foreground, background]),
  );
}

// https://www.w3.org/TR/WCAG22/#dfn-relative-luminance
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(digits => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground, background) {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('defines the same keys in both palettes', () => {
  expect(Object.keys(darkColors)).toEqual(Object.keys(lightColors));
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s palette', (_scheme, colors) => {
  it.each(listPairs(TEXT_BACKGROUNDS))(
    'gives %s text on %s a contrast of 4.5',
    (foreground, background) => {
      expect(
        calculateContrast(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it.each(listPairs(CONTROL_BACKGROUNDS))(
    'gives a %s control on %s a contrast of 3',
    (foreground, background) => {
      expect(
        calculateContrast(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
    },
  );
});
