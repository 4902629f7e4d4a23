import { getButton, getField } from './locators';

export async function chooseCity(page, cityName) {
  await getButton(page, 'City').click();
  await page.getByLabel('Search by city name').fill(cityName);
  await page.getByRole('button', { name: new RegExp(`^${cityName},`) }).click();
}

/** Fills every required field of Firm setup except the licence number. */
export async function fillFirmDetails(page) {
  await getField(page, 'Your name').fill('Meera Kulkarni');
  await getField(page, 'Firm name').fill('Mula Valley Pharma');
  await page.getByRole('radio', { name: 'Wholesaler' }).click();
  await getField(page, 'Address line').fill('12 Market Lane');
  await getField(page, 'PIN code').fill('411030');
  await chooseCity(page, 'Pune');
  await page.getByRole('checkbox').click();
}

export async function openPublicPage(page, path) {
  await page.goto(process.env.API_URL + path);
}

export async function submitDeletionCode(page, code) {
  await page.getByLabel('6-digit code').fill(code);
  await getButton(page, 'Delete my account').click();
}

export async function submitLostSim(page, { phone, contact }) {
  await page.getByLabel('Number you signed up with').fill(phone);
  await page.getByLabel('Email or phone to reach you').fill(contact);
  await getButton(page, 'Request deletion').click();
}
