import type { Page } from '@playwright/test';

/** A cell's accessible name is its label, its value and its change mark: "RR cold pressure, 8.5 psi, was 9.5". */
export function getCell(page: Page, fieldLabel: string) {
  return page.getByRole('button').and(page.locator(`[aria-label^="${fieldLabel},"]`));
}

export async function typeIntoCell(page: Page, fieldLabel: string, text: string) {
  await getCell(page, fieldLabel).click();
  await page.getByRole('textbox', { name: fieldLabel, exact: true }).fill(text);
}
