import { button, expect, test } from './harness';

const FLAT = { accelerometer: { x: 0, y: 0, z: 1 } };

test('Acceptance 2: favourites', async ({ page, phone }) => {
  const favourites = page.getByTestId('favourites').getByRole('button');
  await phone.open('/');
  await expect(favourites).toHaveCount(0);
  await page.getByTestId('star-compass').click();
  await expect(favourites).toHaveText([/Compass/]);
  await phone.restart();
  await expect(favourites).toHaveText([/Compass/]);
  await favourites.click();
  await expect(page).toHaveURL(/tools\/compass/);
});

test('favourites are reordered by dragging or by buttons', async ({ page, phone }) => {
  const favourites = page.getByTestId('favourites').getByRole('button');
  await phone.open('/');
  await page.getByTestId('star-ruler').click();
  await page.getByTestId('star-protractor').click();
  await button(page, 'Reorder').click();
  await button(page, 'Move Ruler later').click();
  await button(page, 'Close').click();
  await expect(favourites).toHaveText([/Protractor/, /Ruler/]);

  const dragged = page.getByTestId('favourite-protractor');
  await dragged.hover();
  const { x, y, width, height } = await dragged.boundingBox();
  await page.mouse.down();
  // It swells once the hold has picked it up.
  await expect.poll(async () => (await dragged.boundingBox()).width).toBeGreaterThan(width * 1.05);
  await page.mouse.move(x + width * 1.8, y + height / 2, { steps: 12 });
  await expect
    .poll(async () => (await page.getByTestId('favourite-ruler').boundingBox()).x)
    .toBeLessThan(x + 10);
  await page.mouse.up();
  await expect(favourites).toHaveText([/Ruler/, /Protractor/]);
});

test('search finds a tool by an everyday word, and an unsupported one gives its reason', async ({
  page,
  phone,
}) => {
  await phone.open('/', { missing: ['torch'] });
  await page.getByTestId('search').fill('torch');
  await expect(page.getByTestId(/^tile-/)).toHaveText([/Flashlight.*Not supported on this device/]);
  await page.getByTestId('tile-flashlight').click();
  await expect(page.getByText('This device has no torch.')).toBeVisible();
});

test('a failing tool stops alone, and Back goes Home without history', async ({ page, phone, problems }) => {
  await phone.open('/tools/bubble-level');
  await phone.hold(FLAT);
  await phone.setFaulty('accelerometer', true);
  await expect(page.getByText('This tool has stopped')).toBeVisible();
  expect(await phone.inUse()).toEqual([]);
  expect(problems.splice(0)).toEqual([expect.stringContaining('accelerometer')]);

  await phone.setFaulty('accelerometer', false);
  await button(page, 'Try again').click();
  await phone.hold(FLAT);
  await expect(page.getByTestId('readout')).toHaveText('0.0°');
  await button(page, 'Back').click();
  await expect(page.getByTestId('search')).toBeVisible();
});

test('a failed save says so, and is stored once there is room', async ({ page, phone }) => {
  await phone.open('/tools/bubble-level');
  await phone.hold(FLAT);
  await phone.setStorageFull(true);
  await button(page, 'Save').click();
  await expect(page.getByText('Could not save')).toBeVisible();
  await expect(page.getByTestId('readout')).toHaveText('0.0°');

  await phone.setStorageFull(false);
  await page.getByTestId('toast').click();
  await button(page, 'Star Bubble level').click();
  await phone.open('/notebook');
  await expect(page.getByTestId('entry')).toHaveCount(1);
});

test('the router’s debugging page is not shipped', async ({ page, phone }) => {
  await phone.open('/_sitemap');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Not found');
});

test('a double tap opens one screen', async ({ page, phone }) => {
  const doubleTap = (name) => button(page, name).evaluate((element) => [element.click(), element.click()]);
  await phone.open('/');
  await doubleTap('Bubble level');
  await expect(page).toHaveURL('/tools/bubble-level');
  await button(page, 'Back').click();
  await button(page, 'Bubble level').click();
  await doubleTap('Calibrate');
  await expect(button(page, 'Measure')).toBeVisible();
  await button(page, 'Back').click();
  await phone.hold(FLAT);
  await doubleTap('Save');
  await button(page, 'Add note').click();
  await doubleTap('Convert');
  await expect(page.getByRole('heading', { name: 'Unit converter' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Delete entry')).toBeVisible();
  await phone.open('/notebook');
  await expect(page.getByTestId('entry')).toHaveCount(1);
});

for (const width of [360, 1024]) {
  test(`a tool’s toast covers only its title, ${width} points wide`, async ({ page, phone }) => {
    await page.setViewportSize({ width, height: 640 });
    await phone.open('/tools/ruler');
    await button(page, 'Save').click();
    const [toast, back, star] = await Promise.all(
      [page.getByTestId('toast'), button(page, 'Back'), button(page, 'Star Ruler')].map((each) =>
        each.boundingBox(),
      ),
    );
    expect(toast.x).toBeGreaterThan(back.x + back.width);
    expect(toast.x + toast.width).toBeLessThan(star.x);
    expect(toast.y + toast.height).toBeLessThan(star.y + star.height + 8);
  });
}

test('a sheet does not hang over the screen that a notification opens', async ({ page, phone }) => {
  await page.clock.install();
  await phone.open('/tools/timers');
  await page.getByRole('button', { name: /^(Start )?1 min/ }).click();
  await button(page, 'Back').click();
  await page.getByTestId('tile-bubble-level').click();
  await button(page, 'Options').click();
  await phone.setForeground(false);
  await page.clock.fastForward(61_000);
  await expect.poll(() => phone.notifications()).toHaveLength(1);
  await phone.tapNotification((await phone.notifications())[0].id);
  await expect(page.getByRole('dialog')).toBeHidden();

  await button(page, 'Back').click();
  await button(page, 'Options').click();
  await expect(page.getByRole('dialog')).toBeVisible();
});

test('damaged data is reported, and not shown as an empty notebook', async ({ page, phone }) => {
  await phone.open('/notebook');
  await page.evaluate(() => localStorage.setItem('notebook', '{"format":1,"data":[{"id":'));
  await phone.restart();
  await expect(page.getByText('Some saved data could not be read')).toBeVisible();
  await expect(page.getByText('No saved measurements yet.')).toBeHidden();

  await button(page, 'Dismiss').click();
  await expect(page.getByText('No entry could be read')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByTestId('search')).toBeVisible();
  await expect(page.getByText('Some saved data could not be read')).toBeHidden();
});

test('settings outlast a restart, and clear the notebook after asking', async ({ page, phone }) => {
  await phone.open('/settings', { notebookEntries: 3 });
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await phone.restart();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(11, 17, 32)');
  await expect(page.getByRole('radio', { name: 'Imperial' })).toBeChecked();

  await button(page, 'Clear notebook').click();
  await button(page, 'Cancel').click();
  await expect(button(page, 'Clear notebook')).toContainText('3 entries');
  await button(page, 'Clear notebook').click();
  await button(page, 'Clear').click();
  await expect(button(page, 'Clear notebook')).toContainText('0 entries');
});
