import { signalOf } from './signal';

function listen() {
  const phone = { service: 'precise', watch: null, signal: null, stop: null };
  const receiver = {
    service: async () => phone.service,
    listen: (take, fail) => {
      phone.watch = { fail, take: (fix) => take({ lat: 1, lon: 2, accuracyM: 5, at: Date.now(), ...fix }) };
      return () => (phone.watch = null);
    },
  };
  const stream = signalOf(receiver);
  phone.start = () => (phone.stop = stream.listen((signal) => (phone.signal = signal)));
  phone.start();
  return phone;
}

const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('waits, offers help, warns past 50 m and notices a lost signal', async () => {
  const phone = listen();
  await pass(1);
  expect(phone.signal.status).toBe('waiting');
  await pass(31);
  expect(phone.signal.status).toBe('slow');
  phone.watch.take({ accuracyM: 50.1 });
  expect(phone.signal.status).toBe('poor');
  phone.watch.take({ accuracyM: 50 });
  expect(phone.signal.status).toBe('good');
  await pass(20);
  expect(phone.signal).toMatchObject({ status: 'stale', staleMs: 20_000, fix: { lat: 1 } });
  phone.stop();
  expect([phone.watch, jest.getTimerCount()]).toEqual([null, 0]);
});

test('distrusts a cached fix, but not live ones on a phone whose clock is fast', () => {
  const phone = listen();
  phone.watch.take({ at: Date.now() - 300_000 });
  expect(phone.signal.status).toBe('stale');
  phone.watch.take({ at: Date.now() - 299_000 });
  expect(phone.signal.status).toBe('good');
});

test('a fix is stale from the first moment back after a long pause', async () => {
  const phone = listen();
  phone.watch.take({});
  phone.stop();
  await pass(3600);
  phone.start();
  expect(phone.signal).toMatchObject({ status: 'stale', staleMs: 3_600_000 });
});

test('starts again after location has been switched off and on', async () => {
  const phone = listen();
  await pass(1);
  phone.service = 'off';
  phone.watch.fail();
  await pass(4);
  expect([phone.signal.status, phone.watch]).toEqual(['off', null]);
  phone.service = 'precise';
  await pass(4);
  expect(phone.signal.status).toBe('waiting');
  phone.watch.take({});
  expect(phone.signal.status).toBe('good');
});
