/**
 * Adds spaces to an Indian E.164 or toll-free number. Any other value is
 * returned unchanged.
 */
export function formatPhone(phone) {
  return phone
    .replace(/^\+91(11|20|22|33|40|44)(\d{4})(\d{4})$/, '+91 $1 $2 $3')
    .replace(/^\+91(\d{5})(\d{5})$/, '+91 $1 $2')
    .replace(/^(18[06]0)(\d{3})(\d{3,})$/, '$1 $2 $3');
}
