import { confine, fitInto, UNZOOMED, zoomAbout } from './framing';
import { offeredPicture, offerPicture } from './handover';
import { holdPicture } from './hold';

const WINDOW = { width: 300, height: 300 };

test('a 3:4 picture fits inside a square window or covers it', () => {
  const picture = { width: 1200, height: 1600 };
  expect(fitInto(picture, WINDOW, 'contain')).toEqual({ width: 225, height: 300 });
  expect(fitInto(picture, WINDOW, 'cover')).toEqual({ width: 300, height: 400 });
});

test('zooming keeps the point under the fingers still, from 1× to 8×', () => {
  expect(zoomAbout(UNZOOMED, 2, { x: 50, y: -20 })).toEqual({ scale: 2, x: -50, y: 20 });
  expect(zoomAbout(UNZOOMED, 100, { x: 10, y: 10 })).toEqual({ scale: 8, x: -70, y: -70 });
  expect(zoomAbout(UNZOOMED, 0.5).scale).toBe(1);
});

test('a picture cannot be dragged off its window', () => {
  const framing = { scale: 2, x: 999, y: -999 };
  expect(confine(framing, { width: 100, height: 300 }, WINDOW)).toEqual({ scale: 2, x: 0, y: -150 });
});

test('a picture is on offer only by its token, and is discarded once when its last holder lets go', () => {
  const images = { discard: jest.fn() };
  const picture = { uri: 'file:///cache/a.jpg', width: 3, height: 4 };
  const [first, second] = [holdPicture(images, picture.uri), holdPicture(images, picture.uri)];
  offerPicture('token', picture);
  first();
  first();
  expect([offeredPicture('token'), offeredPicture(picture.uri)]).toEqual([picture, null]);
  expect(images.discard).not.toHaveBeenCalled();
  second();
  expect(images.discard.mock.calls).toEqual([[picture.uri]]);
  expect(offeredPicture('token')).toBeNull();
});
