import { button, expect, test } from './harness';

const ROUTE = '/tools/flashlight';

const mode = (page, name) => page.getByRole('radio', { name });
const levelsOf = async (phone) => (await phone.torchLog()).map(({ level }) => level);

/** What someone watching the torch would write down, at 200 ms a unit. */
async function signalOf(phone) {
  const log = await phone.torchLog();
  const signs = log.slice(1).map(({ at }, index) => {
    const units = Math.round((at - log[index].at) / 200);
    return (log[index].level ? { 1: '.', 3: '-' } : { 1: '', 3: ' ', 7: ' / ' })[units] ?? '?';
  });
  return signs.join('');
}

/** From here on time passes only through `page.clock`, so a busy computer cannot stretch a flash. */
const stopClock = async (page) => page.clock.pauseAt((await page.evaluate(() => Date.now())) + 30_000);

test('Acceptance 6: flashlight SOS', async ({ page, phone }) => {
  await page.clock.install();
  await phone.open('/');
  await page.getByTestId('tile-flashlight').click();
  await expect(page.getByTestId('readout')).toHaveText('Off');
  expect(await phone.inUse()).toEqual([]);

  await stopClock(page);
  await mode(page, 'SOS').click();
  await page.clock.runFor(2 * 6800 + 100);
  expect(await signalOf(phone)).toBe('... --- ... / ... --- ... / ');
  expect(await phone.inUse()).toEqual(['keep-awake', 'torch']);

  await button(page, 'Back').click();
  await expect.poll(phone.inUse).toEqual([]);
  const onLeaving = await phone.torchLog();
  await page.clock.runFor(6800);
  expect(await phone.torchLog()).toEqual(onLeaving);
});

test('the strobe waits for its warning, the background puts it out, and settings last', async ({
  page,
  phone,
}) => {
  await phone.open(ROUTE, { torchLevels: 3 });
  await mode(page, 'Strobe').click();
  await expect(page.getByText('photosensitive')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Decrease intensity').click();
  await button(page, 'Decrease intensity').click();
  await expect(mode(page, 'Steady')).toBeChecked();
  expect(await levelsOf(phone)).toEqual([]);

  await mode(page, 'Strobe').click();
  await button(page, 'Start strobe').click();
  await expect.poll(async () => (await levelsOf(phone)).slice(0, 3)).toEqual([1, 0, 1]);
  await button(page, 'Increase rate').click();
  await mode(page, 'Steady').click();
  await expect.poll(phone.inUse).toEqual(['keep-awake', 'torch']);
  const inBackground = await page.evaluate(() => {
    window.phone.setForeground(false);
    return window.phone.inUse();
  });
  expect(inBackground).toEqual([]);
  await phone.setForeground(true);
  await expect(button(page, 'Turn on')).toBeVisible();
  expect(await phone.inUse()).toEqual([]);

  await phone.restart();
  await button(page, 'Turn on').click();
  expect(await levelsOf(phone)).toEqual([1]);
  await mode(page, 'Strobe').click();
  await expect(page.getByText('3 flashes a second')).toBeVisible();
  await expect(page.getByTestId('readout')).toHaveText('Flashing');
});

test('a typed message is sent in Morse, or its problem is named', async ({ page, phone }) => {
  await page.clock.install();
  await phone.open(ROUTE);
  await mode(page, 'Morse').click();
  await button(page, 'Turn on').click();
  await expect(page.getByText('Type a message to send')).toBeVisible();
  await page.getByLabel('Message').fill('£5');
  await button(page, 'Turn on').click();
  await expect(page.getByText('Cannot send “£”')).toBeVisible();

  await page.getByLabel('Message').fill('Où 2');
  await stopClock(page);
  await page.getByLabel('Message').press('Enter');
  await page.clock.runFor(15_000);
  expect(await signalOf(phone)).toBe('--- ..- / ..---');
  await expect(page.getByTestId('readout')).toHaveText('Off');
  await expect.poll(phone.inUse).toEqual([]);
});

test('a torch behind the camera asks on the first press, and recovers from a fault', async ({
  page,
  phone,
}) => {
  await phone.open(ROUTE, { torchNeedsCamera: true, unasked: ['camera'] });
  await expect(page.getByText('the torch is part of the camera')).toBeVisible();
  await expect(page.getByRole('slider')).toHaveCount(0);
  expect(await phone.permissionRequests()).toEqual([]);
  const lightIt = async () => {
    await button(page, 'Turn on').click();
    await expect.poll(phone.inUse).toEqual(['camera', 'keep-awake', 'torch']);
  };
  await lightIt();

  await phone.setForeground(false);
  await expect.poll(phone.inUse).toEqual([]);
  await phone.setForeground(true);
  await lightIt();

  await phone.setFaulty('camera', true);
  await expect(page.getByText('The torch did not respond')).toBeVisible();
  await expect.poll(phone.inUse).toEqual([]);
  await phone.setFaulty('camera', false);
  await lightIt();
  expect(await phone.permissionRequests()).toEqual(['camera']);
});

test('refusing the camera costs the torch, but not the screen lights', async ({ page, phone }) => {
  await phone.open(ROUTE, { torchNeedsCamera: true, unasked: ['camera'], denied: ['camera'] });
  await button(page, 'Turn on').click();
  await button(page, 'Open settings').click();
  expect(await phone.settingsOpened()).toBe(1);

  for (const [name, rgb] of Object.entries({ White: '255, 255, 255', Red: '255, 0, 0' })) {
    await button(page, `${name} screen`).click();
    await expect(page.getByTestId('screen-light')).toHaveCSS('background-color', `rgb(${rgb})`);
    expect(await page.getByTestId('screen-light').boundingBox()).toMatchObject(page.viewportSize());
    expect(await phone.inUse()).toEqual(['keep-awake']);
    await button(page, 'Close').click();
    await expect.poll(phone.inUse).toEqual([]);
  }

  await phone.setForeground(false);
  await phone.setPermission('camera', 'granted');
  await phone.setForeground(true);
  await expect(page.getByTestId('readout')).toHaveText('Off');
  expect(await phone.inUse()).toEqual(['camera']);
});
