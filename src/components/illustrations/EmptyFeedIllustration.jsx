import { Circle, G, Path, Rect } from 'react-native-svg';

import { artworkColors } from '../../styles/palettes';
import IllustrationFrame from './IllustrationFrame';

const { outline, white, brand, highlight } = artworkColors;

export default function EmptyFeedIllustration(props) {
  return (
    <IllustrationFrame {...props}>
      <Path
        d="M60 30h62a10 10 0 0 1 10 10v34a10 10 0 0 1-10 10H78L64 97V84h-4a10 10 0 0 1-10-10V40a10 10 0 0 1 10-10z"
        fill={white}
      />
      <Circle cx={69} cy={48} r={7} fill={highlight} />
      <Path d="M84 45h34M84 52h20M62 66h40M62 73h26" />
      <Path
        d="M110 68h34a10 10 0 0 1 10 10v20a10 10 0 0 1-10 10h-2v12l-13-12h-19a10 10 0 0 1-10-10V78a10 10 0 0 1 10-10z"
        fill={brand}
      />
      <G transform="rotate(-30 127 88)">
        <Rect x={112} y={81.5} width={30} height={13} rx={6.5} fill={white} />
        <Path d="M127 81.5h-8.5a6.5 6.5 0 0 0 0 13h8.5z" fill={outline} />
      </G>
    </IllustrationFrame>
  );
}
