import { View } from 'react-native';

import Typography from '../../components/Typography';
import { createThemedStyles } from '../../styles/theme';
import { radius, sizes, spacing } from '../../styles/tokens';
import { OTP_LENGTH } from '../../utils/parseOtpInput';

/** Draws `code` one digit to a box. CodeInput adds the input behind it. */
export default function CodeBoxes({
  code = '',
  isFocused = false,
  hasError = false,
  isLocked = false,
}) {
  const styles = useStyles();

  function renderBox(_, index) {
    const digit = code[index];
    const hasCaret = isFocused && index === code.length;
    return (
      <View
        key={index}
        style={[
          styles.box,
          digit && styles.filledBox,
          hasCaret && styles.focusedBox,
          hasError && styles.errorBox,
          isLocked && styles.lockedBox,
        ]}
      >
        {digit && <Typography variant="headline">{digit}</Typography>}
        {hasCaret && <View style={styles.caret} />}
        {isLocked && <View style={styles.dash} />}
      </View>
    );
  }

  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: OTP_LENGTH }, renderBox)}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  box: {
    width: `${100 / OTP_LENGTH}%`,
    flexShrink: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    borderRadius: radius.control,
  },
  filledBox: {
    borderColor: colors.brandStroke,
    backgroundColor: colors.brandTint,
  },
  focusedBox: { borderWidth: 2, borderColor: colors.brandStroke },
  errorBox: { borderColor: colors.danger },
  lockedBox: {
    borderColor: colors.chipOutline,
    backgroundColor: colors.canvas,
  },
  caret: { width: 2, height: sizes.icon, backgroundColor: colors.brandStroke },
  dash: { width: spacing.md, height: 2, backgroundColor: colors.textHint },
}));
