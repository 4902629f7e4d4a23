import { Circle, G, Path, Rect } from 'react-native-svg';

import { artworkColors } from '../../styles/palettes';
import IllustrationFrame from './IllustrationFrame';

const { white, brand, highlight } = artworkColors;

export default function NoResultsIllustration(props) {
  return (
    <IllustrationFrame {...props}>
      <G transform="translate(52 32) rotate(-10)">
        <Rect width={56} height={88} rx={10} fill={white} />
        <Circle cx={17} cy={20} r={7} fill={highlight} />
        <Circle cx={39} cy={20} r={7} fill={highlight} />
        <Circle cx={17} cy={44} r={7} fill={highlight} />
        <Circle cx={39} cy={44} r={7} fill={highlight} />
        <Circle cx={17} cy={68} r={7} fill={highlight} />
        <Circle cx={39} cy={68} r={7} fill={highlight} />
      </G>
      <Path d="M140 106l16 16" strokeWidth={8} />
      <Circle cx={122} cy={88} r={26} fill={brand} />
      <Circle cx={122} cy={88} r={19} fill={white} />
      <Path d="M116 82l12 12m0-12l-12 12" />
    </IllustrationFrame>
  );
}
