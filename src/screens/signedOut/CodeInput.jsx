import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, TextInput, View } from 'react-native';

import FieldError from '../../components/FieldError';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { spacing } from '../../styles/tokens';
import { parseOtpInput } from '../../utils/parseOtpInput';
import CodeBoxes from './CodeBoxes';

const SHAKE_OFFSETS = [8, -8, 8, 0];
const SHAKE_STEP_MS = 60;

/** Returns a horizontal offset that shakes whenever `hasError` becomes true. */
function useShakeOffset(hasError) {
  const isMotionReduced = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!hasError || isMotionReduced) {
      return;
    }
    const steps = SHAKE_OFFSETS.map(toValue =>
      Animated.timing(offset, {
        toValue,
        duration: SHAKE_STEP_MS,
        useNativeDriver: true,
      }),
    );
    const animation = Animated.sequence(steps);
    animation.start();
    return () => animation.reset();
  }, [hasError, isMotionReduced, offset]);

  return offset;
}

export default function CodeInput({ code, error, onChangeCode }) {
  const { t } = useTranslation('signIn');
  const [isFocused, setIsFocused] = useState(false);
  const hasError = Boolean(error);
  const translateX = useShakeOffset(hasError);

  return (
    <View>
      <Animated.View style={{ transform: [{ translateX }] }}>
        <CodeBoxes code={code} isFocused={isFocused} hasError={hasError} />
        {/* It has no maxLength, which would truncate a pasted "012 345". */}
        <TextInput
          aria-label={t('code.label')}
          value={code}
          onChangeText={text => onChangeCode(parseOtpInput(text, code))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={styles.input}
        />
      </Animated.View>
      <FieldError message={error} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS sends no touches, and so shows no Paste menu, at an opacity of 0.01 or less.
  input: {
    position: 'absolute',
    inset: 0,
    opacity: 0.02,
    color: 'transparent',
  },
  error: { marginTop: spacing.md, textAlign: 'center' },
});
