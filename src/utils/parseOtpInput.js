export const OTP_LENGTH = 6;

const WHOLE_CODE_PATTERN = /\d{3}[\s-]?\d{3}/;

/** Returns the code in `text`. A pasted code replaces `previousCode`. */
export function parseOtpInput(text, previousCode) {
  const insertedText = text.startsWith(previousCode)
    ? text.slice(previousCode.length)
    : text;
  const pastedCode = insertedText.match(WHOLE_CODE_PATTERN)?.[0];
  return (pastedCode ?? text).replace(/\D/g, '').slice(0, OTP_LENGTH);
}
