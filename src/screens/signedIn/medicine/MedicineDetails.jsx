import { useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import FadeInView from '../../../components/FadeInView';
import { useOwnCity } from '../../../hooks/useOwnCity';
import { usePrefetchContacts } from '../../../hooks/usePrefetchContacts';
import {
  useSameFormSubstitutes,
  useSubstitutes,
} from '../../../hooks/useSubstitutes';
import { spacing } from '../../../styles/tokens';
import MedicineSummary from './MedicineSummary';
import OtherFormsToggle from './OtherFormsToggle';
import SameFormHeader from './SameFormHeader';
import ShowMoreButton from './ShowMoreButton';
import SubstituteRow from './SubstituteRow';

/**
 * The summary and both substitute groups. Pages load on request: with hundreds of
 * substitutes, infinite scrolling would keep the second group out of reach.
 */
export default function MedicineDetails({ medicine, onOpenSubstitute }) {
  const city = useOwnCity();
  const [isExpanded, setIsExpanded] = useState(false);
  const sameFormQuery = useSameFormSubstitutes(medicine);
  const otherFormQuery = useSubstitutes(
    medicine.id,
    { form: 'other' },
    { enabled: isExpanded },
  );
  usePrefetchContacts(medicine);

  const sameFormSection = {
    key: 'sameForm',
    data: sameFormQuery.items,
    header: <SameFormHeader medicine={medicine} />,
    footer: <ShowMoreButton query={sameFormQuery} />,
  };
  const otherFormSection = {
    key: 'otherForms',
    data: isExpanded ? otherFormQuery.items : [],
    header: (
      <OtherFormsToggle
        count={medicine.otherFormCount}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    ),
    footer: isExpanded ? <ShowMoreButton query={otherFormQuery} /> : null,
  };

  return (
    <FadeInView style={styles.fill}>
      <SectionList
        sections={
          medicine.otherFormCount > 0
            ? [sameFormSection, otherFormSection]
            : [sameFormSection]
        }
        keyExtractor={substitute => substitute.id}
        renderItem={({ item, index, section }) => (
          <SubstituteRow
            substitute={item}
            originalPrice={medicine.unitPrice}
            isOtherForm={section.key === 'otherForms'}
            cityName={city.name}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
            onPress={onOpenSubstitute}
          />
        )}
        renderSectionHeader={({ section }) => section.header}
        renderSectionFooter={({ section }) => section.footer}
        ListHeaderComponent={<MedicineSummary medicine={medicine} />}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.content}
      />
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { padding: spacing.lg },
});
