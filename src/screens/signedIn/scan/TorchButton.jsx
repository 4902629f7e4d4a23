import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton';
import { useThemeColors } from '../../../styles/theme';

export default function TorchButton({ isOn, onPress }) {
  const { t } = useTranslation('scan');
  const colors = useThemeColors();

  return (
    <IconButton
      icon={isOn ? 'flashlight' : 'flashlight-outline'}
      label={t(isOn ? 'turnTorchOff' : 'turnTorchOn')}
      color={isOn ? 'onBrand' : 'onInverse'}
      onPress={onPress}
      style={{ backgroundColor: isOn ? colors.brand : colors.cameraControl }}
    />
  );
}
