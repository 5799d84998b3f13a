import process from 'node:process';
import { expect, test } from './support/app';

const IN_CAR = ['', 'fill-ups/new', 'running-cost', 'reminders', 'reminders/oil', 'mark-done/oil', 'odometer', 'maintenance/new', 'service-history', 'extras/new', 'edit'];
const SCREENS = ['/', ...IN_CAR.map(path => `/cars/sample/${path}`), '/settings', '/currency', '/transfer/export', '/transfer/backup', '/transfer/import', '/cars/gone'];

const LONG = { name: 'Grandmother’s very long-named estate car with the roof box', price: 30_000 };
const SETTINGS = [
  { id: 'en-light', language: 'en', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { id: 'zh-dark', language: 'zh', colorScheme: 'dark', viewport: { width: 390, height: 844 }, sample: { name: '小白' } },
  { id: 'en-dark-small', language: 'en', colorScheme: 'dark', viewport: { width: 360, height: 640 }, sample: LONG, textScale: 1.3 },
  { id: 'zh-light-small', language: 'zh', colorScheme: 'light', viewport: { width: 360, height: 640 }, sample: LONG, textScale: 1.3 },
];

// Set SCREENSHOTS to a folder to keep a picture of each screen.
for (const { id, language, colorScheme, viewport, sample, textScale = 1 } of SETTINGS) {
  test.describe(() => {
    test.use({ colorScheme, viewport });
    test(`every screen is accessible, translated and fits: ${id}`, async ({ page, app }) => {
      test.slow();
      await app.restoreSample(70, { ...sample, settings: { language } });

      async function inspect(name) {
        await page.addStyleTag({ content: `:root { --text-sm: ${14 * textScale}px; --text-base: ${16 * textScale}px; --text-lg: ${18 * textScale}px; --text-2xl: ${24 * textScale}px }` });
        await page.evaluate(() => document.fonts.ready);
        await page.waitForTimeout(300);
        if (process.env.SCREENSHOTS)
          await page.screenshot({ path: `${process.env.SCREENSHOTS}/${id}/${name.replace(/\W+/g, '-')}.png` });
        await app.expectAccessible();
        expect.soft(await page.locator('body').textContent(), name).not.toMatch(/\{\{|undefined|NaN|\b(?:common|reminders|settings|transfer)\.[a-z]+[A-Z]/);
        const overflowing = await page.locator('[dir=auto], input').evaluateAll(all => all.filter(node => node.getBoundingClientRect().right > innerWidth + 1).map(node => node.textContent));
        expect.soft(overflowing, name).toEqual([]);
      }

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
    });
  });
}
