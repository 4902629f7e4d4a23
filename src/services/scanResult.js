/**
 * Text found in one camera frame. Lengths are pixels of the upright image.
 * @typedef {object} ScanResult
 * @property {{ width: number, height: number }} imageSize
 * @property {{ text: string, height: number, centerX: number, centerY: number }[]} lines
 */

// The bounding box of a long, tilted line is much taller than its letters.
function getLetterHeight({ lineCornerPoints, lineFrame }) {
  const [topLeft, , , bottomLeft] = lineCornerPoints;
  return bottomLeft
    ? Math.hypot(bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y)
    : lineFrame.height;
}

/**
 * Converts the recogniser's `blocks`. `frameSize` is in the sensor's
 * orientation, while the recogniser reads the frame rotated to portrait.
 * @returns {ScanResult}
 */
export function createScanResult(blocks, frameSize) {
  return {
    imageSize: {
      width: Math.min(frameSize.width, frameSize.height),
      height: Math.max(frameSize.width, frameSize.height),
    },
    lines: blocks
      .flatMap(block => block.lines)
      .map(line => ({
        text: line.lineText,
        height: getLetterHeight(line),
        // The recogniser miscalculates lineFrame.x and lineFrame.y.
        centerX: line.lineFrame.boundingCenterX,
        centerY: line.lineFrame.boundingCenterY,
      })),
  };
}
