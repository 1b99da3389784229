import { File, Paths } from 'expo-file-system';

import { native, onIos } from '@/test/native';
import { cachedPicture } from '@/test/native/files';

import { images } from './images';
import { pickPicture } from './picker';
import { recogniseText } from './recogniser';

describe('images', () => {
  test('a kept picture has a relative path, and only delete removes it', async () => {
    const temporary = cachedPicture('Camera');
    const path = await images.write(temporary.uri);
    expect(path).toMatch(/^pictures\/[\w-]{36}\.jpg$/);
    await images.discard(temporary.uri);
    expect(temporary.exists).toBe(false);

    await images.discard(await images.locate(path));
    await images.sweep();
    expect(await new File(await images.locate(path)).text()).toBe('pixels');

    expect(await images.kept()).toEqual([path]);
    await images.delete(path);
    expect(await images.kept()).toEqual([]);
    expect(await images.locate(path)).toBeNull();
    await expect(images.delete(path)).resolves.toBeUndefined();
  });

  test('a full disk rejects and leaves no half-written file', async () => {
    let half;
    jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async (target) => {
      half = target;
      half.write('pix');
      throw new Error('No space left on device');
    });
    await expect(images.write(cachedPicture('Camera').uri)).rejects.toThrow('No space');
    expect(half.exists).toBe(false);
  });

  test('a sweep takes every temporary picture and nothing else', async () => {
    const font = new File(Paths.cache, 'font.ttf');
    font.create();
    const pictures = ['Camera', 'ImagePicker', 'ImageManipulator'].map(cachedPicture);
    await images.sweep();
    expect([...pictures, font].map((file) => file.exists)).toEqual([false, false, false, true]);
  });
});

test('the picker gives a picture, or null on cancelling', async () => {
  expect(await pickPicture()).toBeNull();
  const picture = { uri: 'file:///label.png', width: 800, height: 600 };
  native.picker.launchImageLibraryAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ ...picture, type: 'image' }],
  });
  expect(await pickPicture()).toEqual(picture);
});

describe('text recognition', () => {
  const read = onIos ? native.recogniser.extractTextFromImage : native.recogniser.recognizeText;
  let upright;

  beforeEach(() => {
    upright = cachedPicture('ImageManipulator');
    const image = { saveAsync: async () => ({ uri: upright.uri }), release() {} };
    native.manipulator.manipulate.mockReturnValue({ renderAsync: async () => image, release() {} });
  });

  test('gives blocks of lines, from an upright copy on iOS', async () => {
    const frame = { left: 1, top: 2, right: 30, bottom: 12 };
    read.mockResolvedValueOnce(
      onIos ? ['230 V'] : { blocks: [{ lines: [{ text: '230 V', frame, elements: [] }] }] },
    );
    expect(await recogniseText('file:///label.jpg')).toEqual([
      [{ text: '230 V', frame: onIos ? null : frame }],
    ]);
    expect(read).toHaveBeenLastCalledWith(onIos ? upright.uri.replace('file://', '') : 'file:///label.jpg');
  });

  test('a picture without text gives no blocks', async () => {
    expect(await recogniseText('file:///wall.jpg')).toEqual([]);
  });

  test('a failure rejects, and leaves no copy behind', async () => {
    read.mockRejectedValueOnce(new Error('Could not load image'));
    await expect(recogniseText('file:///broken.jpg')).rejects.toThrow('Could not load');
    if (onIos) expect(upright.exists).toBe(false);
  });
});
