const MOBILE_NUMBER_PATTERN = /^(?:\+91|0091|91|0)?([6-9]\d{9})$/;

/** Returns a typed, pasted or autofilled Indian mobile number as E.164, or null. */
export function parseMobileNumber(text) {
  const match = text.replace(/[^\d+]/g, '').match(MOBILE_NUMBER_PATTERN);
  return match ? `+91${match[1]}` : null;
}
