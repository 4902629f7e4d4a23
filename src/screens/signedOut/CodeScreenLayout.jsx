import { StyleSheet, useWindowDimensions, View } from 'react-native';

import FooterBar from '../../components/FooterBar';
import Logo from '../../components/Logo';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Typography from '../../components/Typography';
import { sizes, spacing } from '../../styles/tokens';
import { formatPhone } from '../../utils/formatPhone';

const LOGO_SIZE = 48;
// In a shorter window the logo would push the code boxes under the keyboard.
const MIN_HEIGHT_FOR_LOGO = 720;

/** The frame that code entry and the locked state share. */
export default function CodeScreenLayout({
  title,
  subtitle,
  phone,
  phoneAction,
  actions,
  onBack,
  children,
}) {
  const { height } = useWindowDimensions();

  return (
    <Screen
      background="card"
      header={<ScreenHeader onBack={onBack} />}
      footer={
        <FooterBar isFlat style={styles.footer}>
          {actions}
        </FooterBar>
      }
      isScrollable
      contentStyle={styles.content}
    >
      {height >= MIN_HEIGHT_FOR_LOGO && (
        <View style={styles.logo}>
          <Logo size={LOGO_SIZE} />
        </View>
      )}
      <Typography role="heading" variant="display" align="center">
        {title}
      </Typography>
      <Typography
        variant="prose"
        color="textSupporting"
        align="center"
        style={styles.subtitle}
      >
        {subtitle}
      </Typography>
      <View style={styles.phoneRow}>
        <Typography variant="label" style={styles.phone}>
          {formatPhone(phone)}
        </Typography>
        {phoneAction}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xxl, paddingTop: spacing.sm },
  footer: { paddingHorizontal: spacing.xxl },
  logo: { alignItems: 'center', marginBottom: spacing.lg },
  subtitle: { marginTop: spacing.sm },
  phone: { paddingVertical: spacing.md },
  phoneRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    marginTop: -spacing.md,
    marginBottom: spacing.md,
  },
});
