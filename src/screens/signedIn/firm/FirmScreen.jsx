import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ActionButton from '../../../components/ActionButton';
import CallButton from '../../../components/CallButton';
import EmptyListView from '../../../components/EmptyListView';
import FadeInView from '../../../components/FadeInView';
import FooterBar from '../../../components/FooterBar';
import NoStockistsIllustration from '../../../components/illustrations/NoStockistsIllustration';
import Notice from '../../../components/Notice';
import QueryFallback from '../../../components/QueryFallback';
import SavedDataBar from '../../../components/SavedDataBar';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFirm } from '../../../hooks/useFirm';
import { spacing } from '../../../styles/tokens';
import FirmBlockControl from './FirmBlockControl';
import FirmSkeleton from './FirmSkeleton';
import FirmSummary from './FirmSummary';

export default function FirmScreen({ navigation, route }) {
  const { t } = useTranslation('firm');
  const { firmId } = route.params;
  const isOwnFirm = useCurrentUser().data.firm.id === firmId;
  const query = useFirm(firmId);
  const isDeleted = query.error?.status === 404;
  const firm = isDeleted ? undefined : query.data;

  function renderContent() {
    if (isDeleted) {
      return (
        <EmptyListView
          illustration={<NoStockistsIllustration />}
          title={t('unavailableTitle')}
          message={t('unavailableMessage')}
        >
          <ActionButton
            label={t('goBack')}
            onPress={() => navigation.goBack()}
          />
        </EmptyListView>
      );
    }
    if (!firm) {
      return <QueryFallback query={query} skeleton={<FirmSkeleton />} />;
    }
    return (
      <FadeInView style={styles.content}>
        <FirmSummary firm={firm} isOwn={isOwnFirm} />
        {isOwnFirm ? (
          <Notice text={t('ownFirm')} />
        ) : (
          <FirmBlockControl firm={firm} />
        )}
      </FadeInView>
    );
  }

  const header = (
    <ScreenHeader title={t('title')} onBack={navigation.goBack}>
      {firm && <SavedDataBar query={query} />}
    </ScreenHeader>
  );
  const footer = firm && !isOwnFirm && (
    <FooterBar notice={<Notice text={t('common:call.notice')} isCentered />}>
      <CallButton name={firm.name} phone={firm.phone} />
    </FooterBar>
  );

  return (
    <Screen header={header} footer={footer} isScrollable>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
