import { drag, middleOf } from './drag';
import { button, expect, test } from './harness';

const choose = (page, name) => page.getByRole('radio', { name }).click();
const aim = (page, arm, vertex, right, up) =>
  drag(page.getByTestId(`arm-${arm}`), () => ({ x: vertex.x + right, y: vertex.y - up }));
const tipped = (degrees) => ({
  accelerometer: { x: 0, y: Math.sin((degrees * Math.PI) / 180), z: Math.cos((degrees * Math.PI) / 180) },
});

async function expectAngles(page, angle, supplement, mitre) {
  await expect(page.getByTestId('readout')).toHaveText(angle);
  await expect(page.getByRole('main')).toContainText(`Supplement${supplement}Mitre saw${mitre}`);
}

test('with the camera refused, the arms and tilt still measure', async ({ page, phone }) => {
  await phone.open('/tools/protractor', { denied: ['camera'] });
  await choose(page, 'Camera');
  await expect(button(page, 'Open settings')).toBeVisible();
  await expectAngles(page, '–', '–', '–');

  await choose(page, 'On screen');
  const vertex = await middleOf(page.getByTestId('dial'));
  // The larger acute angle of a 3-4-5 triangle is 53.13°.
  await aim(page, 'b', vertex, 90, 120);
  await expect(page.getByTestId('readout')).toHaveText('53.1°');
  await aim(page, 'a', vertex, -100, 0);
  await button(page, 'Open arm B').click();
  await expectAngles(page, '127.0°', '53.0°', '26.5°');

  await choose(page, 'Tilt');
  await button(page, 'Set first surface').click();
  await phone.hold(tipped(-10));
  await phone.hold(tipped(35));
  await expectAngles(page, '45.0°', '135.0°', '22.5°');
  await phone.hold(tipped(110));
  await expectAngles(page, '120.0°', '60.0°', '60.0°');
  await button(page, 'Hold').click();
  await expect.poll(() => phone.inUse()).toEqual(['keep-awake']);
  await button(page, 'Save').click();
  await expect(page.getByText('Saved to notebook')).toBeVisible();
  await phone.open('/notebook');
  await expect(page.getByTestId('entry')).toContainText('60.0° corner, 120.0° turn');
  await page.getByTestId('entry').click();
  await button(page, 'Mitre this angle').click();
  await expect(page.getByRole('textbox', { name: /corner/i })).toHaveValue('60');
});

test('the vertex and arms are dragged over a live, then a frozen picture', async ({ page, phone }) => {
  await phone.open('/tools/protractor');
  await choose(page, 'Camera');
  const vertex = { x: 120, y: 420 };
  await drag(page.getByTestId('vertex'), () => vertex);
  await aim(page, 'b', vertex, 0, 150);
  await expectAngles(page, '90.0°', '90.0°', '45.0°');

  await button(page, 'Freeze').click();
  await expect.poll(() => phone.inUse()).toEqual(['keep-awake']);
  await aim(page, 'a', vertex, 100, -100);
  await expectAngles(page, '135.0°', '45.0°', '22.5°');

  await page.getByRole('switch', { name: 'Vertex' }).click();
  await button(page, 'Move vertex right').click();
  await expect.poll(async () => (await middleOf(page.getByTestId('vertex'))).x).toBeCloseTo(121, 0);

  await button(page, 'Save').click();
  await expect.poll(() => phone.keptPictures()).toHaveLength(1);
  await choose(page, 'On screen');
  await expect.poll(() => phone.temporaryPictures()).toEqual([]);
});

test('a saved picture shows its arms after a restart, and they are enlarged with it', async ({
  page,
  phone,
}) => {
  await phone.open('/tools/protractor');
  await choose(page, 'Camera');
  await button(page, 'Freeze').click();
  const frozen = await page.getByRole('img', { name: 'Frozen picture' }).boundingBox();
  const vertex = { x: frozen.x + frozen.width / 4, y: frozen.y + frozen.height / 2 + frozen.width / 5 };
  await drag(page.getByTestId('vertex'), () => vertex);
  await aim(page, 'b', vertex, 100, 100);
  await expectAngles(page, '45.0°', '135.0°', '67.5°');
  await button(page, 'Save').click();
  await expect(page.getByText('Saved to notebook')).toBeVisible();
  await page.goto('/notebook');
  await page.getByTestId('entry').click();

  async function marks() {
    const picture = await page.getByRole('img', { name: 'Saved picture' }).boundingBox();
    const { x, y } = await middleOf(page.getByTestId('saved-vertex'));
    const arms = await Promise.all((await page.getByTestId('saved-arm').all()).map(middleOf));
    return [
      (x - picture.x) / picture.width,
      (y - picture.y - picture.height / 2) / picture.width,
      ...arms.map((arm) => Math.atan2(y - arm.y, arm.x - x)),
    ];
  }
  const asPlaced = [1 / 4, 1 / 5, 0, Math.PI / 4].map((each) => expect.closeTo(each));
  await expect.poll(marks).toEqual(asPlaced);
  await button(page, 'Zoom in').click();
  await expect
    .poll(async () => (await page.getByRole('img', { name: 'Saved picture' }).boundingBox()).height)
    .toBeCloseTo(720, 0);
  await expect.poll(marks).toEqual(asPlaced);
});
