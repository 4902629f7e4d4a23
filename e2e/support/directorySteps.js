import { getButton } from './locators';

export const LONGEST_MEDICINE = 'Hemavanta';

export function getMedicineRow(page, medicineName) {
  return page
    .getByRole('button', { name: new RegExp(`^${medicineName}.*₹`) })
    .first();
}

export function searchMedicine(page, text) {
  return page.getByRole('searchbox').fill(text);
}

export async function openMedicine(page, medicineName) {
  await searchMedicine(page, medicineName);
  await getMedicineRow(page, medicineName).click();
}

export async function openStockists(page, medicineName) {
  await openMedicine(page, medicineName);
  await getButton(page, 'Stockists').click();
}
