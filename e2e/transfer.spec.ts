import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { chromiumOptions } from '../scripts/chromium';
import { backupOf, sampleHistory } from '../scripts/sample-history';
import { driver, expect, test } from './support/app';
import { contentsOf } from './support/backup';

async function backUp(page, app) {
  await page.goto('/transfer/backup');
  return app.download('Create backup');
}

test('check 9: the launch car opens directly, and Back leads to the Garage', async ({ page, app }) => {
  await page.goto('/');
  for (const name of ['A', 'B']) {
    await app.addCar(name);
    await app.tap('Back');
  }
  await app.tap('Settings');
  await app.tap(/^Launch car/);
  await app.tap('B');
  await expect(app.button(/^Launch car\s*B/)).toBeVisible();
  await page.addInitScript(() => new MutationObserver(() => globalThis.firstTitle ??= document.querySelector('h1')?.textContent).observe(document, { subtree: true, childList: true }));
  await page.goto('/');
  await app.seeFigure('—');
  expect(await page.evaluate(() => globalThis.firstTitle)).toBe('B');
  await app.tap('Back');
  await app.tap('Options for B');
  await app.tap('Delete');
  await app.see('Delete B?');
  await app.tap('Delete');
  await app.tap('Settings');
  await expect(app.button(/^Launch car\s*None/)).toBeVisible();
});

test('check 10: a backup moves everything to a fresh install', async ({ page, app, browser }) => {
  await app.base();
  await app.add('Maintenance');
  await app.choose('Choose photo', [await app.photo(60, 40), await app.photo(40, 60, 'olive')]);
  await app.save({ Cost: 100, Notes: '=1+1, "机油"\nsecond line' });
  await app.add('Extra');
  await app.save({ Amount: 30 });
  await app.seeFigure('¥0.90/km');
  const backup = await backUp(page, app);
  expect(backup.name).toMatch(/^backup-\d{8}\.zip$/);
  expect(Object.keys(unzipSync(backup.bytes)).filter(name => name.startsWith('attachments/'))).toHaveLength(2);

  const otherPage = await (await browser.newContext()).newPage();
  const other = driver(otherPage);
  await otherPage.goto('/');
  await other.tap('Import a backup');
  await other.choose('Choose file', [backup]);
  await other.expectAccessible();
  await other.tap('Replace all');
  await other.tap('Go to the Garage');
  await other.see('¥0.90/km');
  expect(contentsOf(await backUp(otherPage, other))).toEqual(contentsOf(backup));
});

test('check 11: a corrupted backup names the row and changes nothing', async ({ page, app }) => {
  await app.base();
  const backup = await backUp(page, app);
  const files = unzipSync(backup.bytes);
  files['fillups.csv'] = strToU8(strFromU8(files['fillups.csv']).replace(',10500,', ',1O5OO,'));
  await page.goto('/transfer/import');
  await app.choose('Choose file', [{ name: 'bad.zip', bytes: zipSync(files) }]);
  await app.see('Row 3 of fillups: invalid odometer');
  expect(contentsOf(await backUp(page, app))).toEqual(contentsOf(backup));
});

test('check 12: a CSV export has a byte order mark and legible Chinese', async ({ page, app }) => {
  await app.base();
  await app.fillUp({ Odometer: 11000, Litres: 40, Total: 320, Note: '中石化, 高速' });
  await app.seeFigure('¥0.64/km');
  await page.goto('/settings');
  await app.tap('Export CSV');
  const { name, bytes } = await app.download(/^Fill-ups/);
  expect(name).toBe('fillups.csv');
  expect(bytes.toString()).toMatch(/^\uFEFFid,carId,date,odometerKm,.*,"中石化, 高速",/s);
  expect(Object.keys(unzipSync((await app.download('Export all five as a zip')).bytes))).toEqual(['cars.csv', 'fillups.csv', 'maintenance.csv', 'extras.csv', 'reminders.csv']);
});

test('a plain CSV is asked about, previewed and imported', async ({ page, app }) => {
  await page.goto('/transfer/import');
  await app.choose('Choose file', [{ name: 'log.csv', bytes: 'Date;Odometer;Litres;Total;Station\n02/03/2025;20.000;30,5;55,20;A\n09/03/2025;20.500;35;63;B' }]);
  await app.tap('2 Mar 2025', 'radio');
  await app.see('2 Mar 2025 – 9 Mar 2025');
  await app.see('7.0 L/100km');
  await app.see('Station');
  await app.expectAccessible();
  await app.tap('Import 2 fill-ups');
  await app.tap('Go to the Garage');
  await app.see('¥0.13/km');
});

test('units, currency and language change at once', async ({ app }) => {
  await app.base();
  await app.tap('Back');
  await app.tap('Settings');
  await app.tap(/^Distance/);
  await app.tap('Miles');
  await app.tap(/^Currency symbol/);
  await app.tap('£', 'radio');
  await app.tap('Save');
  await app.tap(/^Language/);
  await app.tap('中文');
  await app.tap('返回');
  await app.tap(/^Test/);
  await app.seeFigure('£1.03/mi');
  await app.see('35.3 MPG（英制）');
});

test('a second tab says why it cannot open the records', async ({ page, context }) => {
  await page.goto('/');
  await driver(page).see('Add your first car');
  const second = await context.newPage();
  await second.goto('/');
  await driver(second).see(/open in another tab/);
});

test('a full disk says so and loses nothing', async ({ playwright, baseURL }, { outputDir }) => {
  // The quota applies only to a profile on disk.
  const context = await playwright.chromium.launchPersistentContext(outputDir, { ...chromiumOptions(), baseURL });
  const page = await context.newPage();
  const app = driver(page);
  await app.base();
  const devtools = await context.newCDPSession(page);
  const { usage } = await devtools.send('Storage.getUsageAndQuota', { origin: baseURL });
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: usage + 100_000 });
  await page.goto('/transfer/import');
  await app.choose('Choose file', [{ name: 'large.zip', bytes: await backupOf(await sampleHistory(20_000)) }]);
  await app.tap('Replace all');
  await app.tap('Remove and restore');
  await expect(page.getByRole('alert')).toContainText('The storage is full', { timeout: 60_000 });
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  await app.tap('Back');
  await app.tap(/^Test/);
  await app.fillUp({ Odometer: 11000, Litres: 45, Total: 360 });
  await app.seeFigure('¥0.68/km');
  await page.reload();
  await app.seeFigure('¥0.68/km');
  await context.close();
});
