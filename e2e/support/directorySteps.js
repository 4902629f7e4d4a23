import { expect } from '@playwright/test';

export const LONGEST_MEDICINE = 'Hemavanta';

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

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

export async function waitForHeading(page, name) {
  await expect(page.getByRole('heading', { name })).toBeVisible();
}
