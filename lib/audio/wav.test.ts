import { wavDataUri } from './wav';

test("writes the same file as Python's wave module, also from part of a larger buffer", () => {
  const samples = Int16Array.of(7, 0, 32767, -32768, 258, 7).subarray(1, 5);
  expect(wavDataUri({ samples, sampleRate: 22050 })).toBe(
    'data:audio/wav;base64,UklGRiwAAABXQVZFZm10IBAAAAABAAEAIlYAAESsAAACABAAZGF0YQgAAAAAAP9/AIACAQ==',
  );
});
