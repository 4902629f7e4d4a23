import { useFormContext } from 'react-hook-form';

import TextField from '../../../../components/TextField';
import { findNextFieldName } from './formValues';
import { useFormField } from './useFormField';

/** For codes, which a keyboard must neither correct nor fill in. */
export const CODE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
};

/**
 * The keyboard's return key moves to the next control. `onPasteText` follows a
 * change of several characters at once, because React Native reports no paste.
 */
export default function FormTextField({
  name,
  isLastInput = false,
  rules,
  onPasteText,
  ...fieldProps
}) {
  const { getValues, setFocus } = useFormContext();
  const { elementRef, value, setValue, error } = useFormField(name, {
    rules,
    isTextInput: true,
  });

  function handleChangeText(text) {
    setValue(text);
    if (text.length > value.length + 1) {
      onPasteText?.(text);
    }
  }

  return (
    <TextField
      ref={elementRef}
      value={value}
      error={error}
      onChangeText={handleChangeText}
      enterKeyHint={isLastInput ? 'done' : 'next'}
      submitBehavior="submit"
      onSubmitEditing={() => setFocus(findNextFieldName(name, getValues()))}
      {...fieldProps}
    />
  );
}
