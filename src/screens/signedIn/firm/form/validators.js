// Each validator returns true or the message to show, as react-hook-form expects.
import inputRules from '../../../../api/inputRules.json';
import i18n from '../../../../i18n';
import { countCharacters } from '../../../../utils/countCharacters';
import {
  isValidLicenceNumber,
  normalizeGstin,
  parseLicenceNumbers,
  removeWhitespace,
} from '../../../../utils/firmIdentifiers';
import { collectLicenceNumbers } from './formValues';

const { FirmInput, ProfileInput } = inputRules;
const t = i18n.getFixedT(null, 'firmForm');

export const MAX_LICENCE_COUNT = FirmInput.licenceNumbers.maxItems;

/** `fieldKey` selects the messages in firmForm.json. */
function createTextValidator(
  fieldKey,
  { minLength, maxLength = Infinity, pattern },
  { isRequired = minLength > 0, normalize = text => text.trim() } = {},
) {
  return function validateText(input) {
    const text = normalize(input);
    if (!text) {
      return !isRequired || t(`${fieldKey}.required`);
    }
    if (countCharacters(text) > maxLength) {
      return t('tooLong', { maxLength });
    }
    if (pattern && !new RegExp(pattern).test(text)) {
      return t(`${fieldKey}.invalid`);
    }
    return true;
  };
}

function createChoiceValidator(fieldKey) {
  return value => Boolean(value) || t(`${fieldKey}.required`);
}

export const VALIDATORS_BY_FIELD_NAME = {
  name: createTextValidator('personName', ProfileInput.name),
  'firm.name': createTextValidator('firmName', FirmInput.name),
  'firm.type': createChoiceValidator('firmType'),
  'firm.address': createTextValidator('address', FirmInput.address),
  'firm.area': createTextValidator('area', FirmInput.area),
  'firm.city': createChoiceValidator('city'),
  'firm.pin': createTextValidator('pin', FirmInput.pin, {
    isRequired: true,
    normalize: removeWhitespace,
  }),
  // Only the server knows the numbering plan and checks the GSTIN's check digit.
  'firm.phone': createTextValidator('phone', FirmInput.phone),
  'firm.gstin': createTextValidator('gstin', FirmInput.gstin, {
    normalize: normalizeGstin,
  }),
  consent: createChoiceValidator('consent'),
};

/** A blank row is ignored while another row has a licence number. */
export function validateLicenceRow(licenceRows, rowIndex) {
  if (collectLicenceNumbers(licenceRows).length === 0) {
    return rowIndex > 0 || t('licence.required');
  }
  const rowNumbers = parseLicenceNumbers(licenceRows[rowIndex].text);
  if (!rowNumbers.every(isValidLicenceNumber)) {
    return t('licence.invalid');
  }
  const isOverLimit =
    collectLicenceNumbers(licenceRows).length > MAX_LICENCE_COUNT;
  if (isOverLimit && rowNumbers.length > 1) {
    return t('licence.tooMany', { maxCount: MAX_LICENCE_COUNT });
  }
  return true;
}
