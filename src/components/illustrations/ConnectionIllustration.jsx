import { Circle, Path } from 'react-native-svg';

import { artworkColors } from '../../styles/palettes';
import IllustrationFrame from './IllustrationFrame';

const { white, brand } = artworkColors;

export default function ConnectionIllustration(props) {
  return (
    <IllustrationFrame {...props}>
      <Path
        d="M70 98a21 21 0 0 1-3-41.8 31 31 0 0 1 59.5-6A24 24 0 0 1 130 98z"
        fill={white}
      />
      <Path
        d="M78 68a29 29 0 0 1 40 0M86 77a17 17 0 0 1 24 0"
        strokeWidth={3}
      />
      <Circle cx={98} cy={86} r={4} fill={brand} />
      <Circle cx={140} cy={100} r={17} fill={brand} />
      <Path d="M140 91v10M140 108v.5" strokeWidth={3.5} />
    </IllustrationFrame>
  );
}
