import type { TextRecogniser } from '@/lib/device/pictures';

import { images } from './images';
import { load } from './libraries';
import { isIos } from './platform';

const readWithMlKit: TextRecogniser = async (uri) => {
  const { blocks } = await load.mlKit().recognizeText(uri);
  return blocks.map(({ lines }) => lines.map(({ text, frame }) => ({ text, frame })));
};

/** Loading a picture applies its rotation tag to the pixels. */
async function saveUprightCopy(uri: string): Promise<string> {
  const context = load.manipulator().ImageManipulator.manipulate(uri);
  const image = await context.renderAsync().finally(() => context.release());
  const copy = await image.saveAsync({ compress: 0.95 }).finally(() => image.release());
  return copy.uri;
}

const readWithVision: TextRecogniser = async (uri) => {
  // The library ignores the rotation tag, so Vision would see a portrait photo on its side.
  const upright = await saveUprightCopy(uri);
  try {
    const lines = await load.vision().extractTextFromImage(upright);
    return lines.length > 0 ? [lines.map((text) => ({ text, frame: null }))] : [];
  } finally {
    await images.discard(upright);
  }
};

/** ML Kit sends Google usage figures, and iOS has no internet permission to withhold. */
export const recogniseText: TextRecogniser = isIos ? readWithVision : readWithMlKit;
