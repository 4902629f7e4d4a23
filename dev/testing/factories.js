// Creates test data through the HTTP API. Each call makes new rows, so tests
// that share the server stay independent.
import { randomInt } from 'node:crypto';

import testLogins from '../../server/dev/test_logins.json';
import { requestOtp, verifyOtp } from '../../src/api/auth';
import { createHttpClient } from '../../src/api/httpClient';
import { fetchCurrentUser, saveProfile } from '../../src/api/me';
import { createFakeTokenStorage } from '../fakes/storage';
import { runSql } from './runSql';

export const VALID_CODE = testLogins.code;
export const WRONG_CODE = '000000';
export const MAX_CODE_ATTEMPTS = 5;

let operatorClientPromise;

export function generatePhone() {
  return `+91${randomInt(6_000_000_000, 9_000_000_000)}`;
}

/** Returns a pronounceable word that no other test uses, such as "Bakotimure". */
export function generateName() {
  const pickLetter = letters => letters[randomInt(letters.length)];
  const word = Array.from(
    { length: 5 },
    () => pickLetter('dfgkmnprtvz') + pickLetter('aeiou'),
  ).join('');
  return word[0].toUpperCase() + word.slice(1);
}

function createAnonymousClient() {
  return createHttpClient({
    apiUrl: process.env.API_URL,
    tokenStorage: createFakeTokenStorage(),
  });
}

/** Starts a new login for `phone`. */
export async function createTokens(phone) {
  const httpClient = createAnonymousClient();
  await requestOtp(httpClient, phone);
  return verifyOtp(httpClient, { phone, code: VALID_CODE });
}

export async function lockPhone(phone) {
  const httpClient = createAnonymousClient();
  await requestOtp(httpClient, phone);
  await Promise.allSettled(
    Array.from({ length: MAX_CODE_ATTEMPTS }, () =>
      verifyOtp(httpClient, { phone, code: WRONG_CODE }),
    ),
  );
}

/** A user who has signed in once and has no firm. */
export async function createUser() {
  const phone = generatePhone();
  const httpClient = createAnonymousClient();
  await httpClient.session.start(await createTokens(phone));
  return { phone, httpClient };
}

export function getOperatorClient() {
  operatorClientPromise ??= createUser().then(async ({ phone, httpClient }) => {
    await runSql("UPDATE users SET role = 'operator' WHERE phone = %s", [
      phone,
    ]);
    return httpClient;
  });
  return operatorClientPromise;
}

export async function createCity(fields) {
  const operatorClient = await getOperatorClient();
  return operatorClient.post('/operator/cities', {
    name: generateName(),
    state: 'Maharashtra',
    ...fields,
  });
}

export async function setVerification(
  member,
  verification,
  rejectReason = 'The licence has expired.',
) {
  const operatorClient = await getOperatorClient();
  const { firm } = await fetchCurrentUser(member.httpClient);
  await operatorClient.put(`/operator/firms/${firm.id}/verification`, {
    verification,
    rejectReason: verification === 'rejected' ? rejectReason : undefined,
    updatedAt: firm.updatedAt,
  });
}

/**
 * Resolves to the GET /me body plus `city` and the member's own `httpClient`.
 * By default: a verified retailer, alone in a new city.
 */
export async function createMember({
  city,
  verification = 'verified',
  personName = 'Meera Kulkarni',
  ...firmFields
} = {}) {
  const firmCity = city ?? (await createCity());
  const { httpClient } = await createUser();
  await saveProfile(httpClient, {
    name: personName,
    consent: true,
    firm: {
      name: `${generateName()} Medicals`,
      type: 'retailer',
      address: '12 Market Lane',
      area: 'Sadashiv Peth',
      cityId: firmCity.id,
      pin: '411030',
      licenceNumbers: [`MH-TZ1-${randomInt(100_000, 1_000_000)}`],
      ...firmFields,
    },
  });
  if (verification !== 'pending') {
    await setVerification({ httpClient }, verification);
  }
  return {
    ...(await fetchCurrentUser(httpClient)),
    city: firmCity,
    httpClient,
  };
}

export async function createCompany(fields) {
  const operatorClient = await getOperatorClient();
  return operatorClient.post('/operator/companies', {
    name: `${generateName()} Labs`,
    ...fields,
  });
}

/** By default it has a composition of its own, and so no substitutes. */
export async function createMedicine({ company, ...fields } = {}) {
  const operatorClient = await getOperatorClient();
  return operatorClient.post('/operator/medicines', {
    name: `${generateName()} 40 Tablet`,
    companyId: (company ?? (await createCompany())).id,
    pack: 'Strip of 10 tablets',
    mrpPaise: 5000,
    composition: `${generateName()} 40 mg`,
    ...fields,
  });
}

export function addStock(member, medicines) {
  return member.httpClient.patch('/me/stock', {
    addMedicineIds: medicines.map(medicine => medicine.id),
  });
}
