import { expect, type Page, test } from '@playwright/test';

import { callApi, type Schemas } from '../support/api';
import { fulfillRequests, stallRequests } from '../support/interception';
import { getButton } from '../support/locators';
import { captureScreen, captureWhenVisible, scrollToText } from '../support/screenshots';
import { createEmailAddress, signIn } from '../support/signIn';
import { chooseFile, importFile, signInAsNewDealer } from '../support/stockImport';

const IMPORT_PATH = /\/stock-imports\/[\w-]+$/;
const HEADER = 'Stock #,Vehicle,Body,Kms,Cost,Retail ex GST,Salesperson';
const DECEMBER_FILE = `${HEADER}
K1042,2019 Kenworth T909,Prime mover,612400,290000,345000,Jo
K1043,2021 Isuzu NPR 45-155,Tray,48200,41000,53000,Jo
K1044,2017 Mercedes-Benz Atego,Tautliner,301000,52000,POA,Sam
K1045,2022 Scania R540,Prime mover,280000,220000,260000,Sam`;
const JANUARY_FILE = `${HEADER}
K1042,2019 Kenworth T909,Prime mover,615000,290000,329000,Jo
K1043,2021 Isuzu NPR 45-155,Tray,48200,41000,53000,Jo
K1044,2017 Mercedes-Benz Atego,Tautliner,301000,52000,POA,Sam
K1050,2018 Hino 700 FS,Tip truck,240000,101000,129000,Jo
K1051,2020 Fuso Canter,Pantech,90000,38000,ask Sales,Sam
K1052,2016 Mack Trident,Agi,410000,88000,115000,Sam
K1050,2015 Volvo FM,Tipper,520000,70000,96000,Jo`;
const AMBIGUOUS_FILE = `Stock,Make,Model,Body,Retail,Web price
T1,Drake,4x8,Float,395000,
T2,Hino,FD,HVY-07,72000,69000`;

async function openJanuaryPreview(page: Page): Promise<Schemas['StockImport']> {
  await page.goto('/stock-imports');
  const response = page.waitForResponse((candidate) => candidate.status() === 201);
  await chooseFile(page, 'stock-january.csv', JANUARY_FILE);
  await expect(page.getByText('Check your import')).toBeVisible();
  return (await response).json();
}

test('a file from upload to result', async ({ page }) => {
  await signInAsNewDealer(page);
  await importFile(page, 'stock-december.csv', DECEMBER_FILE);
  await openJanuaryPreview(page);
  await captureScreen(page, 'stock-import-preview');
  await getButton(page, 'Updated: 1').click();
  await captureScreen(page, 'stock-import-rows-updated');
  await getButton(page, 'Back').last().click();
  await getButton(page, 'Need fixing: 2').click();
  await captureScreen(page, 'stock-import-rows-invalid');
  await getButton(page, 'Back').last().click();
  await page.getByLabel('Remove stock that is missing from this file').click();
  await scrollToText(page, 'Options', 'start');
  await captureScreen(page, 'stock-import-options');
  await getButton(page, 'Change').click();
  await captureScreen(page, 'stock-import-columns');
  await getButton(page, /^Salesperson/).click();
  await captureScreen(page, 'stock-import-column-choice');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').last().click();
  await getButton(page, 'Import 4 changes').click();
  await captureScreen(page, 'stock-import-confirm-removal');
  await getButton(page, 'Import and remove').click();
  await captureWhenVisible(page, 'Import complete', 'stock-import-result');
  await getButton(page, 'Back').last().click();
  await captureScreen(page, 'stock-imports');
});

test('questions and refused files', async ({ page }) => {
  await signInAsNewDealer(page);
  await page.goto('/stock-imports');
  await chooseFile(page, 'stock.pdf', '%PDF-1.7');
  await captureWhenVisible(page, /isn’t a CSV or XLSX file/, 'stock-imports-refused');
  await chooseFile(page, 'trailers.csv', AMBIGUOUS_FILE);
  await scrollToText(page, 'About your file', 'start');
  await captureScreen(page, 'stock-import-questions');
  await getButton(page, 'Back').last().click();
  await stallRequests(page, /\/stock-imports$/);
  await chooseFile(page, 'stock-january.csv', JANUARY_FILE);
  await captureScreen(page, 'stock-imports-uploading');
});

test('an import that is working or has failed', async ({ page }) => {
  await signInAsNewDealer(page);
  const preview = await openJanuaryPreview(page);
  const commit = { commit_requested_at: preview.created_at };
  const failures = [
    {
      id: 1,
      title: '2018 Hino FS',
      url: 'https://dealer.example/photos/K1050-3.jpg',
      failure_message: 'The website answered with error 404.',
    },
  ];
  const states: Record<string, Partial<Schemas['StockImport']>> = {
    checking: { status: 'processing' },
    importing: {
      ...commit,
      status: 'processing',
      summary: { ...preview.summary, applied_count: 5 },
    },
    photos: {
      ...commit,
      status: 'committed',
      photos: { pending_count: 9, attached_count: 14, failed_count: 1, failures },
    },
    expired: { status: 'failed', failure_message: 'This preview has expired.' },
  };
  for (const [name, overrides] of Object.entries(states)) {
    await fulfillRequests(page, IMPORT_PATH, { ...preview, ...overrides });
    await page.reload();
    await captureWhenVisible(page, /stock-january\.csv/, `stock-import-${name}`);
  }
});

test('stock import without a dealer profile', async ({ page }) => {
  await signIn(page, createEmailAddress());
  await page.goto('/stock-imports');
  await expect(getButton(page, 'Set up a dealer profile')).toBeVisible();
  await captureScreen(page, 'stock-imports-not-a-dealer');
});

test('API keys', async ({ page }) => {
  await signInAsNewDealer(page);
  await page.goto('/stock-import-keys');
  await getButton(page, 'Create a key').click();
  await page.getByLabel('Name', { exact: true }).fill('Office PC');
  await getButton(page, 'Create key').click();
  await expect(getButton(page, 'Copy key')).toBeVisible();
  await captureScreen(page, 'stock-import-key-created');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'stock-import-keys');
});

test('bulk actions', async ({ page }) => {
  await signIn(page, 'dev-dealer');
  await page.goto('/my-listings');
  await expect(page.getByTestId('listing-row').first()).toBeVisible();
  await getButton(page, 'Select listings').click();
  await getButton(page, 'Select all').click();
  await captureScreen(page, 'yard-selection');
  await getButton(page, 'Reprice').click();
  await captureScreen(page, 'yard-reprice');
  await getButton(page, 'Close').last().click();
  const { results } = await callApi<Schemas['PaginatedOwnListingList']>(
    'dev-dealer',
    'GET',
    '/me/listings',
  );
  const failures = results.slice(0, 8).map(({ id, title }, index) => ({
    listing_id: id,
    title,
    message: index === 0 ? 'Add a price, or choose POA' : 'Add at least one photo',
  }));
  await fulfillRequests(page, /\/bulk$/, { succeeded_count: 6, failures });
  await getButton(page, 'Publish').click();
  await getButton(page, 'Publish').last().click();
  await captureWhenVisible(page, '6 listings published', 'yard-bulk-report');
});
