import { useCallback, useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import ActionButton from '../../../../components/ActionButton';
import FooterBar from '../../../../components/FooterBar';
import OfflineBar from '../../../../components/OfflineBar';
import Screen from '../../../../components/Screen';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useReducedMotion } from '../../../../hooks/useReducedMotion';
import { spacing } from '../../../../styles/tokens';
import FirmFields from './FirmFields';
import { FormScrollContext } from './useFormField';

// Keeps a field's floating label and the heading above it in view.
const SCROLL_MARGIN = 56;

/** The screen around the firm form. `intro` precedes the fields and `children` follow them. */
export default function FirmFormLayout({
  form,
  header,
  intro,
  submitLabel,
  isSaving,
  onSubmit,
  children,
}) {
  const isOnline = useIsOnline();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  const scrollToElement = useCallback(
    element =>
      element.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({
          y: Math.max(0, y - SCROLL_MARGIN),
          animated: !isMotionReduced,
        }),
      ),
    [isMotionReduced],
  );

  return (
    <Screen
      background="card"
      isScrollable
      scrollRef={scrollRef}
      contentStyle={styles.scrollContent}
      header={
        <>
          {header}
          {!isOnline && <OfflineBar />}
        </>
      }
      footer={
        <FooterBar>
          <ActionButton
            label={submitLabel}
            isLoading={isSaving}
            onPress={onSubmit}
          />
        </FooterBar>
      }
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {intro}
        <FormProvider {...form}>
          <FormScrollContext value={scrollToElement}>
            <FirmFields />
          </FormScrollContext>
        </FormProvider>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { paddingTop: 0 },
  content: { gap: spacing.xl, paddingTop: spacing.sm },
});
