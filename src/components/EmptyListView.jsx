import { StyleSheet, View } from 'react-native';

import { spacing } from '../styles/tokens';
import FadeInView from './FadeInView';
import Typography from './Typography';

const MESSAGE_MAX_WIDTH = 296;
const ACTIONS_MIN_WIDTH = 246;

/** `children` are the buttons that offer a next step. */
export default function EmptyListView({
  illustration,
  title,
  message,
  style,
  children,
}) {
  return (
    <FadeInView style={[styles.container, style]}>
      {illustration}
      <Typography
        role="heading"
        variant="title"
        align="center"
        style={styles.title}
      >
        {title}
      </Typography>
      {Boolean(message) && (
        <Typography
          color="textSupporting"
          align="center"
          style={styles.message}
        >
          {message}
        </Typography>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl,
  },
  title: { marginTop: spacing.md },
  message: { maxWidth: MESSAGE_MAX_WIDTH, marginTop: spacing.sm },
  actions: {
    minWidth: ACTIONS_MIN_WIDTH,
    gap: spacing.xs,
    marginTop: spacing.xxl,
  },
});
