import { isDeepStrictEqual } from 'node:util';
import { chromiumOptions } from '../../scripts/chromium';
import { backupOf, sampleHistory } from '../../scripts/sample-history';
import { driver, expect, test } from '../support/app';
import { contentsOf } from '../support/backup';

const TRIES = 25;

async function backupWith(records, photos) {
  const repository = await sampleHistory(records);
  const [{ id, createdAt }] = await repository.list('maintenance');
  for (let index = 0; index < photos; index++)
    await repository.insert('attachments', { id: `photo-${index}`, maintenanceId: id, filePath: `attachments/${index}.jpg`, mimeType: 'image/jpeg', createdAt });
  return { name: 'backup.zip', bytes: await backupOf(repository, async path => new Uint8Array(200_000).fill(records + path.charCodeAt(12))) };
}

/** Each sets the last tap up, and returns it with the records that it leads to and about how long it takes. */
const ACTIONS = {
  async fillUp({ page, app, before, attempt }) {
    await page.goto('/cars/sample/fill-ups/new');
    const reading = Number((await app.text(/^Before/).textContent()).match(/[\d,]+/)[0].replace(/,/g, ''));
    const odometerKm = String(reading + 500 + attempt);
    await app.fill({ Odometer: odometerKm, Litres: 40, Total: 300 });
    return { button: 'Save', ms: 40, after: { ...before, fillups: [...before.fillups, expect.objectContaining({ odometerKm, litres: '40', unitPrice: '7.5', totalCost: '300' })] } };
  },
  async serviceWithPhotos({ page, app, before }) {
    await page.goto('/cars/sample/maintenance/new');
    await app.tap('Tyres', 'radio');
    await app.fill({ Cost: 100 });
    // Save waits for the photos, so the kill may land in their writing too.
    await app.choose('Choose photo', [await app.photo(900, 700), await app.photo(700, 900)]);
    await expect(page.getByRole('progressbar').or(app.button('Photo 1')).first()).toBeVisible();
    const [record, photo] = [{ itemType: 'tyres', cost: '100' }, { mimeType: 'image/jpeg' }].map(expect.objectContaining);
    return { button: 'Save', ms: 200, after: { ...before, maintenance: [...before.maintenance, record], attachments: [...before.attachments, photo, photo] } };
  },
  async replaceAll({ page, app, backups, attempt }) {
    const backup = backups[attempt % 2];
    await page.goto('/transfer/import');
    await app.choose('Choose file', [backup]);
    await app.tap('Replace all');
    await expect(app.button('Remove and restore')).toBeVisible();
    return { button: 'Remove and restore', ms: 700, after: contentsOf(backup) };
  },
};

for (const seed of [1, 2, 3, 4]) {
  test(`a page killed mid-write leaves the state before or after: seed ${seed}`, async ({ playwright, baseURL }, { outputDir }) => {
    const context = await playwright.chromium.launchPersistentContext(outputDir, { ...chromiumOptions(), baseURL });
    let state = seed * 7919;
    const random = () => (state = state * 48_271 % 2_147_483_647) / 2_147_483_647;
    const backups = [await backupWith(3000, 5), await backupWith(2000, 3)];
    const outcomes = { before: 0, after: 0 };
    let page = await context.newPage();
    await driver(page).restoreSample(1000);

    /** Makes a backup and has the importer check it: every row must read, every reference hold and every photo be there. */
    async function stored() {
      const app = driver(page);
      await page.goto('/transfer/backup');
      const backup = await app.download('Create backup');
      await expect(app.button('Create backup')).toBeEnabled();
      await expect(page.getByRole('alert')).toHaveCount(0);
      await page.goto('/transfer/import');
      await app.choose('Choose file', [backup]);
      await app.see(/^Backup of/);
      return contentsOf(backup);
    }

    let before = await stored();
    for (let attempt = 0; attempt < TRIES; attempt++) {
      const app = driver(page);
      const { button, ms, after } = await Object.values(ACTIONS)[attempt % 3]({ page, app, before, backups, attempt });
      const devtools = await context.newCDPSession(page);
      await app.button(button).evaluate(node => node.click());
      await new Promise(resolve => setTimeout(resolve, random() * ms));
      devtools.send('Page.crash').catch(() => {});
      await page.waitForEvent('crash');
      await page.close();
      page = await context.newPage();
      const found = await stored();
      const unchanged = isDeepStrictEqual(found, before);
      if (!unchanged)
        expect(found).toEqual(after);
      outcomes[unchanged ? 'before' : 'after']++;
      before = found;
    }
    test.info().annotations.push({ type: 'outcomes', description: JSON.stringify(outcomes) });
    expect(Math.min(outcomes.before, outcomes.after), 'kills on each side of the commit').toBeGreaterThan(0);
    await context.close();
  });
}
