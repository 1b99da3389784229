import { button, expect, test } from './harness';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const rows = (page) => page.getByTestId('entry').filter({ visible: true });

async function createJob(page, name) {
  await button(page, 'New job').click();
  await field(page, 'Job name').fill(name);
  await button(page, 'Create job').click();
}

async function copied(page, format) {
  await button(page, 'Copy or share').click();
  await page.getByRole('radio', { name: format, exact: true }).click();
  await button(page, 'Copy').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByTestId('toast')).toContainText('Copied');
  return page.evaluate(() => navigator.clipboard.readText());
}

test('a new user does a whole job, and copies its sheet', async ({ page, phone }) => {
  async function saveAndLeave(action = 'Save') {
    await button(page, action).click();
    await expect(page.getByTestId('toast')).toContainText('Saved to Bathroom');
    await button(page, 'Back').click();
  }
  async function calculate(calculator, inputs) {
    await page.getByTestId('tile-materials').click();
    await page.getByRole('radio', { name: calculator }).click();
    for (const [name, text] of Object.entries(inputs)) await field(page, name).fill(text);
    await saveAndLeave();
  }

  await phone.open('/');
  await button(page, 'Notebook').click();
  await createJob(page, 'Bathroom');
  await button(page, 'Open a tool').click();

  await page.getByTestId('tile-bubble-level').click();
  await phone.hold({ accelerometer: { x: 0.0872, y: 0, z: 0.9962 } });
  await expect(page.getByTestId('readout')).toContainText('5.0°');
  await saveAndLeave();
  // 100 tiles at 12 to a box; then 24 m² twice over at 10 m² a litre, which is 4.8 L.
  await calculate('Tiles', {
    Length: '3',
    Width: '3',
    'Tile length': '300',
    'Tile width': '300',
    Joint: '0',
    Waste: '0',
    'Tiles in a box': '12',
  });
  await calculate('Paint', {
    Length: '3',
    Width: '2',
    Height: '2,4',
    Doors: '0',
    Windows: '0',
    Coats: '2',
    'Cover per litre': '10',
  });
  await page.getByTestId('tile-inspection-camera').click();
  await saveAndLeave('Snapshot');

  await phone.restart();
  await button(page, 'Notebook').click();
  await button(page, 'Bathroom').click();
  await expect(rows(page)).toHaveCount(4);
  await expect(page.getByRole('button', { name: /^Photo:/ })).toBeVisible();
  const sheet = await copied(page, 'Text');
  expect(sheet).toMatch(
    /^Job: Bathroom\n\nShopping list\n• .*iles.*: 9 × box of 12\n• Paint: 2 × 2.5 L tin\n/,
  );
  expect(sheet).toMatch(/Bubble level: .*5\.0°/);
});

test('entries move between jobs, and outlast a job that is renamed and deleted', async ({ page, phone }) => {
  await phone.open('/notebook', { notebookEntries: 4 });
  await createJob(page, 'Kitchen');
  await button(page, 'Choose entries').click();
  await page.getByRole('checkbox', { name: /Kitchen shelf/ }).click();
  await page.getByRole('checkbox', { name: /Hinge screw/ }).click();
  await button(page, 'Back').click();
  await rows(page).filter({ hasText: 'Hinge screw' }).click();
  await page.getByRole('radio', { name: 'No job' }).click();
  await button(page, 'Back').click();

  await button(page, 'Rename').click();
  await field(page, 'Job name').fill('=Utility');
  await field(page, 'Job name').press('Enter');
  await expect(rows(page)).toHaveText([/Kitchen shelf.*=Utility/]);
  expect(await copied(page, 'CSV')).toContain(`,Bubble level,"'=Utility",`);

  await button(page, 'Delete job').click();
  await button(page, 'Delete').click();
  await expect(rows(page)).toHaveCount(4);
  await expect(page.getByText('Utility')).toHaveCount(0);
});

test('a long notebook draws few rows, and search reaches its notes and recognised text', async ({
  page,
  phone,
}) => {
  await phone.open('/notebook', { notebookEntries: 4000 });
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  await button(page, 'Copy or share').click();
  await expect(page.getByText('Too much to')).toBeVisible();
  await expect(button(page, 'Share')).toBeDisabled();
  await button(page, 'Close').click();
  expect(await rows(page).count()).toBeLessThan(100);

  await field(page, 'Search the notebook').fill('OVEN 230 v');
  await expect(rows(page).first()).toContainText('Back of the oven');
  await field(page, 'Search the notebook').fill('oven stopcock');
  await expect(page.getByText('No entry matches')).toBeVisible();
});

test('a saved reading carries on in another tool, and follows the unit setting', async ({ page, phone }) => {
  async function handOff(note, action) {
    await page.goto('/notebook');
    const row = rows(page).filter({ hasText: note });
    const [reading] = (await row.innerText()).match(/\d[\d.]*/);
    await row.click();
    await button(page, action).click();
    return reading;
  }
  await phone.open('/settings', { notebookEntries: 9 });
  await page.getByRole('radio', { name: 'Imperial' }).click();

  const angle = await handOff('Skirting corner', 'Mitre this angle');
  await expect(page.getByRole('textbox', { name: /angle/i })).toHaveValue(String(Number(angle)));
  await handOff('Parked here', 'Show on map');
  await expect(page.getByRole('main')).toContainText(/Map.*Parked here/);
  const inches = await handOff('Hinge screw', 'Convert');
  expect(Number(await page.getByTestId('value').inputValue())).toBeCloseTo(inches * 2.54, 2);
});
