import AxeBuilder from '@axe-core/playwright';

import { CATALOGUE } from '@/constants/catalogue';

import { button, CONTROLS, expect, test } from './harness';

const ROUTES = [
  '/',
  '/settings',
  '/notebook',
  '/no-such-page',
  ...CATALOGUE.map(({ id }) => `/tools/${id}`),
  ...CATALOGUE.filter(({ calibratable }) => calibratable).map(({ id }) => `/calibrate/${id}`),
];
/** A fix's accuracy stays in metres, with feet beside it. */
const METRIC_FIGURE = /\d ?(mm|cm|m|km|km\/h|m²|m³|L|kg|lx)(?![\w/]| \(\d+\sft\))/;

test('Acceptance 1: offline operation', async ({ page, context, phone }) => {
  test.slow();
  await phone.open('/', { scripted: false });
  await context.setOffline(true);
  for (const { id, name, calibratable, saves } of CATALOGUE) {
    await page.getByTestId(`tile-${id}`).click();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
    const inHeader = ['Back', 'How to use', 'Star', calibratable, saves].filter(Boolean).length;
    await expect(page.getByRole('main').locator(CONTROLS).nth(inHeader)).toBeVisible();
    await expect(page.getByRole('main')).not.toContainText(/has stopped|Not supported/);
    await button(page, 'Back').click();
    await expect.poll(phone.inUse).toEqual([]);
  }
});

async function expectAccessible(page) {
  await expect(page.getByRole('main')).toBeVisible();
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    const background = colorScheme === 'dark' ? 'rgb(11, 17, 32)' : 'rgb(240, 244, 248)';
    await expect(page.getByRole('main')).toHaveCSS('background-color', background);
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    expect(
      violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme} ${id}: ${html}`)),
    ).toEqual([]);
  }
  const tooSmall = await page
    .getByRole('main')
    .locator(CONTROLS)
    .evaluateAll((controls) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
        .map(({ ariaLabel }) => ariaLabel),
    );
  expect(tooSmall).toEqual([]);
}

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  for (const route of ROUTES) {
    test(`${route} is accessible`, async ({ page, phone }) => {
      await phone.open(route, { scripted: false, notebookEntries: 11 });
      await expectAccessible(page);
    });
  }

  test('an entry and a job are accessible', async ({ page, phone }) => {
    await phone.open('/notebook', { notebookEntries: 4 });
    await page.getByTestId('entry').last().click();
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'New job' }).click();
    await page.getByRole('textbox', { name: 'Job name' }).fill('Shed');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('heading', { name: 'Shed' })).toBeVisible();
    await expectAccessible(page);
  });
});

test.describe('on a US phone', () => {
  test.use({ locale: 'en-US' });

  test('every tool that measures speaks imperial', async ({ page, phone }) => {
    const units = {
      ruler: /\bin\b|″/,
      'light-meter': /\d fc/,
      materials: /\bft\b/,
      maths: /\b(in|ft)\b/,
      gps: /\d ft.*mph/s,
      altimeter: /inHg/,
      map: /\d (ft|mi)/,
    };
    await phone.open('/', { scripted: false });
    for (const [id, unit] of Object.entries(units)) {
      await page.getByTestId(`tile-${id}`).click();
      await expect(page.getByRole('main')).toContainText(unit, { useInnerText: true });
      await expect(page.getByRole('main')).not.toContainText(METRIC_FIGURE, { useInnerText: true });
      await button(page, 'Back').click();
    }
  });
});
