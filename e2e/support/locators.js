import { expect } from '@playwright/test';

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function waitForHeading(page, name) {
  await expect(page.getByRole('heading', { name })).toBeVisible();
}
