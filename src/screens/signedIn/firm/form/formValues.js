// The form's values follow the body of PUT /me, except that `firm.city` is a whole
// city and that each licence is a `{text}` row, as useFieldArray requires.
import { get, set } from 'react-hook-form';

import {
  normalizeGstin,
  parseLicenceNumbers,
  removeWhitespace,
} from '../../../../utils/firmIdentifiers';
import { formatPhone } from '../../../../utils/formatPhone';

const LICENCE_PATH_PATTERN = /^firm\.licenceNumbers(?:\.(\d+))?$/;

export function getLicenceFieldName(rowIndex) {
  return `firm.licenceNumbers.${rowIndex}.text`;
}

/** The names of the controls, from top to bottom. */
function listFieldNames({ firm }) {
  return [
    'name',
    'firm.name',
    'firm.type',
    'firm.address',
    'firm.area',
    'firm.city',
    'firm.pin',
    'firm.phone',
    ...firm.licenceNumbers.map((_row, index) => getLicenceFieldName(index)),
    'firm.gstin',
    'consent',
  ];
}

export function findNextFieldName(fieldName, values) {
  const fieldNames = listFieldNames(values);
  return fieldNames[fieldNames.indexOf(fieldName) + 1];
}

export function findFirstInvalidFieldName(errors, values) {
  return listFieldNames(values).find(
    fieldName => get(errors, fieldName)?.message,
  );
}

export function buildDefaultValues({ name, phone, firm }) {
  return {
    name: name ?? '',
    firm: {
      name: firm?.name ?? '',
      type: firm?.type ?? null,
      address: firm?.address ?? '',
      area: firm?.area ?? '',
      city: firm && { id: firm.cityId, name: firm.city, state: firm.state },
      pin: firm?.pin ?? '',
      phone: formatPhone(firm?.phone ?? phone),
      licenceNumbers: (firm?.licenceNumbers ?? ['']).map(text => ({ text })),
      gstin: firm?.gstin ?? '',
    },
    consent: Boolean(firm),
  };
}

export function collectLicenceNumbers(licenceRows) {
  return licenceRows.flatMap(({ text }) => parseLicenceNumbers(text));
}

export function buildProfileInput({ name, consent, firm: { city, ...firm } }) {
  return {
    name,
    consent,
    firm: {
      ...firm,
      cityId: city.id,
      pin: removeWhitespace(firm.pin),
      licenceNumbers: collectLicenceNumbers(firm.licenceNumbers),
      gstin: normalizeGstin(firm.gstin),
    },
  };
}

function getFieldName(requestPath, licenceRows) {
  const licenceMatch = requestPath.match(LICENCE_PATH_PATTERN);
  if (licenceMatch) {
    // A row contributes any number of entries to the request, and a blank row none.
    const rowIndexes = licenceRows.flatMap(({ text }, rowIndex) =>
      parseLicenceNumbers(text).map(() => rowIndex),
    );
    return getLicenceFieldName(rowIndexes[licenceMatch[1]] ?? 0);
  }
  return requestPath === 'firm.cityId' ? 'firm.city' : requestPath;
}

/** Converts the `fields` of a 422 response to `values` into react-hook-form's errors. */
export function buildFormErrors(fields, values) {
  const errors = {};
  Object.entries(fields).forEach(([requestPath, message]) => {
    const fieldName = getFieldName(requestPath, values.firm.licenceNumbers);
    set(errors, fieldName, { type: 'server', message });
  });
  return errors;
}
