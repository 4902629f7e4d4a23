import Svg, { Circle, G } from 'react-native-svg';

import { artworkColors } from '../../styles/palettes';

const { outline, brand, highlight } = artworkColors;

/** The canvas, backdrop and stroke that every empty-state drawing shares. */
export default function IllustrationFrame({
  width = 200,
  height = 144,
  children,
}) {
  return (
    <Svg aria-hidden width={width} height={height} viewBox="0 0 200 144">
      <Circle cx={100} cy={72} r={68} fill={highlight} />
      <Circle cx={20} cy={44} r={4} fill={brand} />
      <Circle cx={182} cy={100} r={6} fill={highlight} />
      <G
        fill="none"
        stroke={outline}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {children}
      </G>
    </Svg>
  );
}
