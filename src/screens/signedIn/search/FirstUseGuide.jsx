import { useTranslation } from 'react-i18next';

import IconTile from '../../../components/IconTile';
import ListItem from '../../../components/ListItem';
import SectionHeader from '../../../components/SectionHeader';

const TOPICS = [
  { name: 'medicine', icon: 'search-outline' },
  { name: 'substitute', icon: 'swap-horizontal-outline' },
  { name: 'stockist', icon: 'storefront-outline' },
];

export default function FirstUseGuide({ city }) {
  const { t } = useTranslation('search');

  return (
    <>
      <SectionHeader title={t('firstUse.title')} />
      {TOPICS.map(({ name, icon }, index) => (
        <ListItem
          key={name}
          title={t(`firstUse.${name}Title`, { city })}
          subtitle={t(`firstUse.${name}Message`)}
          leading={<IconTile icon={icon} />}
          isFirst={index === 0}
          isLast={index === TOPICS.length - 1}
        />
      ))}
    </>
  );
}
