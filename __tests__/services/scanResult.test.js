import { createScanResult } from '../../src/services/scanResult';

const SENSOR_SIZE = { width: 1280, height: 720 };

function createBlock(lineCornerPoints) {
  const lineFrame = { height: 258, boundingCenterX: 248, boundingCenterY: 229 };
  return { lines: [{ lineText: 'Telvanta 40', lineFrame, lineCornerPoints }] };
}

describe('createScanResult', () => {
  it('gives the size of the upright image', () => {
    const { imageSize } = createScanResult([], SENSOR_SIZE);

    expect(imageSize).toEqual({ width: 720, height: 1280 });
  });

  it('measures the letter height of a tilted line', () => {
    const block = createBlock([
      { x: 100, y: 100 },
      { x: 420, y: 340 },
      { x: 402, y: 364 },
      { x: 82, y: 124 },
    ]);

    expect(createScanResult([block], SENSOR_SIZE).lines).toEqual([
      { text: 'Telvanta 40', height: 30, centerX: 248, centerY: 229 },
    ]);
  });

  it('uses the bounding box of a line without corner points', () => {
    const { lines } = createScanResult([createBlock([])], SENSOR_SIZE);

    expect(lines[0].height).toBe(258);
  });
});
