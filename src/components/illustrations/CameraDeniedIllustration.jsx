import { Circle, Path, Rect } from 'react-native-svg';

import { artworkColors } from '../../styles/palettes';
import IllustrationFrame from './IllustrationFrame';

const { outline, white, brand, highlight } = artworkColors;

const PADLOCK = (
  <>
    <Path d="M140 100v-7a9 9 0 0 1 18 0v7" fill={white} strokeWidth={3} />
    <Rect x={133} y={100} width={32} height={24} rx={6} fill={outline} />
    <Path d="M149 109v6" stroke={white} strokeWidth={3} />
  </>
);
const WARNING_SIGN = (
  <>
    <Circle cx={149} cy={106} r={17} fill={outline} />
    <Path d="M149 97v10M149 114v.5" stroke={white} strokeWidth={3} />
  </>
);

export default function CameraDeniedIllustration({
  hasWarning = false,
  ...props
}) {
  return (
    <IllustrationFrame {...props}>
      {/* Keeps the charcoal sign visible on a dark canvas. */}
      <Circle cx={149} cy={106} r={26} fill={highlight} stroke="none" />
      <Path
        d="M58 44h18l8-12h32l8 12h18a10 10 0 0 1 10 10v46a10 10 0 0 1-10 10H58a10 10 0 0 1-10-10V54a10 10 0 0 1 10-10z"
        fill={white}
      />
      <Circle cx={100} cy={76} r={22} fill={brand} />
      <Circle cx={100} cy={76} r={12} fill={white} />
      <Path d="M60 56h6" />
      {hasWarning ? WARNING_SIGN : PADLOCK}
    </IllustrationFrame>
  );
}
