import { layOutTextTargets } from '../../../../src/screens/signedIn/scan/layOutTextTargets';

// The view shows image rows 280 to 1000 at half their size.
const IMAGE_SIZE = { width: 720, height: 1280 };
const VIEW_SIZE = { width: 360, height: 360 };

function createLine(text, overrides) {
  return { text, height: 40, centerX: 360, centerY: 640, ...overrides };
}

function layOutLines(lines, viewSize = VIEW_SIZE) {
  return layOutTextTargets({ imageSize: IMAGE_SIZE, lines }, viewSize);
}

function getTexts(targets) {
  return targets.map(target => target.text);
}

describe('layOutTextTargets', () => {
  it('centres a target on its text in the cropped preview', () => {
    const lines = [createLine('Telvanta 40', { centerX: 200, centerY: 480 })];

    expect(layOutLines(lines)).toMatchObject([{ centerX: 100, top: 76 }]);
  });

  it('ignores text outside the preview', () => {
    const lines = [
      createLine('Glimora 2', { centerY: 100, height: 90 }),
      createLine('Telvanta 40'),
    ];

    expect(getTexts(layOutLines(lines))).toEqual(['Telvanta 40']);
  });

  it('ignores text without a name', () => {
    const lines = ['Rx', '10 x 10', '40 mg', 'T-98'].map(text =>
      createLine(text),
    );

    expect(getTexts(layOutLines(lines))).toEqual(['T-98']);
  });

  it('shows a name once when the strip repeats it', () => {
    const lines = [
      createLine('-40 TELVANTA-40 TELVANTA-40 TEL'),
      createLine('Telvanta-40', { centerY: 800 }),
    ];

    expect(getTexts(layOutLines(lines))).toEqual(['TELVANTA-40']);
  });

  it('separates adjacent targets and keeps them inside the preview', () => {
    const lines = [
      createLine('Telvanta 40', { centerY: 990 }),
      createLine('Telmisartan Tablets IP', { centerY: 960 }),
    ];

    expect(layOutLines(lines)).toMatchObject([
      { text: 'Telmisartan Tablets IP', top: 256 },
      { text: 'Telvanta 40', top: 308 },
    ]);
  });

  it('keeps the best match when the preview has too few rows', () => {
    const lines = [
      createLine('Telmisartan Tablets IP', { height: 90 }),
      createLine('Tapti Labs', { height: 80 }),
      createLine('Telvanta 40', { centerY: 700 }),
    ];

    expect(layOutLines(lines, { width: 360, height: 110 })).toMatchObject([
      { text: 'Telmisartan Tablets IP', isBestMatch: false },
      { text: 'Telvanta 40', isBestMatch: true },
    ]);
  });
});
