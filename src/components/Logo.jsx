import Svg, { G, Path, Rect } from 'react-native-svg';

import { artworkColors } from '../styles/palettes';

const { outline, white, brand } = artworkColors;

export default function Logo({ size = 32 }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={12} fill={brand} />
      <Path
        d="M13 9h11a15 15 0 0 1 0 30H13a2 2 0 0 1-2-2V11a2 2 0 0 1 2-2z"
        fill={outline}
      />
      <G transform="rotate(45 24 24)">
        <Path d="M19.5 23.3V19a4.5 4.5 0 0 1 9 0v4.3z" fill={white} />
        <Path d="M19.5 24.7V29a4.5 4.5 0 0 0 9 0v-4.3z" fill={brand} />
      </G>
    </Svg>
  );
}
