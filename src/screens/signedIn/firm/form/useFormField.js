import { createContext, useContext, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { VALIDATORS_BY_FIELD_NAME } from './validators';

/** Provides `scrollToElement(element)`. */
export const FormScrollContext = createContext(null);

/**
 * Registers a control, which takes `elementRef`. It scrolls into view whenever
 * react-hook-form focuses it: as the next field, or as the first with an error.
 */
export function useFormField(
  name,
  { rules = { validate: VALIDATORS_BY_FIELD_NAME[name] }, isTextInput } = {},
) {
  const scrollToElement = useContext(FormScrollContext);
  const elementRef = useRef(null);
  const { field, fieldState } = useController({ name, rules });

  useImperativeHandle(field.ref, () => ({
    focus() {
      if (isTextInput) {
        elementRef.current.focus();
      } else {
        Keyboard.dismiss();
      }
      scrollToElement(elementRef.current);
    },
  }));

  return {
    elementRef,
    value: field.value,
    setValue: field.onChange,
    error: fieldState.error?.message,
  };
}
