import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { artworkColors } from '../../styles/palettes';
import ShopShapes from './ShopShapes';
import StripShapes from './StripShapes';

const { outline, white, brand, brandLight, brandLighter, highlight } =
  artworkColors;

export default function WelcomeIllustration({ width = 390, height = 256 }) {
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox="0 0 390 256"
      preserveAspectRatio="xMidYMax meet"
    >
      <G
        fill="none"
        stroke={outline}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle cx={195} cy={176} r={164} fill={brandLight} stroke="none" />
        <Circle cx={195} cy={176} r={120} fill={brandLighter} stroke="none" />
        <G transform="translate(35 41.6) scale(1.6)" strokeWidth={1.25}>
          <ShopShapes />
          <Rect x={72} y={89} width={10} height={13} rx={2} fill={brand} />
          <Rect x={74} y={85.5} width={6} height={3.5} rx={1} fill={white} />
          <Rect x={86} y={92} width={13} height={10} rx={1} fill={white} />
          <Path d="M89 96h7" />
          <G transform="translate(86 38)">
            <Rect width={28} height={12} rx={6} fill={white} />
            <Path d="M14 0H6a6 6 0 0 0 0 12h8z" fill={outline} />
          </G>
        </G>
        <Rect x={36} y={176} width={72} height={48} rx={4} fill={highlight} />
        <Path d="M65 176v16h14v-16z" fill={brand} />
        <Path d="M46 214h14" />
        <Rect x={46} y={136} width={54} height={40} rx={4} fill={white} />
        <Path d="M66 136v16h14v-16z" fill={brand} />
        <Path d="M56 166h14" />
        <G transform="translate(296 131) rotate(6)">
          <StripShapes />
        </G>
        <Path d="M24 224h342" />
        <Path d="M92 56Q195 0 298 56" strokeDasharray="1 8" />
        <Circle cx={68} cy={72} r={24} fill={white} />
        <Circle cx={66} cy={70} r={8} />
        <Path d="M72 76l6 6" />
        <Circle cx={322} cy={72} r={24} fill={outline} />
        <Path
          d="M314 62h4l3 6-3 2a14 14 0 0 0 6 6l2-3 6 3v4a2 2 0 0 1-2 2 19 19 0 0 1-18-18 2 2 0 0 1 2-2z"
          fill={white}
          stroke="none"
        />
      </G>
    </Svg>
  );
}
