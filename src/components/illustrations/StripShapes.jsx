import { Circle, Rect } from 'react-native-svg';

import { artworkColors } from '../../styles/palettes';

const { white, highlight } = artworkColors;

/** A strip of six tablets, which takes its stroke from the enclosing group. */
export default function StripShapes() {
  return (
    <>
      <Rect width={56} height={88} rx={10} fill={white} />
      <Circle cx={17} cy={20} r={7} fill={highlight} />
      <Circle cx={39} cy={20} r={7} fill={highlight} />
      <Circle cx={17} cy={44} r={7} fill={highlight} />
      <Circle cx={39} cy={44} r={7} fill={highlight} />
      <Circle cx={17} cy={68} r={7} fill={highlight} />
      <Circle cx={39} cy={68} r={7} fill={highlight} />
    </>
  );
}
