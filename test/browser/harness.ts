import { test as base, expect, type Page } from '@playwright/test';

import type { PhoneControls } from '@/dev/phone/controls';
import type { Samples, SensorName } from '@/dev/phone/sensors';
import type { PhoneSetup } from '@/dev/phone/setup';
import { toneBlocks } from '@/test/sound';

const SAMPLE_HZ = 50;

type Steady = { [Name in Exclude<SensorName, 'location' | 'microphone'>]?: Omit<Samples[Name], 't'> };

function createDriver(page: Page) {
  let samplesHeld = 0;

  const untilDrawn = () =>
    page.waitForFunction(() => window.phone && document.getElementById('root').textContent);

  const untilInUse = (names: string[]) =>
    expect
      .poll(() => page.evaluate(() => window.phone.inUse()), { intervals: [20, 50, 100] })
      .toEqual(expect.arrayContaining(names));

  return {
    /** Launches the app at a route, on a scripted phone unless the setup says otherwise. */
    async open(route = '/', setup: PhoneSetup = {}) {
      await page.addInitScript((given) => (window.phoneSetup = given), { scripted: true, ...setup });
      await page.goto(route);
      await untilDrawn();
    },

    async restart() {
      await page.reload();
      await untilDrawn();
    },

    /** Delivers one sample, once the app is listening for it. */
    async emit<Name extends SensorName>(name: Name, sample: Samples[Name]) {
      await untilInUse([name]);
      await page.evaluate(([to, value]) => window.phone.emit(to, value), [name, sample]);
    },

    /** Holds sensors steady together for some seconds of sample time, which take no real time. */
    async hold(values: Steady, seconds = 2) {
      await untilInUse(Object.keys(values));
      const times = Array.from({ length: Math.round(seconds * SAMPLE_HZ) }, () => ++samplesHeld / SAMPLE_HZ);
      await page.evaluate(
        ([sensors, moments]) => {
          for (const t of moments)
            for (const [name, value] of sensors) window.phone.emit(name, { ...value, t });
        },
        [Object.entries(values), times],
      );
    },

    async playTone(tone: Parameters<typeof toneBlocks>[0]) {
      for (const block of toneBlocks(tone)) await this.emit('microphone', block);
    },

    /** Prints lines on a sheet and puts it in front of the camera. Resolves to the sheet as a PNG. */
    async showText(lines: string[]) {
      const url = await page.evaluate((printed) => {
        const sheet = Object.assign(document.createElement('canvas'), { width: 1200, height: 1600 });
        const pen = sheet.getContext('2d');
        pen.fillStyle = 'white';
        pen.fillRect(0, 0, sheet.width, sheet.height);
        pen.fillStyle = 'black';
        pen.font = '56px sans-serif';
        printed.forEach((line, index) => pen.fillText(line, 200, 640 + index * 84));
        const picture = sheet.toDataURL();
        window.phone.setCameraPicture(picture);
        return picture;
      }, lines);
      return Buffer.from(url.split(',')[1], 'base64');
    },
  };
}

type Driver = ReturnType<typeof createDriver>;

/** The driver's own steps, and every other member of `window.phone` as an async call. */
export type Phone = Driver & {
  [Name in Exclude<keyof PhoneControls, keyof Driver | 'store'>]: (
    ...args: Parameters<PhoneControls[Name]>
  ) => Promise<Awaited<ReturnType<PhoneControls[Name]>>>;
};

export const test = base.extend<{ phone: Phone; problems: string[] }>({
  phone: async ({ page }, provide) => {
    const remote =
      (name) =>
      (...args) =>
        page.evaluate(([member, given]) => window.phone[member](...given), [name, args]);
    // Anything with a `then` would be taken for a promise.
    const get = (driver, name) => (name in driver || name === 'then' ? driver[name] : remote(name));
    await provide(new Proxy(createDriver(page), { get }));
  },

  /** Console errors, page errors and outside requests. Any still here at the end fail the test. */
  problems: [
    async ({ context, baseURL }, provide) => {
      const problems = [];
      context.on('console', (message) => {
        if (message.type() === 'error')
          problems.push(`Console error: ${message.text()} ${message.location().url}`);
      });
      context.on('weberror', (thrown) => problems.push(`Page error: ${thrown.error().stack}`));
      context.on('request', (request) => {
        const { protocol, origin } = new URL(request.url());
        if (protocol !== 'data:' && origin !== baseURL) problems.push(`Outside request: ${request.url()}`);
      });
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export const CONTROLS =
  'button, input, textarea, [role=button], [role=radio], [role=switch], [role=checkbox], [role=slider]';

export const button = (within, name) => within.getByRole('button', { name, exact: true });

export { expect };
