import { sizes, spacing } from '../../../styles/tokens';
import {
  rankBrandCandidates,
  selectBestMatch,
} from '../../../utils/selectBestMatch';

const MAX_TARGET_COUNT = 5;
const ROW_HEIGHT = sizes.touchTarget + spacing.xs;
const SEARCHABLE_PATTERN = /[a-z]{3}|\b[a-z]{1,2}-?\d/i;
// Strips print the name many times along one line.
const REPEATED_NAME_PATTERN = /([a-z]{4}.*?)\s*\1/i;

function removeRepetition(text) {
  return (text.match(REPEATED_NAME_PATTERN)?.[1] ?? text).trim();
}

/** Returns the searchable lines that the cropped preview shows, in its coordinates. */
function getVisibleLines({ lines, imageSize }, viewSize) {
  const scale = Math.max(
    viewSize.width / imageSize.width,
    viewSize.height / imageSize.height,
  );
  const offsetX = (viewSize.width - imageSize.width * scale) / 2;
  const offsetY = (viewSize.height - imageSize.height * scale) / 2;

  return lines
    .filter(line => SEARCHABLE_PATTERN.test(line.text))
    .map(line => ({
      text: removeRepetition(line.text),
      height: line.height * scale,
      centerX: line.centerX * scale + offsetX,
      centerY: line.centerY * scale + offsetY,
    }))
    .filter(line => line.centerY >= 0 && line.centerY <= viewSize.height);
}

function removeDuplicateTexts(lines) {
  const texts = lines.map(line => line.text.toLowerCase());
  return lines.filter((_, index) => texts.indexOf(texts[index]) === index);
}

/** Gives each line a `top` near its text, without overlap and inside `viewHeight`. */
function assignRows(lines, viewHeight) {
  let minTop = 0;
  return [...lines]
    .sort((first, second) => first.centerY - second.centerY)
    .map((line, index) => {
      const maxTop = viewHeight - (lines.length - index) * ROW_HEIGHT;
      const preferredTop = line.centerY - sizes.touchTarget / 2;
      const top = Math.min(Math.max(preferredTop, minTop), maxTop);
      minTop = top + ROW_HEIGHT;
      return { ...line, top };
    });
}

/**
 * Selects the few lines of `scanResult` that are worth a tap, the best match
 * always among them, and positions them over a preview of `viewSize`.
 * @returns {{ text: string, top: number, centerX: number, isBestMatch: boolean }[]}
 */
export function layOutTextTargets(scanResult, viewSize) {
  const lines = getVisibleLines(scanResult, viewSize);
  const bestMatch = selectBestMatch(lines);
  const linesByPriority = removeDuplicateTexts([
    ...(bestMatch ? [bestMatch] : []),
    ...rankBrandCandidates(lines),
    ...[...lines].sort((first, second) => second.height - first.height),
  ]);
  const rowCount = Math.floor(viewSize.height / ROW_HEIGHT);
  const selectedLines = linesByPriority
    .slice(0, Math.min(rowCount, MAX_TARGET_COUNT))
    .map(line => ({ ...line, isBestMatch: line === bestMatch }));

  return assignRows(selectedLines, viewSize.height);
}
