import { expect, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { getButton } from './support/locators';
import { chooseFile, importFile, signInAsNewDealer } from './support/stockImport';

const TWO_PRICE_FILE = `Orana Truck Sales stock list

Stock #;Vehicle;Body;Kms;Cost;Retail ex GST;Web price
K1;2019 KENWORTH T 909;Prime mover;612,400 km;290000;345000;375000
K2;2017 Merc Atego;Tautliner;301k;41000;53000;57000
K3;2018 Hino FS;Tip truck;lots;90000;129000;140000
`;
const PLAIN_FILE = 'Stock,Make,Model,Price\nK1,Mack,Titan,200000\nK2,Hino,FS,100000\n';

test.beforeEach(({ page }) => signInAsNewDealer(page));

test('a dealer previews a file, answers its question and imports the valid rows', async ({
  page,
}) => {
  await page.goto('/my-listings');
  await getButton(page, 'Import and export stock').click();
  await chooseFile(page, 'stock.csv', TWO_PRICE_FILE);

  await expect(page.getByText('Kms “lots” isn’t a number.')).toBeVisible();
  await expect(getButton(page, 'Answer 1 question first')).toBeDisabled();
  await page.getByRole('radio', { name: /^Retail ex GST/ }).click();
  await getButton(page, 'Import 2 changes').click();
  await getButton(page, 'Go to my listings').click();

  const rows = page.getByTestId('listing-row');
  await expect(rows).toHaveCount(2);
  await expect(rows.filter({ hasText: '2019 Kenworth T909' })).toContainText('$379,500');
});

test('a dealer reprices the whole yard', async ({ page }) => {
  await importFile(page, 'stock.csv', PLAIN_FILE);
  await getButton(page, 'Go to my listings').click();

  await getButton(page, 'Select listings').click();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Reprice').click();
  await page.getByLabel('Percentage of each price').fill('5');
  await getButton(page, 'Reduce prices').click();

  await expect(page.getByText('$190,000')).toBeVisible();
  await expect(page.getByText('$95,000')).toBeVisible();
});

test('the export imports back unchanged', async ({ page }) => {
  await importFile(page, 'stock.csv', PLAIN_FILE);
  await page.goto('/stock-imports');

  const download = page.waitForEvent('download');
  await getButton(page, /^Export your stock/).click();
  await chooseFile(page, 'export.csv', await readFile(await (await download).path()));

  await expect(getButton(page, 'Unchanged: 2')).toBeVisible();
  await expect(getButton(page, 'Nothing to import')).toBeDisabled();
});
