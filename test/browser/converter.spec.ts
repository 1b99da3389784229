import { button, expect, test } from './harness';

const chip = (page, name) => page.getByRole('radio', { name, exact: true });
const link = (params) => `/tools/converter?${new URLSearchParams(params)}`;

async function chooseUnit(page, side, search, name) {
  await button(page, new RegExp(`^${side} unit`)).tap();
  await page.getByLabel('Search all units').fill(search);
  await page.getByRole('radio', { name: new RegExp(`^${name},`) }).tap();
  await expect(page.getByLabel('Search all units')).toBeHidden();
}

test('Acceptance 5: unit converter', async ({ page, phone }) => {
  await phone.open('/');
  await page.getByTestId('tile-converter').tap();
  await expect(chip(page, 'Length')).toBeChecked();

  await chip(page, 'Temperature').tap();
  await chooseUnit(page, 'From', 'cel', 'Degree Celsius');
  await chooseUnit(page, 'To', 'fahr', 'Degree Fahrenheit');
  await page.getByTestId('value').fill('100');
  await expect(page.getByTestId('readout')).toHaveText('212 °F');

  await chip(page, 'Length').tap();
  await page.getByTestId('value').fill('−5');
  await expect(page.getByTestId('field-problem')).toHaveText('Enter a positive number');
  await expect(page.getByTestId('readout')).toHaveText('–');
});

test('amounts are read as people write them, and converted exactly', async ({ page, phone }) => {
  const [value, readout] = [page.getByTestId('value'), page.getByTestId('readout')];
  await phone.open(link({ value: '1,15', from: 'm', to: 'cm' }));
  await expect(readout).toHaveText('115 cm');
  await value.fill('');
  await value.pressSequentially('1.05');
  await expect(value).toHaveValue('1.05');
  await value.fill('1.15');
  await expect(readout).toHaveText('115 cm');

  await value.fill('2500 mm');
  await expect(page.getByText('= 2.5 m')).toBeVisible();
  await expect(page.getByText('≈ 8 ft 2 7/16 in')).toBeVisible();
  await value.fill('1 mile');
  await expect(button(page, '5280 foot')).toBeVisible();

  await chooseUnit(page, 'From', 'gallons', 'US gallon');
  await expect(chip(page, 'Volume')).toBeChecked();
  await expect(button(page, '16 US cup')).toBeVisible();
  await chooseUnit(page, 'To', 'ml', 'Millilitre');
  await value.fill('3/4 US cup');
  await expect(readout).toHaveText('177.4411774 mL');
});

for (const press of ['tap', 'click']) {
  test(`digits and a ${press} on the extra keys type any measurement`, async ({ page, phone }) => {
    const [value, readout] = [page.getByTestId('value'), page.getByTestId('readout')];
    async function enter(...keys) {
      for (const key of keys) {
        await (/^\d/.test(key) ? page.keyboard.type(key) : button(page, key)[press]());
        await expect(value).toBeFocused();
        await expect(page.getByTestId('field-problem')).toBeHidden();
      }
    }
    async function focus() {
      await value[press]();
      // The browser build selects the text a tick after the focus.
      await page.evaluate(() => new Promise((done) => setTimeout(done)));
    }
    await phone.open(link({ value: '20', from: 'degC', to: 'degF' }));
    await focus();
    await enter('Minus', '4');
    await expect(readout).toHaveText('24.8 °F');

    await page.goto(link({ value: '', from: 'in', to: 'mm' }));
    await focus();
    await enter('5', 'Feet', '3', 'Space', '7', 'Fraction bar', '1', '6', 'Inches');
    await expect(value).toHaveValue(`5' 3 7/16"`);
    await expect(readout).toHaveText('1611.3125 mm');

    await value.fill('16');
    await page.keyboard.press('ArrowLeft');
    await enter('Fraction bar', '1');
    await expect(value).toHaveValue('1/16');

    await value.fill('3');
    await enter('Switch between digits and letters', 'Fraction bar');
    await expect(value).toHaveAttribute('inputmode', 'text');
    await button(page, 'Hide keyboard')[press]();
    await expect(page.getByTestId('field-problem')).toHaveText('Finish the fraction, as in 3/4');
  });
}

test('the converter swaps, copies, saves and remembers each category', async ({ page, phone }) => {
  const [value, readout] = [page.getByTestId('value'), page.getByTestId('readout')];
  await phone.open(link({ value: '9', from: 'nonsense' }));
  await expect(readout).toHaveText('2.54 cm');
  await value.fill('254');
  await button(page, 'Swap units').tap();
  await expect(readout).toHaveText('100 in');
  await readout.tap();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('100 in');
  await button(page, 'Save').tap();

  await chip(page, 'Mass').tap();
  await value.fill('3 lb 4 oz');
  await phone.setForeground(false);
  await phone.restart();
  await expect(value).toHaveValue('3 lb 4 oz');
  await chip(page, 'Length').tap();
  await expect(readout).toHaveText('100 in');

  await page.goto('/settings');
  await chip(page, 'Imperial').tap();
  await page.goto('/tools/converter');
  await chip(page, 'Temperature').tap();
  await expect(readout).toHaveText('33.8 °F');
  await page.goto('/notebook');
  await expect(page.getByTestId('entry')).toContainText('254 cm = 100 in');
});

test('Home answers a typed conversion, and opens it in the converter', async ({ page, phone }) => {
  const [search, answer] = [page.getByTestId('search'), page.getByTestId('search-answer')];
  await phone.open('/');
  await search.fill('1 cup in ml');
  await expect(button(page, '1 US cup is 236.5882365 mL')).toBeVisible();
  await expect(button(page, '1 UK cup is 284.130625 mL')).toContainText('Imperial cup');
  await expect(button(page, '1 metric cup is 250 mL')).toBeVisible();

  await search.fill('1 mile in mm');
  await expect(answer).toHaveText('1609344 mm', { useInnerText: true });
  await search.fill('paint');
  await expect(button(page, /^Paint calculator/)).toBeVisible();
  await search.fill('5 kg to cm');
  await expect(page.getByText('“kg” measures mass, not length')).toBeVisible();
  await search.fill('5 ft');
  await button(page, '5 ft 3 in to cm').tap();
  await expect(answer).toHaveText('160.02 cm');

  await search.fill(`5' 3" + 1/2" to mm`);
  await answer.tap();
  await expect(page.getByTestId('value')).toHaveValue(`5' 3" + 1/2"`);
  await expect(page.getByTestId('readout')).toHaveText('1612.9 mm');
});
