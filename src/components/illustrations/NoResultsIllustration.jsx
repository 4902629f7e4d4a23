import { Circle, G, Path } from 'react-native-svg';

import { artworkColors } from '../../styles/palettes';
import IllustrationFrame from './IllustrationFrame';
import StripShapes from './StripShapes';

const { white, brand, highlight } = artworkColors;

export default function NoResultsIllustration(props) {
  return (
    <IllustrationFrame {...props}>
      {/* Keeps the charcoal handle visible on a dark canvas. */}
      <Path d="M140 106l16 16" stroke={highlight} strokeWidth={16} />
      <G transform="translate(52 32) rotate(-10)">
        <StripShapes />
      </G>
      <Path d="M140 106l16 16" strokeWidth={8} />
      <Circle cx={122} cy={88} r={26} fill={brand} />
      <Circle cx={122} cy={88} r={19} fill={white} />
      <Path d="M116 82l12 12m0-12l-12 12" />
    </IllustrationFrame>
  );
}
