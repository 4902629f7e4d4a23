import { Circle, G, Path } from 'react-native-svg';

import { artworkColors } from '../../styles/palettes';
import IllustrationFrame from './IllustrationFrame';

const { white, brand } = artworkColors;

export default function CrashIllustration(props) {
  return (
    <IllustrationFrame {...props}>
      <G transform="rotate(-20 97 92)">
        <Path d="M97 56H67a18 18 0 0 0 0 36h30z" fill={brand} />
      </G>
      <G transform="rotate(20 103 92)">
        <Path d="M103 56h30a18 18 0 0 1 0 36h-30z" fill={white} />
      </G>
      <Circle cx={100} cy={56} r={4} fill={white} />
      <Circle cx={88} cy={40} r={5} fill={white} />
      <Circle cx={114} cy={42} r={4} fill={brand} />
      <Circle cx={103} cy={26} r={4} fill={brand} />
    </IllustrationFrame>
  );
}
