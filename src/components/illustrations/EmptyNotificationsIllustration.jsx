import { Circle, Path, Rect } from 'react-native-svg';

import { artworkColors } from '../../styles/palettes';
import IllustrationFrame from './IllustrationFrame';

const { outline, white, brand } = artworkColors;

export default function EmptyNotificationsIllustration(props) {
  return (
    <IllustrationFrame {...props}>
      <Circle cx={100} cy={30} r={6} fill={brand} />
      <Circle cx={100} cy={107} r={12} fill={brand} />
      <Path
        d="M100 33a28 28 0 0 1 28 28c0 20 4 27 10 34H62c6-7 10-14 10-34a28 28 0 0 1 28-28z"
        fill={white}
      />
      <Rect x={57} y={94} width={86} height={11} rx={5.5} fill={white} />
      <Path d="M82 62a18 18 0 0 1 10-17M56 64a42 42 0 0 1 8-24" />
      <Circle cx={134} cy={44} r={14} fill={outline} />
      <Path d="M128 44l4.5 4.5 8-9" stroke={white} strokeWidth={3} />
    </IllustrationFrame>
  );
}
