import { tones } from '../styles/palettes';
import { sizes } from '../styles/tokens';
import Icon from './Icon';
import Tile from './Tile';

export default function IconTile({
  icon,
  tone = 'brand',
  size = sizes.tile,
  ...tileProps
}) {
  return (
    <Tile tone={tone} size={size} {...tileProps}>
      <Icon name={icon} size={size / 2} color={tones[tone].foreground} />
    </Tile>
  );
}
