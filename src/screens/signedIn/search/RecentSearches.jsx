import { useTranslation } from 'react-i18next';
import ListItem from '../../../components/ListItem';
import SectionHeader from '../../../components/SectionHeader';
import TextButton from '../../../components/TextButton';

export default function RecentSearches({ searchTexts, onSelect, onClear }) {
  const { t } = useTranslation('search');

  return (
    <>
      <SectionHeader
        title={t('recent.title')}
        trailing={
          <TextButton
            label={t('common:clear')}
            aria-label={t('recent.clear')}
            onPress={onClear}
          />
        }
      />
      {searchTexts.map((searchText, index) => (
        <ListItem
          key={searchText}
          title={searchText}
          icon="time-outline"
          isFirst={index === 0}
          isLast={index === searchTexts.length - 1}
          onPress={() => onSelect(searchText)}
        />
      ))}
    </>
  );
}
