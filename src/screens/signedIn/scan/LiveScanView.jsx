import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import Typography from '../../../components/Typography';
import { useServices } from '../../../hooks/useServices';
import { spacing } from '../../../styles/tokens';
import BestMatchPanel from './BestMatchPanel';
import { layOutTextTargets } from './layOutTextTargets';
import TextTarget from './TextTarget';
import TorchButton from './TorchButton';
import { useThrottledScanResult } from './useThrottledScanResult';
import Viewfinder, { MIN_PREVIEW_SIZE } from './Viewfinder';

export default function LiveScanView({
  isActive,
  onSelectText,
  onTypeInstead,
  onUnavailable,
  onError,
}) {
  const { t } = useTranslation('scan');
  const { TextScanner } = useServices().camera;
  const [capabilities, setCapabilities] = useState({ hasTorch: false });
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [previewSize, setPreviewSize] = useState(MIN_PREVIEW_SIZE);
  const { scanResult, reportResult, setIsPaused } = useThrottledScanResult();

  const targets = scanResult ? layOutTextTargets(scanResult, previewSize) : [];
  const bestMatch = targets.find(target => target.isBestMatch);

  // The text must not change between the start and the end of a press.
  const createPressHandlers = text => ({
    onPressIn: () => setIsPaused(true),
    onPressOut: () => setIsPaused(false),
    onPress: () => onSelectText(text),
  });

  const torchButton = capabilities.hasTorch && (
    <TorchButton isOn={isTorchOn} onPress={() => setIsTorchOn(!isTorchOn)} />
  );

  return (
    <Screen
      background="camera"
      isScrollable
      contentStyle={styles.content}
      header={
        <ScreenHeader isInverse title={t('title')} trailing={torchButton} />
      }
      footer={
        <BestMatchPanel
          text={bestMatch?.text}
          onTypeInstead={onTypeInstead}
          {...createPressHandlers(bestMatch?.text)}
        />
      }
    >
      <Typography variant="prose" color="onInverse" align="center">
        {t(targets.length > 0 ? 'tapHint' : 'aimHint')}
      </Typography>
      <Viewfinder onResize={setPreviewSize}>
        {isActive && (
          <TextScanner
            isTorchOn={isTorchOn}
            onReady={setCapabilities}
            onResult={reportResult}
            onUnavailable={onUnavailable}
            onError={onError}
          />
        )}
        {targets.map(target => (
          <TextTarget
            key={target.text}
            target={target}
            viewWidth={previewSize.width}
            {...createPressHandlers(target.text)}
          />
        ))}
      </Viewfinder>
      <Notice
        isCentered
        icon="lock-closed-outline"
        color="onInverse"
        text={t('privacyNotice')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: 0 },
});
