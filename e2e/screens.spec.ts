import process from 'node:process';
import { backupOf, sampleHistory } from '../scripts/sample-history';
import en from '../src/translations/en.json';
import zh from '../src/translations/zh.json';
import { expect, test } from './support/app';

const TEXTS = { en, zh };
const IN_CAR = ['', 'fill-ups/new', 'running-cost', 'reminders', 'reminders/oil', 'mark-done/oil', 'odometer', 'maintenance/new', 'service-history', 'extras/new', 'edit'];
const SCREENS = ['/', ...IN_CAR.map(path => `/cars/sample/${path}`), '/settings', '/currency', '/transfer/export', '/transfer/backup', '/transfer/import', '/cars/gone', '/cars/sample/fill-ups/gone', '/_sitemap'];

const LONG = { name: 'Grandmother’s very long-named estate car with the roof box', price: 30_000 };
const CSV = 'Date;Odometer;Litres;Price;Station\n02/03/2005;10.000;30,5;1.234.567,50;A\n09/03/2005;10.500;35;63;B';

// A phone's largest text is twice the size, where the app caps it.
const SETTINGS = [
  { id: 'en-light', language: 'en', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { id: 'zh-dark', language: 'zh', colorScheme: 'dark', viewport: { width: 390, height: 844 }, sample: { name: '小白' } },
  { id: 'en-light-small', language: 'en', colorScheme: 'light', viewport: { width: 360, height: 640 }, sample: LONG, textScale: 1.2 },
  { id: 'en-dark-small', language: 'en', colorScheme: 'dark', viewport: { width: 360, height: 640 }, sample: LONG, textScale: 2 },
  { id: 'zh-light-small', language: 'zh', colorScheme: 'light', viewport: { width: 360, height: 640 }, sample: LONG, textScale: 2 },
];

// Set SCREENSHOTS to a folder to keep a picture of each screen.
for (const { id, language, colorScheme, viewport, sample, textScale = 1 } of SETTINGS) {
  test.describe(() => {
    test.use({ colorScheme, viewport });
    test(`every screen is accessible, translated and fits: ${id}`, async ({ page, app }) => {
      test.slow();
      // As on a phone, the text grows and the spacing does not.
      await page.addInitScript((scale) => {
        const sheet = new CSSStyleSheet();
        sheet.replaceSync(`:root { font-size: ${16 * scale}px; --spacing: 4px; --radius-lg: 8px; --radius-xl: 12px; --radius-2xl: 16px }`);
        document.adoptedStyleSheets.push(sheet);
      }, textScale);

      async function inspect(name) {
        await page.evaluate(() => document.fonts.ready);
        await page.waitForTimeout(300);
        if (process.env.SCREENSHOTS)
          await page.screenshot({ path: `${process.env.SCREENSHOTS}/${id}/${name.replace(/\W+/g, '-')}.png` });
        await app.expectAccessible();
        expect.soft(await page.locator('body').textContent(), name).not.toMatch(/\{\{|undefined|NaN|\b(?:common|reminders|settings|transfer)\.[a-z]+[A-Z]/);
        const overflowing = await page.locator('[dir=auto], input').evaluateAll(all => all.filter(node => node.getBoundingClientRect().right > innerWidth + 1).map(node => node.textContent));
        const cutOff = await page.locator('input[inputmode]').evaluateAll(all => all.filter(node => node.scrollWidth > node.clientWidth).map(node => node.value));
        expect.soft([...overflowing, ...cutOff], name).toEqual([]);
      }

      await app.restoreSample(70, { ...sample, settings: { language } });
      for (const [index, path] of SCREENS.entries()) {
        await page.goto(path);
        await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
        await inspect(`${String(index).padStart(2, '0')}${path}`);
      }
      await page.goto('/cars/sample/running-cost');
      await page.getByRole('heading', { level: 3 }).last().evaluate(heading => heading.scrollIntoView());
      await inspect('charts');
      await page.goto('/');
      await app.tap(/^Options for|更多操作$/);
      await inspect('menu');
      await page.goto('/cars/sample');
      await app.tap(/^(Add|添加)$/);
      await inspect('add');

      const words = TEXTS[language];
      await app.tap(words.kinds.fillUp);
      await app.fill({ [words.common.odometer]: 9_999_999, [words.fillUps.volume.L]: 40, [words.fillUps.unitPrice]: 30_000, [words.fillUps.total]: 1_000_000 });
      await inspect('fill-up in doubt');
      await app.tap(words.common.save);
      await inspect('fill-up question');
      await app.tap(words.common.cancel);
      await app.fill({ [words.common.odometer]: 1, [words.fillUps.volume.L]: 'x' });
      await app.tap(words.common.save);
      await inspect('fill-up refused');

      await page.goto('/cars/sample/fill-ups/new');
      const amounts = { [words.fillUps.volume.L]: 40, [words.fillUps.total]: 320 };
      await app.fill({ [words.common.odometer]: 50_900, ...amounts });
      await app.tap(words.fillUps.missed, 'switch');
      await app.tap(words.fillUps.saveAndAdd);
      await expect(app.field(words.common.odometer)).toHaveValue('');
      const [day, time] = await page.evaluate(() => new Date(Date.now() - 7_200_000).toLocaleString('sv').split(' '));
      await app.fill({ [words.common.odometer]: 49_900, ...amounts, [words.common.date]: day, [words.common.time]: time.slice(0, 5) });
      await app.tap(words.common.save);
      await app.see(words.fillUps.gap.both);
      await inspect('fill-up gap');

      await page.goto('/cars/sample/maintenance/new');
      await app.choose(words.photos.library, [await app.photo(900, 700)]);
      await app.tap(/^(Photo|照片) 1$/);
      await inspect('service photo');
      await app.tap(words.maintenance.close);
      await app.fill({ [words.maintenance.cost]: 1_234_567, [words.common.odometer]: 50_000 });
      await app.tap(words.common.save);
      await expect(app.button(words.common.save)).toBeHidden();
      await page.goto('/cars/sample/service-history');
      await app.tap(/1,234,567/);
      await app.tap(words.common.delete);
      await inspect('service deletion');

      await page.goto('/cars/sample/maintenance/new');
      await app.tap(words.itemTypes.other, 'radio');
      await app.fill({ [words.maintenance.customLabel]: 'Coolant', [words.maintenance.cost]: 80, [words.common.odometer]: 5100 });
      await app.tap(words.maintenance.remind, 'switch');
      await app.tap(words.common.save);
      await inspect('service in doubt');
      await app.tap(words.form.readingSave);
      await expect(app.field(words.maintenance.cost)).toBeHidden();
      await page.goto('/cars/sample/service-history');
      await app.tap(/80\.00.*5,100 km/);
      await app.tap(words.itemTypes.inspection, 'radio');
      await app.fill({ [words.common.odometer]: 51_000 });
      await app.tap(words.common.save);
      await app.see(words.maintenance.removes.yes);
      await inspect('service refiled');

      await page.goto('/transfer/import');
      await app.choose(words.transfer.choose, [{ name: 'log.csv', bytes: CSV }]);
      await app.tap(words.fillUps.total, 'radio');
      await inspect('import questions');
      await page.getByRole('radio', { name: /2005/ }).first().click();
      await app.tap(words.plainCsv.gapMissed, 'radio');
      await page.getByRole('heading', { name: words.plainCsv.preview }).evaluate(heading => heading.scrollIntoView());
      await inspect('import preview');
      await app.choose(words.transfer.chooseAnother, [{ name: 'log.csv', bytes: CSV.replace('10.500', '?').replace('09/', '19/') }]);
      await expect(page.getByRole('alert')).toBeVisible();
      await inspect('import refused');
      await app.choose(words.transfer.chooseAnother, [{ name: 'backup.zip', bytes: await backupOf(await sampleHistory(10)) }]);
      await expect(app.button(words.transfer.merge)).toBeVisible();
      await inspect('import backup');

      await page.goto('/');
      await app.tap(/^Options for|更多操作$/);
      await app.tap(words.common.delete);
      await app.see(words.cars.deleteMessage);
      await app.tap(words.common.delete);
      await app.see(words.garage.empty);
      await inspect('empty garage');
      await app.tap(words.cars.add);
      await app.fill({ [words.cars.name]: 'Polo' });
      await app.tap(words.common.save);
      await app.seeFigure('—');
      await inspect('empty dashboard');
      await app.tap(words.reminders.title);
      await inspect('empty reminders');
      await app.tap(words.reminders.add);
      await app.tap(words.itemTypes.oilChange, 'radio');
      await app.tap(words.common.save);
      await app.see(words.reminders.needTarget);
      await inspect('empty preset');
    });
  });
}
