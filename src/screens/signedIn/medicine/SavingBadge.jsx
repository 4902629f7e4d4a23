import { useTranslation } from 'react-i18next';

import Badge from '../../../components/Badge';
import { calculateSavingPercent } from '../../../utils/calculateSavingPercent';
import { formatCount } from '../../../utils/formatCount';

export default function SavingBadge({ originalPrice, substitutePrice }) {
  const { t } = useTranslation('medicine');
  const savingPercent = calculateSavingPercent(originalPrice, substitutePrice);

  if (!savingPercent) {
    return null;
  }
  const isCheaper = savingPercent > 0;
  const label = t(isCheaper ? 'substitutes.cheaper' : 'substitutes.dearer', {
    percent: formatCount(Math.abs(savingPercent)),
    unit: t(`unit.${substitutePrice.unit}`),
  });
  return <Badge label={label} tone={isCheaper ? 'positive' : 'neutral'} />;
}
