import { Circle, G, Path, Rect } from 'react-native-svg';

import { artworkColors } from '../../styles/palettes';
import IllustrationFrame from './IllustrationFrame';

const { outline, white, brand, tint } = artworkColors;

export default function EmptyStockIllustration(props) {
  return (
    <IllustrationFrame {...props}>
      <Path d="M62 66h76v46a4 4 0 0 1-4 4H66a4 4 0 0 1-4-4z" fill={white} />
      <Path d="M62 66l10-12h56l10 12z" fill={brand} />
      <Path
        d="M62 66L46 54l12-11 14 11zM138 66l16-12-12-11-14 11z"
        fill={white}
      />
      <Rect x={72} y={90} width={28} height={16} rx={3} fill={tint} />
      <Path d="M79 98h14" />
      <G transform="rotate(-35 100 32)">
        <Rect x={85} y={25.5} width={30} height={13} rx={6.5} fill={white} />
        <Path d="M100 25.5h-8.5a6.5 6.5 0 0 0 0 13h8.5z" fill={brand} />
      </G>
      <Circle cx={138} cy={104} r={14} fill={outline} />
      <Path d="M132 104h12M138 98v12" stroke={white} strokeWidth={3} />
    </IllustrationFrame>
  );
}
