import { button, expect, test } from './harness';

const PLATE = ['Boiler model Combi 30', 'Serial number 44718256', 'Service every year'];

const picture = (page, name) => page.getByRole('img', { name }).first();
const widthOf = async (locator) => (await locator.boundingBox()).width;
const toast = (page) => page.getByTestId('toast');

// Recognition is real, and its first run loads the language data.
const RECOGNISING = { timeout: 40_000 };
const expectPlateRead = (page) =>
  expect(page.getByTestId('recognised-text')).toHaveText(PLATE.join('\n'), RECOGNISING);

async function spreadFingers(page) {
  const touch = await page.context().newCDPSession(page);
  const fingers = (gap) => [-gap, gap].map((offset, id) => ({ id, x: 195 + offset, y: 350 }));
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(30) });
  for (let gap = 40; gap <= 120; gap += 10)
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(gap) });
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('Acceptance 7: Camera permission denied', async ({ page, phone }) => {
  await phone.open('/tools/magnifier', { unasked: ['camera'], denied: ['camera'] });
  await expect(page.getByText('This tool needs the camera.')).toBeVisible();
  await button(page, 'Open settings').click();
  expect(await phone.settingsOpened()).toBe(1);
  expect(await phone.camera()).toMatchObject({ mounted: 0 });

  await phone.setForeground(false);
  await phone.setPermission('camera', 'granted');
  await phone.setForeground(true);
  await expect(button(page, 'Freeze')).toBeEnabled();
});

