import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import EmptyListView from '../../../components/EmptyListView';
import IconTile from '../../../components/IconTile';
import Notice from '../../../components/Notice';
import { sizes, spacing } from '../../../styles/tokens';
import ImportRow from './ImportRow';
import MedicinePickerSheet from './MedicinePickerSheet';
import ReviewCard from './ReviewCard';

function EmptyGroupView({ status }) {
  const { t } = useTranslation('stock');
  const iconProps =
    status === 'matched'
      ? { icon: 'search-outline' }
      : { icon: 'checkmark', tone: 'positive' };
  return (
    <EmptyListView
      illustration={<IconTile {...iconProps} size={sizes.tileLarge} isRound />}
      title={t(`review.emptyTitle.${status}`)}
      message={t(`review.emptyMessage.${status}`)}
    />
  );
}

function RowPickerSheet({ row, onChoose, onSkip, onClose }) {
  const { t } = useTranslation('stock');
  const [brand] = (row.medicine?.name ?? row.text).split(' ');

  return (
    <MedicinePickerSheet
      title={t('review.pickerTitle')}
      subtitle={t('review.pickerSubtitle', {
        number: row.rowNumber,
        text: row.text,
      })}
      suggestions={row.candidates}
      initialText={row.candidates.length > 0 ? '' : brand}
      getConfirmLabel={({ name }) => t('review.use', { name })}
      onConfirm={medicine => {
        onChoose(row, medicine);
        onClose();
      }}
      onSkip={() => {
        onSkip(row);
        onClose();
      }}
      onClose={onClose}
    />
  );
}

/** The rows of one `status`, and the picker that any of them opens. */
export default function ImportRowList({
  status,
  rows,
  outOfStockCount,
  onChoose,
  onSkip,
}) {
  const { t } = useTranslation('stock');
  const [pickerRow, setPickerRow] = useState(null);
  const hasStockNotice = status === 'matched' && outOfStockCount > 0;

  function renderRow({ item: row, index }) {
    return status === 'needs_review' ? (
      <ReviewCard
        row={row}
        onChoose={onChoose}
        onSkip={onSkip}
        onOpenPicker={setPickerRow}
      />
    ) : (
      <ImportRow
        row={row}
        isFirst={index === 0}
        isLast={index === rows.length - 1}
        onOpenPicker={setPickerRow}
      />
    );
  }

  return (
    <>
      <FlatList
        data={rows}
        keyExtractor={row => String(row.rowNumber)}
        renderItem={renderRow}
        ListHeaderComponent={
          hasStockNotice ? (
            <Notice
              text={t('review.outOfStock', { count: outOfStockCount })}
              style={styles.notice}
            />
          ) : null
        }
        ListEmptyComponent={<EmptyGroupView status={status} />}
        contentContainerStyle={styles.content}
      />
      {pickerRow && (
        <RowPickerSheet
          row={pickerRow}
          onChoose={onChoose}
          onSkip={onSkip}
          onClose={() => setPickerRow(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
  notice: { marginBottom: spacing.md },
});
