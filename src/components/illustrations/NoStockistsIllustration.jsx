import { Circle, Path } from 'react-native-svg';

import { artworkColors } from '../../styles/palettes';
import IllustrationFrame from './IllustrationFrame';
import ShopShapes from './ShopShapes';

const { outline, white, highlight } = artworkColors;

export default function NoStockistsIllustration(props) {
  return (
    <IllustrationFrame {...props}>
      {/* Keeps the charcoal sign visible on a dark canvas. */}
      <Circle cx={148} cy={32} r={19} fill={highlight} stroke="none" />
      <ShopShapes />
      <Circle cx={148} cy={32} r={14} fill={outline} />
      <Path d="M142 32h12" stroke={white} strokeWidth={3} />
    </IllustrationFrame>
  );
}