// The harness fails any test in which a request leaves the preview's own address.
test('Acceptance 9: Text reader', async ({ page, phone }) => {
  await phone.open('/tools/text-reader');
  await expect(page.getByText('Reads Latin script')).toBeVisible();
  await phone.showText(PLATE);
  await button(page, 'Read text').click();
  await expectPlateRead(page);

  await button(page, 'Copy').click();
  await expect(toast(page)).toContainText('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(PLATE.join('\n'));
  await button(page, 'Save to notebook').click();
  await expect(toast(page)).toContainText('Saved to notebook');
  await button(page, 'New').click();
  await expect.poll(phone.temporaryPictures).toEqual([]);

  await phone.open('/notebook');
  await page.getByTestId('thumbnail').click();
  await expect(page.getByText(PLATE.join('\n')).last()).toBeVisible();
});

test('the text reader reads photos without a camera, and tells a failure from no text', async ({
  page,
  phone,
}) => {
  await phone.open('/tools/text-reader?picture=unknown', { denied: ['camera'] });
  await expect(page.getByText('That picture is no longer here')).toBeVisible();
  async function pick(lines) {
    const buffer = await phone.showText(lines);
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Photos').click()]);
    await chooser.setFiles({ name: 'sheet.png', mimeType: 'image/png', buffer });
  }

  await phone.setFaulty('recogniser', true);
  await pick([]);
  await expect(page.getByText('Could not read the picture')).toBeVisible();
  await phone.setFaulty('recogniser', false);
  await button(page, 'Try again').click();
  await expect(page.getByText('No text found')).toBeVisible(RECOGNISING);
  await button(page, 'New picture').click();
  await expect.poll(phone.temporaryPictures).toEqual([]);
  await pick(PLATE);
  await expectPlateRead(page);
});

test('a frozen magnifier frame zooms apart from the camera, is read, and leaves nothing behind', async ({
  page,
  phone,
}) => {
  await phone.open('/tools/magnifier');
  await expect(page.getByText('2.0×')).toBeVisible();
  await phone.showText(PLATE);
  for (let taps = 0; taps < 4; taps++) await button(page, 'Decrease zoom').click();
  await page.getByRole('switch', { name: 'Torch' }).click();
  await expect.poll(phone.camera).toMatchObject({ zoom: 0, torch: true });

  await button(page, 'Freeze').click();
  await expect.poll(phone.camera).toMatchObject({ mounted: 0 });
  const frozen = picture(page, 'Frozen picture');
  const fitted = await widthOf(frozen);
  await spreadFingers(page);
  await expect.poll(() => widthOf(frozen)).toBeGreaterThan(fitted * 1.5);
  const { x } = await frozen.boundingBox();
  await button(page, 'Look left').click();
  await expect.poll(async () => (await frozen.boundingBox()).x).toBeGreaterThan(x + 50);

  await button(page, 'Read text').click();
  await expectPlateRead(page);
  expect(new URL(page.url()).search).toMatch(/^\?picture=[\da-f-]{36}$/);
  await button(page, 'Back').click();
  await button(page, 'Save picture').click();
  await expect.poll(phone.keptPictures).toHaveLength(1);
  await button(page, 'Unfreeze').click();
  await expect.poll(phone.camera).toMatchObject({ mounted: 1, zoom: 0, torch: false });
  await spreadFingers(page);
  await expect.poll(async () => (await phone.camera()).zoom).toBeGreaterThan(0.2);

  await button(page, 'Freeze').click();
  await expect(frozen).toBeVisible();
  await button(page, 'Back').click();
  await expect.poll(phone.temporaryPictures).toEqual([]);
});

test('the mirror offers to retry a camera that does not start, and keeps no picture', async ({
  page,
  phone,
}) => {
  await phone.open('/tools/mirror');
  await phone.setFaulty('front-camera', true);
  await expect(page.getByText('The camera did not start')).toBeVisible();
  await phone.setFaulty('front-camera', false);
  await button(page, 'Try again').click();
  await button(page, 'Freeze').click();
  await button(page, 'Unfreeze').click();
  await expect.poll(phone.camera).toMatchObject({ mounted: 1, facing: 'front' });
  expect(await phone.temporaryPictures()).toEqual([]);
});

test('a snapshot has a thumbnail, zooms, can be read, and its file goes with its entry', async ({
  page,
  phone,
}) => {
  await phone.open('/tools/inspection-camera');
  await phone.showText(PLATE);
  await button(page, 'Increase exposure').click();
  await expect.poll(phone.camera).toMatchObject({ exposure: 0.5 });
  await button(page, 'Snapshot').click();
  await expect(toast(page)).toContainText('Saved to notebook');
  await expect.poll(phone.temporaryPictures).toEqual([]);

  await phone.open('/notebook');
  await page.getByTestId('thumbnail').click();
  const saved = picture(page, 'Saved picture');
  const { height } = await saved.boundingBox();
  await button(page, 'Zoom in').click();
  await expect.poll(async () => (await saved.boundingBox()).height).toBeCloseTo(2 * height, 0);
  await button(page, 'Read text').click();
  await expectPlateRead(page);
  await phone.setStorageFull(true);
  await button(page, 'Save to notebook').click();
  await expect(toast(page)).toContainText('Could not save');
  await phone.setStorageFull(false);
  await button(page, 'Save to notebook').click();
  await expect(toast(page)).toContainText('Saved to notebook');
  await button(page, 'Back').click();
  expect(await phone.keptPictures()).toHaveLength(1);

  await button(page, 'Delete entry').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete', exact: true }).click();
  await expect.poll(phone.keptPictures).toEqual([]);
});

test('a delayed snapshot that a full disk refuses can be saved later, and clearing deletes it', async ({
  page,
  phone,
}) => {
  await page.clock.install();
  await phone.open('/tools/inspection-camera', { basicCamera: true });
  await page.getByText('10 s', { exact: true }).click();
  await expect(button(page, 'Snapshot')).toBeEnabled();
  await expect(page.getByText(/Exposure|×/)).toHaveCount(0);
  await phone.setStorageFull(true);
  await button(page, 'Snapshot').click();
  await expect(page.getByRole('timer')).toBeVisible();
  expect(await phone.temporaryPictures()).toEqual([]);
  await page.clock.fastForward(10_000);
  await expect(toast(page)).toContainText('Could not save');
  expect(await phone.keptPictures()).toEqual([]);

  await button(page, 'Back').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();
  await phone.setStorageFull(false);
  await button(page, 'Save again').click();
  await expect(toast(page)).toContainText('Saved to notebook');
  await expect.poll(phone.temporaryPictures).toEqual([]);

  await phone.open('/settings');
  expect(await phone.keptPictures()).toHaveLength(1);
  await page.getByRole('button', { name: 'Clear notebook' }).click();
  await button(page, 'Clear').click();
  await expect.poll(phone.keptPictures).toEqual([]);
});

test('an unsaved snapshot outlasts a visit to the notebook, and leaving asks before deleting it', async ({
  page,
  phone,
}) => {
  await phone.open('/');
  await page.getByTestId('tile-inspection-camera').click();
  await phone.setStorageFull(true);
  await button(page, 'Snapshot').click();
  await button(page, 'Notebook').click();
  await expect(page.getByText('No saved measurements yet')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Save again')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('Discard this snapshot?')).toBeVisible();
  expect(await phone.temporaryPictures()).toHaveLength(1);
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByTestId('tile-inspection-camera')).toBeVisible();
  await expect.poll(phone.temporaryPictures).toEqual([]);
});
