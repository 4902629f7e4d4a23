import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import CardRow from '../../../components/CardRow';
import TextButton from '../../../components/TextButton';
import Typography from '../../../components/Typography';
import { describeMedicine } from './describeMedicine';
import RowSource from './RowSource';

/** A matched row with its medicine, or a row that was not found. */
function ImportRow({ row, onOpenPicker, ...rowProps }) {
  const { t } = useTranslation('stock');
  const { medicine, text } = row;
  const action = t(medicine ? 'review.change' : 'review.find');

  return (
    <CardRow {...rowProps}>
      <RowSource row={row}>
        {medicine && (
          <>
            <Typography weight="bold" color="positive">
              {medicine.name}
            </Typography>
            <Typography variant="caption" color="textSupporting">
              {describeMedicine(medicine)}
            </Typography>
          </>
        )}
      </RowSource>
      <TextButton
        label={action}
        aria-label={t('review.rowAction', { action, text })}
        icon={medicine ? undefined : 'search-outline'}
        onPress={() => onOpenPicker(row)}
      />
    </CardRow>
  );
}

export default memo(ImportRow);
