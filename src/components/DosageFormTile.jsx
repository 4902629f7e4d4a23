import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useThemeColors } from '../styles/theme';
import { sizes } from '../styles/tokens';
import Tile from './Tile';

const GLYPH_SCALE = 0.6;

const TABLET_GLYPH = (
  <>
    <Circle cx={8.5} cy={8.5} r={6} />
    <Path d="M6.2 10.8l4.6-4.6M17.2 10.2a6 6 0 1 1-7 7M13.2 15l5.8 2.2" />
  </>
);
const CAPSULE_GLYPH = (
  <G transform="rotate(45 12 12)">
    <Rect x={7.5} y={1.5} width={9} height={21} rx={4.5} />
    <Path d="M7.5 12h9" />
  </G>
);
const VIAL_GLYPH = (
  <>
    <Rect x={8} y={2.5} width={8} height={3.5} rx={1} />
    <Path d="M9.5 6v2L6.5 10.5v9a2 2 0 0 0 2 2h7a2 2 0 0 0 2-2v-9L14.5 8V6M6.5 13h11M6.5 17.5h11" />
  </>
);
const TUBE_GLYPH = (
  <G transform="rotate(45 12 12)">
    <Rect x={9.5} y={1.5} width={5} height={3.5} rx={1} />
    <Path d="M10 5L8.5 7.5 6.5 21.5h11l-2-14L14 5M7 18.5h10" />
  </G>
);

const GLYPHS_BY_FORM = {
  tablet: TABLET_GLYPH,
  lozenge: TABLET_GLYPH,
  capsule: CAPSULE_GLYPH,
  rotacap: CAPSULE_GLYPH,
  cream: TUBE_GLYPH,
  gel: TUBE_GLYPH,
  ointment: TUBE_GLYPH,
  paste: TUBE_GLYPH,
};

export default function DosageFormTile({ form, size = sizes.tile, style }) {
  const colors = useThemeColors();
  const glyphSize = size * GLYPH_SCALE;

  return (
    <Tile tone="brand" size={size} style={style}>
      <Svg width={glyphSize} height={glyphSize} viewBox="0 0 24 24">
        <G
          fill="none"
          stroke={colors.brandText}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {GLYPHS_BY_FORM[form] ?? VIAL_GLYPH}
        </G>
      </Svg>
    </Tile>
  );
}
