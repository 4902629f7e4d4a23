import { tones } from '../styles/palettes';
import { sizes } from '../styles/tokens';
import { getInitials } from '../utils/getInitials';
import Tile from './Tile';
import Typography from './Typography';

export default function Avatar({
  name,
  isOwn = false,
  size = sizes.tile,
  style,
}) {
  const tone = isOwn ? 'brand' : 'neutral';

  return (
    <Tile tone={tone} size={size} isRound style={style}>
      <Typography
        variant={size > sizes.tile ? 'title' : 'body'}
        weight="bold"
        color={tones[tone].foreground}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Typography>
    </Tile>
  );
}
