import { Path, Rect } from 'react-native-svg';

import { artworkColors } from '../../styles/palettes';

const { white, brand, highlight, tint } = artworkColors;

/** A shop front, which takes its stroke from the enclosing group. */
export default function ShopShapes() {
  return (
    <>
      <Path d="M56 62v52h88V62" fill={white} />
      <Path d="M58 32h84l10 24H48z" fill={white} />
      <Path d="M48 56h26v2a13 11 0 0 1-26 0z" fill={brand} />
      <Path d="M74 56h26v2a13 11 0 0 1-26 0z" fill={white} />
      <Path d="M100 56h26v2a13 11 0 0 1-26 0z" fill={brand} />
      <Path d="M126 56h26v2a13 11 0 0 1-26 0z" fill={white} />
      <Rect x={66} y={80} width={38} height={22} rx={3} fill={tint} />
      <Path d="M114 114V80h20v34" fill={highlight} />
      <Path d="M44 114h112" />
    </>
  );
}
